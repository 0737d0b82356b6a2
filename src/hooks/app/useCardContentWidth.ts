import {useWindowDimensions} from 'react-native';
import {PAGE_MARGIN} from '../../constants/theme';

const CARD_PADDING = 16;

/** Returns the width inside a card that spans the page. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (PAGE_MARGIN + CARD_PADDING);
}
