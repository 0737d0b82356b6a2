import {createContext, useContext, useEffect} from 'react';
import {BackHandler} from 'react-native';

/** True for the components beneath the lock screen while it is shown. */
export const IsBeneathLockContext = createContext(false);

/** Replaces Android's back action with `onBackPress` while `isEnabled` is true. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  // The latest subscription has priority, so one beneath the lock could override the lock's own.
  const isBeneathLock = useContext(IsBeneathLockContext);

  useEffect(() => {
    if (!isEnabled || isBeneathLock) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, isBeneathLock, onBackPress]);
}
