import {range} from 'es-toolkit/math/range';
import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {ClipPath, Defs, Ellipse, G, Path, Rect} from 'react-native-svg';
import type {CigarShape} from '../../domain/vitolas';
import {useTheme} from '../../hooks/app/useTheme';

const MM_PER_RING_GAUGE = 25.4 / 64;
const BAND_WIDTH_MM = 13;
const BAND_STROKE_MM = 1.4;
// With a thinner outline, the band of a small drawing looks like a gap.
const MIN_BAND_STROKE_PT = 1.6;
const SEAM_SPACING_MM = 22;
const ROBUSTO = {lengthMm: 124, ringGauge: 50};

/** Coordinates are millimetres, with the head at x = 0 and the foot at x = `length`. */
function buildOutlinePath(
  shape: CigarShape,
  length: number,
  diameter: number,
): string {
  const radius = diameter / 2;
  const taper = diameter * 1.4;
  const roundHead = `M${radius} ${diameter}A${radius} ${radius} 0 0 1 ${radius} 0`;
  const taperedHead = `M${taper} ${diameter}C${radius} ${diameter} 0 ${radius + 2.5} 0 ${radius}C0 ${radius - 2.5} ${radius} 0 ${taper} 0`;
  const straightFoot = `H${length}V${diameter}Z`;
  const taperedFoot = `H${length - taper}Q${length - radius} 0 ${length} ${diameter * 0.3}V${diameter * 0.7}Q${length - radius} ${diameter} ${length - taper} ${diameter}Z`;
  return (
    (shape === 'parejo' ? roundHead : taperedHead) +
    (shape === 'perfecto' ? taperedFoot : straightFoot)
  );
}

interface CigarIllustrationProps {
  /** The drawn length in points. For a common scale, pass `lengthMm` times a constant. */
  width: number;
  lengthMm?: number;
  ringGauge?: number;
  shape?: CigarShape;
}

/** A cigar in its true proportions. Without dimensions it is a robusto. */
export function CigarIllustration({
  width,
  lengthMm = ROBUSTO.lengthMm,
  ringGauge = ROBUSTO.ringGauge,
  shape = 'parejo',
}: CigarIllustrationProps): ReactNode {
  const {colors} = useTheme();
  const clipId = useId();
  const diameter = ringGauge * MM_PER_RING_GAUGE;
  const outlinePath = buildOutlinePath(shape, lengthMm, diameter);
  const bandStart = shape === 'parejo' ? 19 : diameter * 1.4;
  const seamPath = range(
    Math.round(bandStart + BAND_WIDTH_MM + 9),
    lengthMm - 16,
    SEAM_SPACING_MM,
  )
    .map(x => `M${x} 0q4 ${diameter * 0.6} 12 ${diameter}`)
    .join('');

  // On a phone, Svg truncates a fractional height, which would also shorten the cigar.
  return (
    <View aria-hidden>
      <Svg
        width={Math.round(width)}
        height={Math.ceil((width * diameter) / lengthMm)}
        viewBox={`0 0 ${lengthMm} ${diameter}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outlinePath} />
          </ClipPath>
        </Defs>
        <Path d={outlinePath} fill={colors.primary} />
        <G clipPath={`url(#${clipId})`}>
          <Path
            d={seamPath}
            fill="none"
            stroke={colors.onPrimary}
            strokeOpacity={0.45}
            strokeWidth={0.5}
          />
          <Rect
            x={bandStart}
            width={BAND_WIDTH_MM}
            height={diameter}
            fill={colors.onPrimary}
            stroke={colors.primary}
            strokeWidth={Math.max(
              BAND_STROKE_MM,
              (MIN_BAND_STROKE_PT * lengthMm) / width,
            )}
          />
          <Ellipse
            cx={bandStart + BAND_WIDTH_MM / 2}
            cy={diameter / 2}
            rx={Math.min(3.8, diameter * 0.2)}
            ry={diameter * 0.3}
            fill="none"
            stroke={colors.primary}
            strokeWidth={0.7}
          />
        </G>
      </Svg>
    </View>
  );
}
