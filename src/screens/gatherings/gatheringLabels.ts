import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';
import {isSameYear} from 'date-fns/isSameYear';
import {getFixedT} from 'i18next';
import type {GatheringSummary} from '../../domain/gatherings/gatheringSummaries';
import {isMultiDay} from '../../domain/gatherings/schedule';
import {formatDate, joinDetails} from '../../i18n/formatting';
import type {Gathering} from '../../models/gathering';

const t = getFixedT(null, 'gatherings');

/** Rounds `durationMs` down to whole minutes. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (totalMinutes === 0) {
    return t('duration.underMinute');
  }
  if (hours === 0) {
    return t('duration.minutes', {minutes});
  }
  return minutes === 0
    ? t('duration.hours', {hours})
    : t('duration.hoursAndMinutes', {hours, minutes});
}

/** Returns the year of `instant`, or null if it is the year of `now`. */
export function formatOtherYear(instant: number, now: number): string | null {
  return isSameYear(instant, now) ? null : formatDate(instant, 'year');
}

export function formatStartAndVenue({startsAt, venue}: Gathering): string {
  return joinDetails(formatDate(startsAt, 'weekdayDateTime'), venue);
}

function formatLongDate(instant: number, now: number): string {
  return formatDate(
    instant,
    isSameYear(instant, now) ? 'longWeekdayDate' : 'weekdayDateYear',
  );
}

function formatDateTime(instant: number, now: number): string {
  const style = isSameYear(instant, now) ? 'weekdayDate' : 'weekdayDateYear';
  return `${formatDate(instant, style)}, ${formatDate(instant, 'time')}`;
}

/** `separator` joins the date and the time range of a single-day `gathering`. */
export function formatSchedule(
  gathering: Gathering,
  now: number,
  separator: string,
): string {
  const {startsAt, endsAt} = gathering;
  if (isMultiDay(gathering)) {
    return t('detail.multiDay', {
      start: formatDateTime(startsAt, now),
      end: formatDateTime(endsAt, now),
    });
  }
  const timeRange = `${formatDate(startsAt, 'time')}–${formatDate(endsAt, 'time')}`;
  return [formatLongDate(startsAt, now), timeRange].join(separator);
}

export function formatFullCapacity({counts}: GatheringSummary): string {
  const waitlistCount = counts.waitlistSequenceNumbers.length;
  return waitlistCount === 0
    ? t('seats.full')
    : t('seats.fullWithWaitlist', {waitlistCount});
}

export function formatAvailability(summary: GatheringSummary): string {
  const {gathering, closureReason, availableSeatCount} = summary;
  if (closureReason) {
    return t(`status.${closureReason}`);
  }
  return availableSeatCount === 0
    ? formatFullCapacity(summary)
    : t('seats.leftOfCapacity', {
        availableSeatCount,
        count: gathering.capacity,
      });
}

export function formatWaitlistPosition(position: number): string {
  return t('status.waitlisted', {count: position, ordinal: true});
}
