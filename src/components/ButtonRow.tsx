import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

/** Buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({children}: {children: ReactNode}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(button => (
          <View key={button.key} className="max-w-full grow">
            {button}
          </View>
        ))}
    </View>
  );
}
