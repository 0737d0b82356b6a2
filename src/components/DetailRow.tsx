import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: IconName;
}

/** A row of a RowGroup. `value` moves below `label` when they do not fit on one line. */
export function DetailRow({label, value, icon}: DetailRowProps): ReactNode {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 py-3">
      <View className="flex-row items-center gap-3">
        {icon && <Icon name={icon} size={20} isFilled />}
        <AppText color="textSecondary">{label}</AppText>
      </View>
      <AppText variant="bodyMedium" selectable className="max-w-full">
        {value}
      </AppText>
    </View>
  );
}
