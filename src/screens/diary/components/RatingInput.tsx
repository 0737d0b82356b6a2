import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StarShape} from '../../../components/drawings/StarShape';
import {RATING_VALUES} from '../../../components/RatingStars';
import {useGateways} from '../../../hooks/app/useAppDependencies';

interface RatingInputProps {
  /** 0 until the member has chosen. */
  rating: number;
  onChange: (rating: number) => void;
}

export function RatingInput({rating, onChange}: RatingInputProps): ReactNode {
  const {t} = useTranslation(['diary', 'common']);
  const {haptics} = useGateways();
  const ratingName = t('ratingNames', {returnObjects: true})[rating - 1];

  function selectRating(value: number): void {
    haptics.triggerFeedback('selection');
    onChange(value);
  }

  return (
    <Card className="items-center gap-1">
      <View
        role="radiogroup"
        aria-label={t('form.rating')}
        className="w-full max-w-72 flex-row">
        {RATING_VALUES.map(value => (
          <Pressable
            key={value}
            role="radio"
            aria-label={t('common:rating.stars', {count: value})}
            aria-checked={value === rating}
            onPress={() => selectRating(value)}
            className="h-14 flex-1 items-center justify-center active:opacity-60">
            <StarShape size={42} isFilled={value <= rating} />
          </Pressable>
        ))}
      </View>
      <AppText
        variant="quotation"
        color={ratingName ? 'textPrimary' : 'textSecondary'}>
        {ratingName ?? t('form.ratingPrompt')}
      </AppText>
    </Card>
  );
}
