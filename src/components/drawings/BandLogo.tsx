import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {BAND_LOGO} from '../../constants/brandArtwork';
import {useTheme} from '../../hooks/app/useTheme';

export function BandLogo({width}: {width: number}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * BAND_LOGO.height) / BAND_LOGO.width}
        viewBox={`0 0 ${BAND_LOGO.width} ${BAND_LOGO.height}`}>
        <Path
          d={BAND_LOGO.outlinePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.7}
          strokeLinejoin="round"
        />
        <Path
          d={BAND_LOGO.detailPath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={0.8}
        />
        <Path d={BAND_LOGO.letterPath} fill={colors.primary} />
      </Svg>
    </View>
  );
}
