import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ToggleRow} from '../../../components/ToggleRow';
import {LOCK_TIMEOUT_MINUTES} from '../../../domain/account/lockTimeout';
import {useAction} from '../../../hooks/app/useAction';
import {useGateways} from '../../../hooks/app/useAppDependencies';
import {useBiometricSensor} from '../../../hooks/session/useBiometricSensor';
import {useLockState} from '../../../hooks/session/useLock';
import {useMemberSession} from '../../../hooks/session/useSession';
import {disableBiometrics} from '../../../store/biometricSettings';

export function LockToggle(): ReactNode {
  const {t} = useTranslation('lock', {keyPrefix: 'toggle'});
  const {navigate} = useNavigation();
  const gateways = useGateways();
  const session = useMemberSession();
  const sensor = useBiometricSensor();
  const isEnabled = useLockState(state => state.setting.isEnabled);
  const disableAction = useAction(() => disableBiometrics(gateways, session));

  if (!sensor) {
    return null;
  }
  const isAvailable = sensor.status === 'available';
  const descriptionKey = isEnabled && !isAvailable ? 'fallback' : sensor.status;
  return (
    <ToggleRow
      icon={sensor.icon}
      label={t('label', {name: sensor.name})}
      description={t(`descriptions.${descriptionKey}`, {
        minutes: LOCK_TIMEOUT_MINUTES,
      })}
      isOn={isEnabled}
      // A lock that is on can always be turned off.
      isDisabled={!isEnabled && !isAvailable}
      onChange={isOn => (isOn ? navigate('LockSetup') : disableAction.run())}
    />
  );
}
