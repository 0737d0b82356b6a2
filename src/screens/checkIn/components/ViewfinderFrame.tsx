import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../hooks/app/useTheme';

const CORNERS_PATH =
  'M2 24V14Q2 2 14 2H24 M76 2H86Q98 2 98 14V24 M98 76V86Q98 98 86 98H76 M24 98H14Q2 98 2 86V76';

/** Takes the free height and draws the largest square frame that fits. */
export function ViewfinderFrame({
  isScanning,
}: {
  isScanning: boolean;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden className="pointer-events-none flex-1">
      <View className="absolute inset-x-16 inset-y-5">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.primary}
            strokeOpacity={isScanning ? 1 : 0.25}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}
