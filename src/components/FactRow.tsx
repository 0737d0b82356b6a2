import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrowWindow} from '../hooks/app/useIsNarrowWindow';
import {AppText} from './AppText';

const COLUMN_CLASSES = 'min-w-[33%] max-w-full';
const LINE_CLASSES =
  'w-full flex-row flex-wrap items-center justify-between gap-x-3';

/** Labelled values in columns that wrap, or one to a line in a narrow window. */
export function FactRow({
  facts,
}: {
  facts: {label: string; value: string}[];
}): ReactNode {
  const factClasses = useIsNarrowWindow() ? LINE_CLASSES : COLUMN_CLASSES;
  return (
    <View className="-mr-5 flex-row flex-wrap gap-y-3">
      {facts.map(({label, value}) => (
        <View key={label} accessible className={`pr-5 ${factClasses}`}>
          <AppText variant="overline">{label}</AppText>
          <AppText variant="heading" className="max-w-full">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
