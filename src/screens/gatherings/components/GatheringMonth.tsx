import {useNavigation} from '@react-navigation/native';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {EventCalendar} from '../../../components/EventCalendar';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useToday} from '../../../hooks/app/useClock';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {toCalendarDate} from '../../../models/fields';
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

  const monthSummaries = summaries.filter(({gathering}) =>
    isSameMonth(gathering.startsAt, parseISO(month)),
  );
  const events = monthSummaries
    .filter(({gathering}) => gathering.status === 'scheduled')
    .map(({gathering: {id, title, startsAt, venue}}) => ({
      id,
      title,
      date: toCalendarDate(startsAt),
      description: joinDetails(formatDate(startsAt, 'time'), venue),
    }));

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
