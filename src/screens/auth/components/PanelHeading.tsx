import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

export function PanelHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <View className="gap-1">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}
