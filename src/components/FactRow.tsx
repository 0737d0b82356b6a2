import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

/** Labelled values in columns that wrap when they do not fit. */
export function FactRow({
  facts,
}: {
  facts: {label: string; value: string}[];
}): ReactNode {
  return (
    <View className="-mr-5 flex-row flex-wrap gap-y-3">
      {facts.map(({label, value}) => (
        <View key={label} accessible className="min-w-[33%] max-w-full pr-5">
          <AppText variant="overline">{label}</AppText>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </View>
  );
}
