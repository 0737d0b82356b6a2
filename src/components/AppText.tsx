import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {
  TEXT_STYLES,
  type TextVariant,
  type ThemeColors,
} from '../constants/theme';
import {useTheme} from '../hooks/app/useTheme';
import {insertNonBreakingSpaces} from '../i18n/nonBreakingSpaces';

/** Text that is already large scales less, as it does in the system's own text styles. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_STYLES.title.fontSize) {
    return 1.4;
  }
  return fontSize >= TEXT_STYLES.heading.fontSize ? 1.7 : 2;
}

function formatChildren(children: ReactNode): ReactNode {
  if (typeof children === 'string') {
    return insertNonBreakingSpaces(children);
  }
  return Array.isArray(children) ? children.map(formatChildren) : children;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'overline'
      ? 'textSecondary'
      : 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color ?? defaultColor]},
        style,
      ]}>
      {formatChildren(children)}
    </Text>
  );
}
