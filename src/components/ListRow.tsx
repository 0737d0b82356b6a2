import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {Divider} from './Divider';
import {Icon} from './Icon';
import type {IconName} from './icons';

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** A value, badge or switch at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} isFilled />}
      <View className="flex-1">
        <AppText variant="bodyMedium">{label}</AppText>
        {description ? (
          <AppText variant="caption">{description}</AppText>
        ) : null}
      </View>
      {accessory}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}>
      {content}
      <Icon name="chevronRight" size={16} />
    </Pressable>
  );
}

/** A card of rows with a divider between each pair. */
export function RowGroup({children}: {children: ReactNode}): ReactNode {
  return (
    <View className="rounded-card bg-surface px-4 py-1.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
