import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useContext, useSyncExternalStore} from 'react';
import {IsBeneathLockContext} from './useBackPress';

/** Whether this screen is the top one and the app is in the foreground and unlocked. */
export function useIsScreenActive(): boolean {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isBeneathLock = useContext(IsBeneathLockContext);
  return useIsFocused() && isForeground && !isBeneathLock;
}
