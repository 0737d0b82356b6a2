import {range} from 'es-toolkit/math/range';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {RATING_RANGE} from '../constants/limits';
import {StarShape} from './drawings/StarShape';

const MAX_FONT_SCALE = 1.5;

export const RATING_VALUES: number[] = range(
  RATING_RANGE.min,
  RATING_RANGE.max + 1,
);

export function RatingStars({
  rating,
  size = 14,
  allowFontScaling = true,
}: {
  rating: number;
  size?: number;
  allowFontScaling?: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const starSize = allowFontScaling
    ? size * Math.min(fontScale, MAX_FONT_SCALE)
    : size;
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.value', {rating})}
      className="flex-row"
      style={{gap: starSize / 5}}>
      {RATING_VALUES.map(value => (
        <StarShape key={value} size={starSize} isFilled={value <= rating} />
      ))}
    </View>
  );
}
