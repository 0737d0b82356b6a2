import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from './AppText';

/** A minor action at the end of an overline's row. */
export function CaptionButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-touch min-w-touch items-end justify-center active:opacity-60">
      <AppText variant="captionMedium" className="underline">
        {label}
      </AppText>
    </Pressable>
  );
}
