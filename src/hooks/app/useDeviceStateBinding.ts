import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {setFirestoreOnline} from '../../services/firebaseClient';
import {logWarning} from '../../services/logger';
import type {AppDependencies} from '../../store/appDependencies';

/** Reports connectivity and foreground state to React Query, whose managers the rest of the app reads. */
export function useDeviceStateBinding({
  firebase,
  gateways,
}: AppDependencies): void {
  useEffect(
    () =>
      gateways.network.subscribe(isOnline => {
        setFirestoreOnline(firebase, isOnline).catch(error =>
          logWarning('setFirestoreOnline failed', error),
        );
        onlineManager.setOnline(isOnline);
      }),
    [firebase, gateways],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
