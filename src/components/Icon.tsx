import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ThemeColors} from '../constants/theme';
import {useTheme} from '../hooks/app/useTheme';
import {ICONS, type IconName} from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  isFilled?: boolean;
}

export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactNode {
  const {colors} = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        variant={isFilled ? 'Bold' : 'Linear'}
      />
    </View>
  );
}
