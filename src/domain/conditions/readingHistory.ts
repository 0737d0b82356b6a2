import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';
import {subMonths} from 'date-fns/subMonths';
import type {CalendarDate} from '../../models/fields';
import type {Reading} from '../../models/reading';
import {countLeadingMatches} from '../binarySearch';

const PERIOD_MONTH_COUNTS = {month: 1, quarter: 3, year: 12};

export type Period = keyof typeof PERIOD_MONTH_COUNTS | 'all';

export const PERIODS: Period[] = ['month', 'quarter', 'year', 'all'];

export interface ReadingHistory {
  startAt: number;
  endAt: number;
  /** Newest first. */
  readings: Reading[];
}

export function sortReadingsNewestFirst(readings: Reading[]): Reading[] {
  return [...readings].sort((first, second) => second.at - first.at);
}

/** `readings` must be sorted newest first. */
export function selectHistory(
  readings: Reading[],
  period: Period,
  today: CalendarDate,
): ReadingHistory {
  const todayStart = parseISO(today);
  const startAt = (
    period === 'all'
      ? startOfDay(readings[readings.length - 1]?.at ?? todayStart)
      : subMonths(todayStart, PERIOD_MONTH_COUNTS[period])
  ).getTime();
  return {
    startAt,
    // Another phone's clock can be ahead of this one's.
    endAt: Math.max(endOfDay(todayStart).getTime(), readings[0]?.at ?? 0),
    readings: readings.slice(
      0,
      countLeadingMatches(readings, reading => reading.at >= startAt),
    ),
  };
}
