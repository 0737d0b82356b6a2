import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {
  TEXT_STYLES,
  type TextVariant,
  type ThemeColors,
} from '../constants/theme';
import {useTheme} from '../hooks/app/useTheme';

const MAX_FONT_SCALE = 2;
// Text that is already large scales less, as it does in the system's own text styles.
const MAX_HEADING_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'overline'
      ? 'textSecondary'
      : 'textPrimary';
  const isHeading =
    TEXT_STYLES[variant].fontSize > TEXT_STYLES.heading.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={
        isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color ?? defaultColor]},
        style,
      ]}
    />
  );
}
