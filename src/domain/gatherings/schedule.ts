import {millisecondsInDay} from 'date-fns/constants';
import {toCalendarDate, type CalendarDate} from '../../models/fields';
import type {Gathering} from '../../models/gathering';

export type ClosureReason = 'gatheringCancelled' | 'gatheringEnded';

/** A gathering shorter than 24 hours is not multi-day, even if it spans midnight. */
export function isMultiDay({startsAt, endsAt}: Gathering): boolean {
  return endsAt - startsAt >= millisecondsInDay;
}

/** Returns those of `dates` that `gathering` spans. Unless it is multi-day, it spans only its start date. */
export function filterGatheringDates(
  gathering: Gathering,
  dates: CalendarDate[],
): CalendarDate[] {
  const firstDate = toCalendarDate(gathering.startsAt);
  // endsAt is exclusive, so an end at midnight adds no date.
  const lastDate = isMultiDay(gathering)
    ? toCalendarDate(gathering.endsAt - 1)
    : firstDate;
  return dates.filter(date => date >= firstDate && date <= lastDate);
}

export function hasGatheringEnded(gathering: Gathering, now: number): boolean {
  return now >= gathering.endsAt;
}

/** Returns why `gathering` takes no replies or check-ins, or null if it does. */
export function findClosureReason(
  gathering: Gathering,
  now: number,
): ClosureReason | null {
  if (gathering.status === 'cancelled') {
    return 'gatheringCancelled';
  }
  return hasGatheringEnded(gathering, now) ? 'gatheringEnded' : null;
}

export function isGatheringOpen(gathering: Gathering, now: number): boolean {
  return findClosureReason(gathering, now) === null;
}
