import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';

interface SegmentedControlProps<T> {
  label: string;
  options: {value: T; label: string}[];
  value: T | null;
  onChange: (value: T) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<T>): ReactNode {
  // With no selection, plain labels would not look pressable.
  const unselectedClasses =
    value === null ? 'border border-primary bg-surface' : 'bg-surface-muted';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full bg-surface-muted ${isDisabled ? 'opacity-50' : 'opacity-100'}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={`min-h-touch p-1 active:opacity-70 ${options.length > 2 ? 'flex-auto' : 'flex-1'}`}>
            <View
              className={`grow items-center justify-center rounded-full px-2 ${isSelected ? 'bg-primary' : unselectedClasses}`}>
              <AppText
                variant="captionMedium"
                maxFontSizeMultiplier={1.5}
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                className="text-center">
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
