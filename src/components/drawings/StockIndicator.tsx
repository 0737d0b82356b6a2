import {range} from 'es-toolkit/math/range';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../hooks/app/useTheme';
import {ProgressBar} from '../ProgressBar';

const MAX_DOT_COUNT = 50;
// Lengths are points. The drawing shrinks to fit a narrower parent.
const LAYOUTS = {
  small: {columnCount: 25, spacing: 10, radius: 3.4},
  large: {columnCount: 13, spacing: 24.5, radius: 9},
};

interface StockIndicatorProps {
  stock: number;
  totalCount: number;
  size?: keyof typeof LAYOUTS;
}

/** One dot per cigar, hollow once removed. Screen readers skip it, so state the stock in text beside it. */
export function StockIndicator({
  stock,
  totalCount,
  size = 'small',
}: StockIndicatorProps): ReactNode {
  const {colors} = useTheme();
  if (totalCount === 0) {
    return null;
  }
  if (totalCount > MAX_DOT_COUNT) {
    return <ProgressBar fraction={stock / totalCount} />;
  }
  const {columnCount, spacing, radius} = LAYOUTS[size];
  const width = columnCount * spacing;
  const height = Math.ceil(totalCount / columnCount) * spacing;

  function buildDotPath(index: number): string {
    const x = ((index % columnCount) + 0.5) * spacing;
    const y = (Math.floor(index / columnCount) + 0.5) * spacing;
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  }

  return (
    <View aria-hidden style={{maxWidth: width}}>
      <View style={{aspectRatio: width / height}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={range(stock).map(buildDotPath).join('')}
            fill={colors.primary}
            stroke={colors.primary}
          />
          <Path
            d={range(stock, totalCount).map(buildDotPath).join('')}
            fill="none"
            stroke={colors.textSecondary}
            strokeOpacity={0.45}
          />
        </Svg>
      </View>
    </View>
  );
}
