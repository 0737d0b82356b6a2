import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMonths} from 'date-fns/differenceInMonths';
import {parseISO} from 'date-fns/parseISO';
import {orderBy} from 'es-toolkit/array/orderBy';
import {sortBy} from 'es-toolkit/array/sortBy';
import {clamp} from 'es-toolkit/math/clamp';
import type {Box} from '../../models/box';
import {toCalendarDate, type CalendarDate} from '../../models/fields';
import {getBoxingDay} from './boxCode';
import {isBoxReady, type InventoryItem} from './stock';

const MIN_UNIT_COUNT = 2;

export interface TimeSpan {
  unit: 'days' | 'months' | 'years';
  count: number;
}

function countDays(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Returns `YYYY-MM`. */
function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** A day that the resulting month lacks becomes its last day. */
export function calculateReadyOn(
  purchasedOn: CalendarDate,
  ageingMonths: number,
): CalendarDate {
  return toCalendarDate(addMonths(parseISO(purchasedOn), ageingMonths));
}

/** Measures in the largest unit that fits at least twice, rounded down. */
export function measureTimeSpan(
  start: CalendarDate,
  end: CalendarDate,
): TimeSpan {
  const monthCount = differenceInMonths(parseISO(end), parseISO(start));
  const yearCount = Math.floor(monthCount / 12);
  if (yearCount >= MIN_UNIT_COUNT) {
    return {unit: 'years', count: yearCount};
  }
  return monthCount >= MIN_UNIT_COUNT
    ? {unit: 'months', count: monthCount}
    : {unit: 'days', count: countDays(start, end)};
}

/** Returns the first day of the month in the box's code. */
export function findBoxingDay({decoded}: Box): CalendarDate | null {
  const {month, year} = decoded;
  return month === null || year === null ? null : getBoxingDay({month, year});
}

/** Returns the elapsed fraction, in 0..1, of the time from purchase to the ready date. */
export function calculateAgeingProgress(box: Box, today: CalendarDate): number {
  if (isBoxReady(box, today)) {
    return 1;
  }
  const ageingDays = Math.max(countDays(box.purchasedOn, box.readyOn), 1);
  return clamp(countDays(box.purchasedOn, today) / ageingDays, 0, 1);
}

/** Returns the ready boxes in stock, the most recently ready first. */
export function listReadyItems(
  inventory: InventoryItem[],
  today: CalendarDate,
): InventoryItem[] {
  return orderBy(
    inventory.filter(item => item.stock > 0 && isBoxReady(item.box, today)),
    [item => item.box.readyOn, item => item.box.updatedAt],
    ['desc', 'desc'],
  );
}

/** Returns the boxes in stock, earliest ready date first. */
export function buildAgeingSchedule(inventory: InventoryItem[]): Box[] {
  return sortBy(
    inventory.filter(item => item.stock > 0).map(item => item.box),
    ['readyOn', 'cigarName'],
  );
}

/** `month` is any date in the month. */
export function listBoxesInMonth(schedule: Box[], month: CalendarDate): Box[] {
  return schedule.filter(
    box => getMonthKey(box.readyOn) === getMonthKey(month),
  );
}

export function findNextReadyBox(
  schedule: Box[],
  today: CalendarDate,
): Box | undefined {
  return schedule.find(box => !isBoxReady(box, today));
}

export function findFirstBoxAfterMonth(
  schedule: Box[],
  month: CalendarDate,
): Box | undefined {
  return schedule.find(box => getMonthKey(box.readyOn) > getMonthKey(month));
}
