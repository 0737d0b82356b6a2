import {range} from 'es-toolkit/math/range';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {HERO_GRADIENT, THEME_COLORS} from '../../constants/theme';

const VIEW_BOX_SIZE = 200;
const LINE_WIDTH_PT = 0.7;
const LINE_OPACITY = 0.16;
const MAJOR_RADIUS = 98;
const MINOR_RADIUS = 44;

function buildEllipsePath(angleDegrees: number): string {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  const x = MAJOR_RADIUS * Math.cos(angleRadians);
  const y = MAJOR_RADIUS * Math.sin(angleRadians);
  const arc = `A${MAJOR_RADIUS} ${MINOR_RADIUS} ${angleDegrees} 0 1`;
  return `M${x} ${y}${arc} ${-x} ${-y}${arc} ${x} ${y}`;
}

// 36 ellipses in 5° steps. Each SVG element is a native view, so six share a path.
// A single path would not brighten where its lines overlap.
const PATTERN_PATHS = range(0, 30, 5).map(firstAngle =>
  range(firstAngle, 180, 30).map(buildEllipsePath).join(''),
);

interface GuillochePatternProps {
  size: number;
  /** Centred in the pattern's clear disc. */
  children?: ReactNode;
  className?: string;
}

export function GuillochePattern({
  size,
  children,
  className = '',
}: GuillochePatternProps): ReactNode {
  return (
    <View
      className={`pointer-events-none items-center justify-center ${className}`}
      style={{width: size, height: size}}>
      <View aria-hidden className="absolute inset-0">
        <Svg
          width={size}
          height={size}
          viewBox={`${-VIEW_BOX_SIZE / 2} ${-VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Circle r={MINOR_RADIUS} fill={HERO_GRADIENT.end} />
          <G
            fill="none"
            stroke={THEME_COLORS.dark.primary}
            strokeOpacity={LINE_OPACITY}
            strokeWidth={(LINE_WIDTH_PT * VIEW_BOX_SIZE) / size}>
            {PATTERN_PATHS.map(path => (
              <Path key={path} d={path} />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
