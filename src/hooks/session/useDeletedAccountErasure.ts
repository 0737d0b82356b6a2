import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {logBackgroundFailure} from '../../services/connectivity';
import {useSessionState} from './useSession';

/** Checks for accounts deleted on another phone: at launch, after sign-out, on foreground and on reconnect. */
export function useDeletedAccountErasure(): void {
  const {phase, eraseDeletedAccounts} = useSessionState();
  const isLoading = phase.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      return undefined;
    }
    function checkAccounts(): void {
      if (onlineManager.isOnline() && focusManager.isFocused()) {
        eraseDeletedAccounts().catch(error =>
          logBackgroundFailure('eraseDeletedAccounts', error),
        );
      }
    }
    checkAccounts();
    const subscriptions = [
      onlineManager.subscribe(checkAccounts),
      focusManager.subscribe(checkAccounts),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isLoading, eraseDeletedAccounts]);
}
