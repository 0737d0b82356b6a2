import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../icons';
import {ListRow} from '../ListRow';
import {Sheet} from './Sheet';

interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  function selectAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            label={action.label}
            icon={action.icon}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
