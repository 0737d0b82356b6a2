import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {HeroCard} from '../../../components/HeroCard';
import {ProgressBar} from '../../../components/ProgressBar';
import {countConfirmedSeats} from '../../../domain/gatherings/attendanceCounts';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {formatAvailability} from '../../gatherings/gatheringLabels';

export function AttendanceCard({
  summary,
}: {
  summary: GatheringSummary;
}): ReactNode {
  const {t} = useTranslation('checkIn');
  const {gathering, counts} = summary;
  const {checkedInCount} = counts;
  const confirmedCount = countConfirmedSeats(counts);
  return (
    <HeroCard className="gap-3">
      <View className="gap-0.5">
        <AppText variant="overline" numberOfLines={2}>
          {gathering.title}
        </AppText>
        <AppText variant="title">
          {t('attendees.progress', {checkedInCount, confirmedCount})}
        </AppText>
        <AppText variant="caption">
          {joinDetails(
            formatDate(gathering.startsAt, 'weekdayDateTime'),
            formatAvailability(summary),
          )}
        </AppText>
      </View>
      <ProgressBar fraction={checkedInCount / Math.max(1, confirmedCount)} />
    </HeroCard>
  );
}
