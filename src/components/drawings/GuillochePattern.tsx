import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G} from 'react-native-svg';
import {GUILLOCHE} from '../../constants/brandArtwork';
import {HERO_GRADIENT, THEME_COLORS} from '../../constants/theme';

const VIEW_BOX_SIZE = 200;
const LINE_WIDTH_PT = 0.7;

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
          <Circle r={GUILLOCHE.minorRadius} fill={HERO_GRADIENT.end} />
          <G
            fill="none"
            stroke={THEME_COLORS.dark.primary}
            strokeOpacity={GUILLOCHE.strokeOpacity}
            strokeWidth={(LINE_WIDTH_PT * VIEW_BOX_SIZE) / size}>
            {GUILLOCHE.anglesDegrees.map(angle => (
              <Ellipse
                key={angle}
                rx={GUILLOCHE.majorRadius}
                ry={GUILLOCHE.minorRadius}
                transform={`rotate(${angle})`}
              />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
