import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {Icon} from '../../components/Icon';
import {showToast} from '../../hooks/app/toasts';
import {useGateways} from '../../hooks/app/useAppDependencies';
import {useBiometricSensor} from '../../hooks/session/useBiometricSensor';
import {useMemberSession} from '../../hooks/session/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {enableBiometrics} from '../../store/biometricSettings';
import {
  AccountPasswordField,
  usePasswordCheck,
} from '../auth/components/passwordCheck';
import {LockExplanation} from '../lock/components/LockExplanation';

/** Turning the lock on also saves the password for biometric sign-in, so this screen asks for it. */
export function LockSetupScreen({
  navigation,
}: ScreenProps<'LockSetup'>): ReactNode {
  const {t} = useTranslation('lock');
  const gateways = useGateways();
  const session = useMemberSession();
  const sensor = useBiometricSensor();
  const passwordCheck = usePasswordCheck(async credentials => {
    await enableBiometrics(gateways, session, credentials);
    showToast(t('setup.enabled'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (!sensor) {
    return null;
  }
  return (
    <FormScreen
      title={t('setup.title')}
      footer={
        <Button
          icon={sensor.icon}
          label={t('offer.accept', {name: sensor.name})}
          onPress={passwordCheck.submitForm}
          isBusy={passwordCheck.isRunning}
        />
      }>
      <View className="h-16 w-16 items-center justify-center rounded-full bg-primary">
        <Icon name={sensor.icon} size={30} color="onPrimary" />
      </View>
      <LockExplanation sensorName={sensor.name} />
      <AccountPasswordField
        passwordCheck={passwordCheck}
        hint={t('setup.passwordHint', {name: sensor.name})}
      />
    </FormScreen>
  );
}
