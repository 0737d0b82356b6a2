import {addMonths} from 'date-fns/addMonths';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {createContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useToday} from '../hooks/app/useClock';
import {useRequiredContext} from '../hooks/app/useRequiredContext';
import {formatDate, joinDetails} from '../i18n/formatting';
import {toCalendarDate, type CalendarDate} from '../models/fields';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const MONDAY = 1;
const MIN_WIDTH_FOR_LARGE_TITLE = 375;
const DAY_CELL_CLASSES = 'h-touch w-full items-center justify-center';
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: CalendarDate;
  /** Receives the first day of the new month. */
  onMonthChange: (month: CalendarDate) => void;
  /** The dates to mark, each with its description for screen readers. */
  markedDates: ReadonlyMap<CalendarDate, string>;
  /** Only marked dates can be pressed. */
  onDatePress: (date: CalendarDate) => void;
}

// Calendar memoizes its cells and passes them no custom props.
const CalendarPropsContext = createContext<
  (MonthCalendarProps & {today: CalendarDate}) | null
>(null);

function MonthHeader(): ReactNode {
  const {t} = useTranslation('common', {keyPrefix: 'calendar'});
  const {month, onMonthChange} = useRequiredContext(
    CalendarPropsContext,
    'CalendarPropsContext',
  );
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE;

  function moveMonth(monthOffset: number): void {
    onMonthChange(
      toCalendarDate(addMonths(startOfMonth(parseISO(month)), monthOffset)),
    );
  }

  return (
    <View className="gap-3 pb-1">
      <View className="flex-row items-center gap-2 px-3">
        <AppText
          variant={isNarrow ? 'heading' : 'title'}
          role="heading"
          className="flex-1">
          {formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          variant="tonal"
          icon="chevronLeft"
          label={t('previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          variant="tonal"
          icon="chevronRight"
          label={t('nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {t('weekdayInitials', {returnObjects: true}).map((initial, index) => (
          <AppText
            key={index}
            variant="overline"
            className="flex-1 text-center">
            {initial}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function DayCell({date}: {date?: DateData}): ReactNode {
  const {markedDates, onDatePress, today} = useRequiredContext(
    CalendarPropsContext,
    'CalendarPropsContext',
  );
  if (!date) {
    return null;
  }
  const description = markedDates.get(date.dateString);
  const isMarked = description !== undefined;
  // Yoga applies the aspect ratio before the maximum width, so the height needs its own maximum.
  const cell = (
    <View
      className={`aspect-square max-h-touch w-full max-w-touch rounded-full border p-0.5 ${date.dateString === today ? 'border-primary' : 'border-transparent'}`}>
      <View
        className={`flex-1 items-center justify-center rounded-full ${isMarked ? 'bg-primary' : 'bg-transparent'}`}>
        <AppText
          variant={isMarked ? 'bodyStrong' : 'body'}
          color={isMarked ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}>
          {date.day}
        </AppText>
      </View>
    </View>
  );
  if (!isMarked) {
    return <View className={DAY_CELL_CLASSES}>{cell}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        formatDate(date.dateString, 'longDate'),
        description,
      )}
      onPress={() => onDatePress(date.dateString)}
      className={`active:opacity-70 ${DAY_CELL_CLASSES}`}>
      {cell}
    </Pressable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const today = useToday();
  return (
    <View className="rounded-card bg-surface pb-3 pt-4">
      <CalendarPropsContext value={{...props, today}}>
        <Calendar
          initialDate={props.month}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={MonthHeader}
          dayComponent={DayCell}
        />
      </CalendarPropsContext>
    </View>
  );
}
