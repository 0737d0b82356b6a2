import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {Icon} from './Icon';
import type {IconName} from './icons';

const VARIANT_CLASSES = {
  outlined: 'border border-border',
  tonal: 'bg-background',
  filled: 'bg-primary',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'} ${VARIANT_CLASSES[variant]}`}>
      <Icon
        name={icon}
        size={variant === 'outlined' ? 18 : 22}
        color={variant === 'filled' ? 'onPrimary' : 'textPrimary'}
        isFilled={variant === 'filled'}
      />
    </Pressable>
  );
}
