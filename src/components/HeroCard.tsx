import {useId, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {HERO_GRADIENT} from '../constants/theme';
import {ThemeScope} from './ThemeScope';

interface HeroCardProps {
  children: ReactNode;
  /** An absolutely positioned drawing behind the content. */
  decoration?: ReactNode;
  onPress?: () => void;
  className?: string;
}

/** A card that is dark in both colour schemes. Its children use the dark theme. */
export function HeroCard({
  children,
  decoration,
  onPress,
  className = '',
}: HeroCardProps): ReactNode {
  const gradientId = useId();
  const card = (
    <ThemeScope
      scheme="dark"
      className="overflow-hidden rounded-card border border-border">
      <View aria-hidden className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="0.6">
              <Stop offset="0" stopColor={HERO_GRADIENT.start} />
              <Stop offset="1" stopColor={HERO_GRADIENT.end} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        {decoration}
      </View>
      <View className={`p-4 ${className}`}>{children}</View>
    </ThemeScope>
  );
  if (!onPress) {
    return card;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:opacity-80">
      {card}
    </Pressable>
  );
}
