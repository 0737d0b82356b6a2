import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';

/** Mounts the real tabs and drawer when they are first shown, not beneath every screen under test. */
export function MenuNavigator() {
  const hasBeenFocusedRef = useRef(false);
  const isFocused = useIsFocused();
  hasBeenFocusedRef.current ||= isFocused;
  if (!hasBeenFocusedRef.current) {
    return null;
  }
  const actualModule = jest.requireActual('../../src/navigation/MenuNavigator');
  return <actualModule.MenuNavigator />;
}
