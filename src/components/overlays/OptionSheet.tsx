import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Sheet} from './Sheet';

export interface SheetOption<T> {
  value: T;
  label: string;
  description?: string;
}

interface OptionSheetProps<T> {
  isOpen: boolean;
  title: string;
  options: SheetOption<T>[];
  value: T;
  onChange: (value: T) => void;
  onClose: () => void;
}

/** One choice from a short list. */
export function OptionSheet<T extends string | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<T>): ReactNode {
  function selectOption(option: SheetOption<T>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            className="min-h-control flex-row items-center gap-3 border-t border-surface-muted py-2.5 active:opacity-60">
            <View className="flex-1">
              <AppText variant="bodyMedium">{option.label}</AppText>
              {option.description ? (
                <AppText variant="caption">{option.description}</AppText>
              ) : null}
            </View>
            {option.value === value ? (
              <Icon name="checkCircle" size={24} isFilled />
            ) : (
              <View className="m-0.5 h-5 w-5 rounded-full border border-primary" />
            )}
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
