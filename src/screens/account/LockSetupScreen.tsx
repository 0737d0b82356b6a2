import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {GuillochePattern} from '../../components/drawings/GuillochePattern';
import {FormScreen} from '../../components/form/FormScreen';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {showToast} from '../../hooks/app/toasts';
import {useGateways} from '../../hooks/app/useAppDependencies';
import {useBiometricSensor} from '../../hooks/session/useBiometricSensor';
import {useMemberSession} from '../../hooks/session/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {enableBiometrics} from '../../store/biometricSettings';
import {AccountPasswordField} from '../auth/components/AccountPasswordField';
import {usePasswordCheck} from '../auth/usePasswordCheck';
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
      <HeroCard
        className="m-1 gap-3"
        decoration={
          <GuillochePattern size={240} className="absolute -right-24 -top-36" />
        }>
        <Icon name={sensor.icon} size={36} />
        <LockExplanation sensorName={sensor.name} />
      </HeroCard>
      <AccountPasswordField
        passwordCheck={passwordCheck}
        hint={t('setup.passwordHint', {name: sensor.name})}
      />
    </FormScreen>
  );
}
