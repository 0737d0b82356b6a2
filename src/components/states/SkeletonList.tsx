import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const DEFAULT_CARD_HEIGHTS = [104, 104, 104, 104];

/** Placeholder cards. Pass the heights of the cards that will replace them. */
export function SkeletonList({
  cardHeights = DEFAULT_CARD_HEIGHTS,
}: {
  cardHeights?: number[];
}): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={animatedStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        className="gap-3">
        {cardHeights.map((height, index) => (
          <View
            key={index}
            className="gap-3 overflow-hidden rounded-card bg-surface p-4"
            style={{height}}>
            <View className="h-5 w-3/5 rounded-full bg-surface-muted" />
            <View className="h-3 w-2/5 rounded-full bg-surface-muted" />
            <View className="flex-1 rounded-field bg-surface-muted" />
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
