import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Button} from '../../components/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {useAction} from '../../hooks/app/useAction';
import {useGateways} from '../../hooks/app/useAppDependencies';
import {useBackPress} from '../../hooks/app/useBackPress';
import {useBiometricSensor} from '../../hooks/session/useBiometricSensor';
import {useLockState} from '../../hooks/session/useLock';
import {useMemberSession} from '../../hooks/session/useSession';
import {useSignOut} from '../../hooks/session/useSignOut';
import {hasErrorCode} from '../../models/appError';
import {PanelHeading} from '../auth/components/PanelHeading';
import {PasswordUnlockForm} from './components/PasswordUnlockForm';

/** `fallback` is the password form after a system prompt failed. */
type UnlockMode = 'prompt' | 'password' | 'fallback';

export function LockScreen(): ReactNode {
  const {t} = useTranslation('lock', {keyPrefix: 'screen'});
  const {biometrics} = useGateways();
  const {lockStore} = useMemberSession();
  const sensor = useBiometricSensor();
  const shouldPrompt = useLockState(
    state => state.isPromptDue && state.isAppActive,
  );
  const [mode, setMode] = useState<UnlockMode>('prompt');
  const signOutAction = useSignOut();
  const {run: showPrompt, isRunning: isPrompting} = useAction(
    async () => {
      await biometrics.authenticate();
      lockStore.getState().unlockApp();
    },
    error => {
      if (!hasErrorCode(error, 'biometricsCancelled')) {
        setMode('fallback');
      }
    },
  );

  // The handler is stable, so that the sign-out sheet's later subscription keeps priority.
  useBackPress(useCallback(() => setMode('prompt'), []));
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (shouldPrompt) {
      lockStore.setState({isPromptDue: false});
      showPrompt();
    }
  }, [shouldPrompt, showPrompt, lockStore]);

  if (!sensor) {
    return <BrandScreen />;
  }
  const hasBiometrics = sensor.status === 'available';
  return (
    <BrandScreen>
      <PanelHeading title={t('title')} message={t(`messages.${mode}`)} />
      <View className="gap-3 pt-1">
        {mode !== 'prompt' && <PasswordUnlockForm />}
        <Button
          variant={mode === 'prompt' ? 'filled' : 'tonal'}
          icon={hasBiometrics ? sensor.icon : 'lock'}
          label={
            hasBiometrics
              ? t('unlockWith', {name: sensor.name})
              : t('unlockWithPasscode')
          }
          onPress={showPrompt}
          isBusy={isPrompting}
        />
        {mode === 'prompt' && (
          <Button
            variant="tonal"
            label={t('usePassword')}
            onPress={() => setMode('password')}
          />
        )}
        <Button
          variant="text"
          isCompact
          label={t('signOut')}
          onPress={signOutAction.run}
        />
      </View>
    </BrandScreen>
  );
}
