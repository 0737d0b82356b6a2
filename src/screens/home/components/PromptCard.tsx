import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';

export interface PromptCardProps {
  overline: string;
  title: string;
  message: string;
  onPress: () => void;
}

/** A Home card that has no content yet. `onPress` opens its area. */
export function PromptCard({
  overline,
  title,
  message,
  onPress,
}: PromptCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center justify-between pb-1.5">
        <AppText variant="overline">{overline}</AppText>
        <Icon name="chevronRight" size={16} />
      </View>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption">{message}</AppText>
    </Card>
  );
}
