import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** Whether this screen is the top one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isForeground;
}
