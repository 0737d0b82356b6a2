import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useTheme} from '../../../hooks/app/useTheme';

const SIZE = 96;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ProgressRing({percent}: {percent: number}): ReactNode {
  const {t} = useTranslation('academy');
  const {colors} = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{width: SIZE, height: SIZE}}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <G
            fill="none"
            strokeWidth={STROKE_WIDTH}
            transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}>
            <Circle r={RADIUS} stroke={colors.border} />
            {percent > 0 && (
              <Circle
                r={RADIUS}
                stroke={colors.primary}
                strokeLinecap="round"
                strokeDasharray={[
                  (CIRCUMFERENCE * percent) / 100,
                  CIRCUMFERENCE,
                ]}
              />
            )}
          </G>
        </Svg>
      </View>
      <AppText variant="title" maxFontSizeMultiplier={1.05}>
        {t('percent', {percent})}
      </AppText>
    </View>
  );
}
