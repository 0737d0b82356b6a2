import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {IconName} from '../icons';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon = 'chevronDown',
  onPress,
}: PickerButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      className="min-h-control flex-row items-center gap-2 rounded-field border border-border bg-surface px-4 py-2 active:opacity-70">
      <AppText className="flex-auto">{valueText}</AppText>
      <Icon name={icon} size={18} color="textSecondary" />
    </Pressable>
  );
}
