import {
  contentDateSchema,
  contentInstantSchema,
  type CalendarDate,
} from '../../../src/models/fields';

export function toZonedCalendarDate(
  instant: number,
  timeZone: string,
): CalendarDate {
  // The Swedish locale formats a date as YYYY-MM-DD.
  return new Date(instant).toLocaleDateString('sv-SE', {timeZone});
}

/** `issuedOn` is the stored field: the letter's schema would read a timestamp in the server's zone, UTC. */
export function isIssuedToday(
  issuedOn: unknown,
  now: number,
  timeZone: string,
): boolean {
  const instant = contentInstantSchema.safeParse(issuedOn);
  const issueDate = instant.success
    ? toZonedCalendarDate(instant.data, timeZone)
    : contentDateSchema.safeParse(issuedOn).data;
  return issueDate === toZonedCalendarDate(now, timeZone);
}
