import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../hooks/app/useTheme';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades `height` points at one edge of its parent into the background. */
export function EdgeFade({edge, height}: EdgeFadeProps): ReactNode {
  const {colors} = useTheme();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-x-0 ${isTop ? 'top-0' : 'bottom-0'}`}>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1={isTop ? 1 : 0}
            x2="0"
            y2={isTop ? 0 : 1}>
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop
              offset="0.6"
              stopColor={colors.background}
              stopOpacity={0.9}
            />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
