import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

export function SectionHeading({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1.5">
      <AppText variant="overline" role="heading" className="max-w-full">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" className="max-w-full">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
