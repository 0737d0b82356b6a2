import {vars} from 'nativewind';
import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {
  THEME_COLORS,
  type ColorScheme,
  type ThemeColors,
} from '../constants/theme';
import {ColorSchemeContext} from '../hooks/app/useTheme';

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars({
    '--background': colors.background,
    '--surface': colors.surface,
    '--surface-muted': colors.surfaceMuted,
    '--border': colors.border,
    '--primary': colors.primary,
    '--on-primary': colors.onPrimary,
  });
}

const VARIABLES = {
  light: createVariables(THEME_COLORS.light),
  dark: createVariables(THEME_COLORS.dark),
};

/** A view whose class names and descendants use the colours of `scheme`. */
export function ThemeScope({
  scheme,
  style,
  ...viewProps
}: ViewProps & {scheme: ColorScheme}): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View {...viewProps} style={[VARIABLES[scheme], style]} />
    </ColorSchemeContext>
  );
}
