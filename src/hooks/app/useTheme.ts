import {createContext, useContext} from 'react';
import {
  THEME_COLORS,
  type ColorScheme,
  type ThemeColors,
} from '../../constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the theme of the nearest ThemeScope. */
export function useTheme(): {scheme: ColorScheme; colors: ThemeColors} {
  const scheme = useContext(ColorSchemeContext);
  return {scheme, colors: THEME_COLORS[scheme]};
}
