import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {ScreenStatusBar} from './ScreenStatusBar';

export interface StackHeaderProps {
  title?: string;
  /** One IconButton opposite the back button. */
  action?: ReactNode;
  onBack?: () => void;
  backLabel?: string;
}

export function StackHeader({
  title,
  action,
  onBack,
  backLabel,
}: StackHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2 px-5 pb-2"
      style={{paddingTop: top + 10}}>
      <ScreenStatusBar />
      <IconButton
        icon="chevronLeft"
        label={backLabel ?? t('actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <AppText
            variant="bodyStrong"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}
