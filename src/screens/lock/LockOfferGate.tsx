import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {Notice} from '../../components/states/Notice';
import {useAction} from '../../hooks/app/useAction';
import {useGateways} from '../../hooks/app/useAppDependencies';
import {useBiometricSensor} from '../../hooks/session/useBiometricSensor';
import {useLockState} from '../../hooks/session/useLock';
import {useMemberSession} from '../../hooks/session/useSession';
import type {Credentials} from '../../models/credentials';
import {
  disableBiometrics,
  enableBiometrics,
} from '../../store/biometricSettings';
import {describeAuthenticationError} from '../auth/authenticationMessages';
import {LockExplanation} from './components/LockExplanation';

function LockOfferScreen({credentials}: {credentials: Credentials}): ReactNode {
  const {t} = useTranslation('lock', {keyPrefix: 'offer'});
  const gateways = useGateways();
  const session = useMemberSession();
  const sensor = useBiometricSensor();
  const [notice, setNotice] = useState<string | null>(null);
  const acceptAction = useAction(
    () => enableBiometrics(gateways, session, credentials),
    error => setNotice(describeAuthenticationError(error)),
  );
  const declineAction = useAction(() => disableBiometrics(gateways, session));

  if (!sensor) {
    return <BrandScreen />;
  }
  return (
    <BrandScreen>
      <LockExplanation sensorName={sensor.name} />
      {notice ? <Notice message={notice} /> : null}
      <View className="gap-3 pt-2">
        <Button
          icon={sensor.icon}
          label={t('accept', {name: sensor.name})}
          onPress={acceptAction.run}
          isBusy={acceptAction.isRunning}
        />
        <Button
          variant="tonal"
          label={t('decline')}
          onPress={declineAction.run}
          isDisabled={acceptAction.isRunning}
        />
      </View>
    </BrandScreen>
  );
}

/** Shows `children` once the member has answered the offer that follows a typed sign-in. */
export function LockOfferGate({children}: {children: ReactNode}): ReactNode {
  const credentials = useLockState(state => state.offerCredentials);
  return credentials ? <LockOfferScreen credentials={credentials} /> : children;
}
