import {useNavigation} from '@react-navigation/native';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {EventCalendar} from '../../../components/EventCalendar';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {filterGatheringDates} from '../../../domain/gatherings/schedule';
import {useToday} from '../../../hooks/app/useClock';
import {formatDate} from '../../../i18n/formatting';
import {toCalendarDate, type CalendarDate} from '../../../models/fields';
import {formatStartAndVenue} from '../gatheringLabels';
import {GatheringCard} from './GatheringCard';

function listMonthDates(month: CalendarDate): CalendarDate[] {
  const start = startOfMonth(parseISO(month));
  return eachDayOfInterval({start, end: endOfMonth(start)}).map(toCalendarDate);
}

export function GatheringMonth({
  summaries,
}: {
  summaries: GatheringSummary[];
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {navigate} = useNavigation();
  const today = useToday();
  const [month, setMonth] = useState(today);

  const monthDates = listMonthDates(month);
  const monthSummaries = summaries.filter(
    ({gathering}) => filterGatheringDates(gathering, monthDates).length > 0,
  );
  const events = monthSummaries
    .filter(({gathering}) => gathering.status === 'scheduled')
    .flatMap(({gathering}) =>
      filterGatheringDates(gathering, monthDates).map(date => ({
        id: gathering.id,
        title: gathering.title,
        date,
        description: formatStartAndVenue(gathering),
      })),
    );

  return (
    <>
      <EventCalendar
        month={month}
        events={events}
        onMonthChange={setMonth}
        onEventSelect={gatheringId =>
          navigate('GatheringDetail', {gatheringId})
        }
      />
      {monthSummaries.map(summary => (
        <GatheringCard key={summary.gathering.id} summary={summary} />
      ))}
      {monthSummaries.length === 0 && (
        <Card>
          <AppText color="textSecondary" className="text-center">
            {t('emptyMonth', {month: formatDate(month, 'monthYear')})}
          </AppText>
        </Card>
      )}
    </>
  );
}
