import {useEffect, useLayoutEffect} from 'react';
import {AppState} from 'react-native';
import {useStore, type StoreApi} from 'zustand';
import {logBackgroundFailure} from '../../services/connectivity';
import {uploadLockSetting} from '../../store/biometricSettings';
import type {LockState} from '../../store/lockStore';
import type {SessionState} from '../../store/sessionStore';
import {useIsOnline} from '../app/useIsOnline';
import {useMemberSession} from './useSession';

export function useLockState<T>(selectValue: (state: LockState) => T): T {
  return useStore(useMemberSession().lockStore, selectValue);
}

/** Reports the app state to the lock. It is called above the error boundary, so a crash does not stop the timeout. */
export function useLockBinding(sessionStore: StoreApi<SessionState>): void {
  const lockStore = useStore(sessionStore, ({phase}) =>
    phase.status === 'signedIn' ? phase.session.lockStore : null,
  );

  useLayoutEffect(() => {
    if (!lockStore) {
      return undefined;
    }
    const {handleAppStateChange} = lockStore.getState();
    handleAppStateChange(AppState.currentState);
    const subscription = AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    return () => subscription.remove();
  }, [lockStore]);
}

/** Copies a changed lock setting to the member document when there is a connection. */
export function useLockSettingUpload(): void {
  const session = useMemberSession();
  const setting = useLockState(state => state.setting);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && !setting.isUploaded) {
      uploadLockSetting(session).catch(error =>
        logBackgroundFailure('uploadLockSetting', error),
      );
    }
  }, [session, setting, isOnline]);
}
