import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: IconName;
  /** For a button that shows and hides a panel. */
  isExpanded?: boolean;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  trailingIcon,
  isExpanded,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch max-w-72 justify-center py-1 active:opacity-60">
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-border'}`}>
        <AppText
          variant="captionMedium"
          color={color}
          numberOfLines={1}
          className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls to the edges of the page. */
export function ChipRow({children}: {children: ReactNode}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5">
      {children}
    </ScrollView>
  );
}
