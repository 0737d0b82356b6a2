import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {getInitials} from '../domain/memberName';
import {useMember} from '../hooks/session/useSession';
import {AppText} from './AppText';

export function AvatarButton(): ReactNode {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const {displayName} = useMember();
  return (
    <Pressable
      role="button"
      aria-label={t('yourAccount')}
      onPress={() => navigation.navigate('Account')}
      className="h-touch w-touch items-center justify-center rounded-full bg-primary active:opacity-70">
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {getInitials(displayName)}
      </AppText>
    </Pressable>
  );
}
