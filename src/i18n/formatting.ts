import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';
import {t} from 'i18next';
import type {CalendarDate} from '../models/fields';

const DATE_PATTERNS = {
  time: 'HH:mm',
  day: 'd',
  weekday: 'EEEE',
  weekdayTime: 'EEE HH:mm',
  monthInitial: 'MMMMM',
  shortMonth: 'MMM',
  shortMonthYear: 'MMM yyyy',
  monthYear: 'MMMM yyyy',
  year: 'yyyy',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  longDate: 'd MMMM yyyy',
  weekdayDate: 'EEE d MMM',
  weekdayDateTime: 'EEE d MMM, HH:mm',
  weekdayDateYear: 'EEE d MMM yyyy',
  longWeekdayDate: 'EEEE d MMMM',
};

/** Milliseconds since the epoch, or a calendar date, which is read as local midnight. */
type DateValue = number | CalendarDate;

function toLocalDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

export function formatDate(
  value: DateValue,
  style: keyof typeof DATE_PATTERNS,
): string {
  return format(toLocalDate(value), DATE_PATTERNS[style]);
}

/** Returns "Today", "Tomorrow", "Yesterday", a weekday within six days of `now`, or a date. */
export function formatRelativeDay(value: DateValue, now: DateValue): string {
  const dayOffset = differenceInCalendarDays(
    toLocalDate(value),
    toLocalDate(now),
  );
  if (dayOffset === 0) {
    return t('dates.today');
  }
  if (Math.abs(dayOffset) === 1) {
    return t(dayOffset > 0 ? 'dates.tomorrow' : 'dates.yesterday');
  }
  if (Math.abs(dayOffset) < 7) {
    return formatDate(value, 'weekday');
  }
  return formatDate(
    value,
    isSameYear(toLocalDate(value), toLocalDate(now))
      ? 'dayMonth'
      : 'dayMonthYear',
  );
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
