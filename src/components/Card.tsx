import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Makes the card one button, which a screen reader names from its text. */
  onPress?: () => void;
  className?: string;
}

export function Card({
  children,
  onPress,
  className = '',
}: CardProps): ReactNode {
  const cardClasses = `rounded-card bg-surface p-4 ${className}`;
  if (!onPress) {
    return <View className={cardClasses}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${cardClasses}`}>
      {children}
    </Pressable>
  );
}
