import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useIsOnline} from '../app/useIsOnline';
import type {LoadState} from '../content/loadState';
import {useMemberSession} from '../session/useSession';

/** Requests a sync at launch, on foreground and on reconnect. */
export function useSyncTriggers(): void {
  const {syncStore} = useMemberSession();
  useEffect(() => {
    function handleChange(isAvailable: boolean): void {
      if (isAvailable) {
        syncStore.getState().requestSync();
      }
    }
    syncStore.getState().requestSync();
    const subscriptions = [
      onlineManager.subscribe(handleChange),
      focusManager.subscribe(handleChange),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [syncStore]);
}

/** `status` is `ready` once a sync has completed since sign-in. Until then, an empty list may not be empty on the server. */
export function useRecordsLoadState(): LoadState {
  const {syncStore} = useMemberSession();
  const lastResult = useStore(syncStore, state => state.lastResult);
  const hasSynced = useStore(syncStore, state => state.lastSyncedAt !== null);
  const isOffline = !useIsOnline() || lastResult === 'offline';
  const refresh = syncStore.getState().requestSync;

  if (hasSynced) {
    return {status: 'ready', isOffline, refresh};
  }
  if (isOffline) {
    return {status: 'offline', isOffline, refresh};
  }
  return {
    status: lastResult === 'error' ? 'error' : 'loading',
    isOffline,
    refresh,
  };
}
