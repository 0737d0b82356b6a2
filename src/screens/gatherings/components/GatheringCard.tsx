import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DateTile} from '../../../components/DateTile';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {formatOtherYear} from '../gatheringLabels';
import {RsvpBadge} from './RsvpBadge';

export function GatheringCard({
  summary,
}: {
  summary: GatheringSummary;
}): ReactNode {
  const {navigate} = useNavigation();
  const now = useCurrentMinute();
  const {id, title, startsAt, venue} = summary.gathering;
  return (
    <Card
      onPress={() => navigate('GatheringDetail', {gatheringId: id})}
      className="flex-row gap-3">
      <DateTile date={startsAt} />
      <View className="flex-1">
        <AppText
          variant="heading"
          color={summary.closureReason ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {joinDetails(
            formatOtherYear(startsAt, now),
            formatDate(startsAt, 'weekdayTime'),
            venue,
          )}
        </AppText>
        <View className="flex-row pt-2">
          <RsvpBadge summary={summary} />
        </View>
      </View>
    </Card>
  );
}
