import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useBiometricSensor} from '../../../hooks/session/useBiometricSensor';

interface BiometricSignInProps {
  onPress: () => void;
  isBusy: boolean;
  isDisabled: boolean;
}

export function BiometricSignIn(buttonProps: BiometricSignInProps): ReactNode {
  const {t} = useTranslation('auth', {keyPrefix: 'signIn'});
  const sensor = useBiometricSensor();
  if (sensor?.status !== 'available') {
    return null;
  }
  return (
    <View className="gap-3">
      <Button
        variant="outlined"
        icon={sensor.icon}
        label={t('withBiometrics', {name: sensor.name})}
        {...buttonProps}
      />
      <View className="-mb-2 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <AppText variant="caption">{t('or')}</AppText>
        <View className="h-px flex-1 bg-border" />
      </View>
    </View>
  );
}
