import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RATING_RANGE} from '../constants/limits';
import {StarShape} from './drawings/StarShape';

export const RATING_VALUES: number[] = range(
  RATING_RANGE.min,
  RATING_RANGE.max + 1,
);

export function RatingStars({
  rating,
  size = 14,
}: {
  rating: number;
  size?: number;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.value', {rating})}
      className="flex-row"
      style={{gap: size / 5}}>
      {RATING_VALUES.map(value => (
        <StarShape key={value} size={size} isFilled={value <= rating} />
      ))}
    </View>
  );
}
