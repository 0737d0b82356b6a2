import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../hooks/app/useTheme';

const STAR_PATH =
  'M12 1.8l3 6.9 7.5.7-5.7 5 1.7 7.4L12 17.9l-6.5 3.9 1.7-7.4-5.7-5L9 8.7z';

export function StarShape({
  size,
  isFilled,
}: {
  size: number;
  isFilled: boolean;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? colors.primary : 'none'}
        stroke={colors.primary}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
