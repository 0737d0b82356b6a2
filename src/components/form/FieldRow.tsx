import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side. They stack on a narrow screen or with large text. */
export function FieldRow({children}: {children: ReactNode}): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, field => (
        <View
          className="shrink grow"
          style={{flexBasis: MIN_FIELD_WIDTH * fontScale}}>
          {field}
        </View>
      ))}
    </View>
  );
}
