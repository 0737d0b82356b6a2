import type {ViewStyle} from 'react-native';
import {SHEET_RADIUS} from '../../constants/theme';
import {useTheme} from '../../hooks/app/useTheme';

/** Returns the style props that every bottom sheet takes. */
export function useSheetStyles(): {
  backgroundStyle: ViewStyle;
  handleIndicatorStyle: ViewStyle;
} {
  const {colors} = useTheme();
  return {
    backgroundStyle: {
      backgroundColor: colors.surface,
      borderRadius: 0,
      borderTopLeftRadius: SHEET_RADIUS,
      borderTopRightRadius: SHEET_RADIUS,
    },
    handleIndicatorStyle: {backgroundColor: colors.border, width: 40},
  };
}
