import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface BadgeProps {
  label: string;
  icon?: IconName;
  isEmphasized?: boolean;
}

/** A status or tag that cannot be pressed. */
export function Badge({
  label,
  icon,
  isEmphasized = false,
}: BadgeProps): ReactNode {
  const color = isEmphasized ? 'onPrimary' : 'textPrimary';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${isEmphasized ? 'bg-primary' : 'bg-surface-muted'}`}>
      {icon && <Icon name={icon} size={14} color={color} isFilled />}
      <AppText
        variant="badge"
        maxFontSizeMultiplier={1.5}
        color={color}
        className="shrink">
        {label}
      </AppText>
    </View>
  );
}
