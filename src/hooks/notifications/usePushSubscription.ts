import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {logBackgroundFailure} from '../../services/connectivity';
import {useGateways} from '../app/useAppDependencies';
import {useIsOnline} from '../app/useIsOnline';
import {useMemberSession} from '../session/useSession';

/** Registers the installation, and receives messages while the app is in the foreground. */
export function usePushSubscription(): void {
  const {push} = useGateways();
  const session = useMemberSession();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isInForeground) {
      return undefined;
    }
    push
      .register(session)
      .catch(error => logBackgroundFailure('register', error));
    return push.watchMessages(session);
  }, [push, session, isOnline, isInForeground]);
}
