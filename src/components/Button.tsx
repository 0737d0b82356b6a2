import type {ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {useTheme} from '../hooks/app/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';

// Every variant has a border, so that all have the same height with large text.
const VARIANT_CLASSES = {
  filled: 'border-transparent bg-primary',
  outlined: 'border-primary',
  tonal: 'border-transparent bg-surface-muted',
  text: 'border-transparent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  role?: 'button' | 'link';
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  role = 'button',
  className = '',
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const color = variant === 'filled' ? 'onPrimary' : 'textPrimary';
  const sizeClasses = isCompact ? 'min-h-touch gap-1.5' : 'min-h-control gap-2';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center rounded-full border px-3.5 py-2 active:opacity-70 ${sizeClasses} ${opacityClass} ${VARIANT_CLASSES[variant]} ${className}`}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={18} color={color} isFilled={icon === 'flash'} />
      )}
      <AppText
        variant={isCompact && variant !== 'text' ? 'label' : 'bodyStrong'}
        color={color}
        className={`shrink text-center ${variant === 'text' ? 'underline' : ''}`}>
        {label}
      </AppText>
    </Pressable>
  );
}
