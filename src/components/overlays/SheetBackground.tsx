import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {View} from 'react-native';

/** Replaces the library's background, which screen readers announce as a slider. */
export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, {pointerEvents: 'none'}]} />;
}
