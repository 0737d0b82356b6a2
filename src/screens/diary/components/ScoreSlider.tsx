import {clamp} from 'es-toolkit/math/clamp';
import {range} from 'es-toolkit/math/range';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '../../../components/AppText';
import {SCORE_RANGE} from '../../../constants/limits';
import {useGateways} from '../../../hooks/app/useAppDependencies';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';

const SCORE_VALUES = range(SCORE_RANGE.min, SCORE_RANGE.max + 1);
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
// A drag that first moves this far vertically scrolls the form and leaves the score unchanged.
const DRAG_THRESHOLD = 8;

interface ScoreSliderProps {
  label: string;
  /** 0 until the member has chosen. */
  score: number;
  onChange: (score: number) => void;
}

/** A row of a full-width card. A tap or a horizontal drag sets the score. */
export function ScoreSlider({
  label,
  score,
  onChange,
}: ScoreSliderProps): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'scores'});
  const {haptics} = useGateways();
  const segmentWidth = useCardContentWidth() / SCORE_VALUES.length;

  function selectScore(value: number): void {
    const nextScore = clamp(value, SCORE_RANGE.min, SCORE_RANGE.max);
    if (nextScore !== score) {
      haptics.triggerFeedback('selection');
      onChange(nextScore);
    }
  }

  function selectScoreAt({x}: {x: number}): void {
    selectScore(Math.ceil(x / segmentWidth));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectScoreAt),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectScoreAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={score === 0 ? t('unset') : t('value', {score})}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectScore(score + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }>
        <View className="flex-row items-center justify-between">
          <AppText variant="bodyMedium">{label}</AppText>
          <AppText
            variant="heading"
            color={score === 0 ? 'textSecondary' : 'textPrimary'}>
            {score === 0 ? '–' : score}
          </AppText>
        </View>
        <View className="flex-row gap-1 pb-3.5 pt-1">
          {SCORE_VALUES.map(value => (
            <View
              key={value}
              className={`h-4 flex-1 rounded-md ${value <= score ? 'bg-primary' : 'bg-border'}`}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
