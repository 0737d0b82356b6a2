import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {useRecordsLoadState} from '../../../hooks/records/useSync';

interface NoRecordsCardProps {
  overline: string;
  title: string;
  message: string;
  /** Replaces `title` and `message` if the first sync has failed. */
  unavailableMessage: string;
  onPress: () => void;
}

/** The loading, unavailable and empty states of a Home card that shows private records. */
export function NoRecordsCard({
  overline,
  title,
  message,
  unavailableMessage,
  onPress,
}: NoRecordsCardProps): ReactNode {
  const {status} = useRecordsLoadState();
  if (status === 'loading') {
    return <SkeletonList cardHeights={[98]} />;
  }
  if (status !== 'ready') {
    return (
      <Card className="gap-1.5">
        <AppText variant="overline">{overline}</AppText>
        <AppText color="textSecondary">{unavailableMessage}</AppText>
      </Card>
    );
  }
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
