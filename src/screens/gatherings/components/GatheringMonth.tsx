import {useNavigation} from '@react-navigation/native';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {groupBy} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useToday} from '../../../hooks/app/useClock';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {toCalendarDate, type CalendarDate} from '../../../models/fields';
import {GatheringCard} from './GatheringCard';

export function GatheringMonth({
  summaries,
}: {
  summaries: GatheringSummary[];
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {navigate} = useNavigation();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const [sheet, setSheet] = useState({date: today, isOpen: false});

  const monthSummaries = summaries.filter(({gathering}) =>
    isSameMonth(gathering.startsAt, parseISO(month)),
  );
  const gatheringsByDate = groupBy(
    monthSummaries
      .map(summary => summary.gathering)
      .filter(gathering => gathering.status === 'scheduled'),
    gathering => toCalendarDate(gathering.startsAt),
  );
  const markedDates = new Map(
    Object.entries(gatheringsByDate).map(([date, gatherings]) => [
      date,
      joinDetails(...gatherings.map(gathering => gathering.title)),
    ]),
  );

  function openDate(date: CalendarDate): void {
    const [gathering, ...otherGatherings] = gatheringsByDate[date] ?? [];
    if (gathering && otherGatherings.length === 0) {
      navigate('GatheringDetail', {gatheringId: gathering.id});
    } else {
      setSheet({date, isOpen: true});
    }
  }

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        markedDates={markedDates}
        onDatePress={openDate}
      />
      {monthSummaries.map(summary => (
        <GatheringCard key={summary.gathering.id} summary={summary} />
      ))}
      {monthSummaries.length === 0 && (
        <AppText color="textSecondary" className="py-4 text-center">
          {t('emptyMonth', {month: formatDate(month, 'monthYear')})}
        </AppText>
      )}
      <ActionSheet
        isOpen={sheet.isOpen}
        title={formatDate(sheet.date, 'longWeekdayDate')}
        actions={(gatheringsByDate[sheet.date] ?? []).map(
          ({id, title, startsAt}) => ({
            label: joinDetails(formatDate(startsAt, 'time'), title),
            icon: 'calendar',
            onPress: () => navigate('GatheringDetail', {gatheringId: id}),
          }),
        )}
        onClose={() => setSheet({...sheet, isOpen: false})}
      />
    </>
  );
}
