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
    <View className="flex-row items-center gap-3 pt-1.5">
      <AppText variant="overline" role="heading" className="flex-1">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </View>
  );
}
