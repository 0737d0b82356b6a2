import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN} from '../../constants/theme';

/** Returns the distance from the bottom of the screen to a tab bar or footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, PAGE_MARGIN);
}
