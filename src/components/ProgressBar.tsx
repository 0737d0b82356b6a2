import {clamp} from 'es-toolkit/math/clamp';
import type {ReactNode} from 'react';
import {View} from 'react-native';

/** `fraction` is in 0..1. Screen readers skip the bar, so state the value in text beside it. */
export function ProgressBar({fraction}: {fraction: number}): ReactNode {
  return (
    <View
      aria-hidden
      className="h-1 overflow-hidden rounded-full bg-surface-muted">
      <View
        className="h-1 rounded-full bg-primary"
        style={{width: `${clamp(fraction, 0, 1) * 100}%`}}
      />
    </View>
  );
}
