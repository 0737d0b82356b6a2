import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../hooks/app/useTheme';

interface SendButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SendButton({
  isBusy,
  isDisabled,
  onPress,
}: SendButtonProps): ReactNode {
  const {t} = useTranslation('desk');
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('thread.send')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`h-control w-control items-center justify-center rounded-full bg-primary active:opacity-70 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}>
      {isBusy ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name="send" color="onPrimary" isFilled />
      )}
    </Pressable>
  );
}
