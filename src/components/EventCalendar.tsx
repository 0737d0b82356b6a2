import {groupBy} from 'es-toolkit/array/groupBy';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {formatDate, joinDetails} from '../i18n/formatting';
import type {CalendarDate} from '../models/fields';
import {ListRow} from './ListRow';
import {MonthCalendar} from './MonthCalendar';
import {Sheet} from './overlays/Sheet';

interface EventCalendarProps {
  /** Any date in the month to show. */
  month: CalendarDate;
  events: {
    id: string;
    date: CalendarDate;
    title: string;
    description: string;
  }[];
  onMonthChange: (month: CalendarDate) => void;
  onEventSelect: (eventId: string) => void;
}

/** Marks the dates of `events`. Pressing a date selects its event, through a sheet if it has several. */
export function EventCalendar({
  month,
  events,
  onMonthChange,
  onEventSelect,
}: EventCalendarProps): ReactNode {
  const [sheetDate, setSheetDate] = useState(month);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const eventsByDate = groupBy(events, event => event.date);
  const markedDates = new Map(
    Object.entries(eventsByDate).map(([date, dateEvents]) => [
      date,
      joinDetails(...dateEvents.map(event => event.title)),
    ]),
  );

  function selectEvent(eventId: string): void {
    setIsSheetOpen(false);
    onEventSelect(eventId);
  }

  function selectDate(date: CalendarDate): void {
    const [firstEvent, ...otherEvents] = eventsByDate[date] ?? [];
    if (firstEvent && otherEvents.length === 0) {
      selectEvent(firstEvent.id);
    } else {
      setSheetDate(date);
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        markedDates={markedDates}
        onDatePress={selectDate}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={formatDate(sheetDate, 'longWeekdayDate')}
        onClose={() => setIsSheetOpen(false)}>
        <View>
          {eventsByDate[sheetDate]?.map(({id, title, description}) => (
            <ListRow
              key={id}
              label={title}
              description={description}
              onPress={() => selectEvent(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
