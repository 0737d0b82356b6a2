import {millisecondsInSecond} from 'date-fns/constants';
import type {CalendarEvent} from '../../models/calendarEvent';
import type {AgendaItem, Gathering} from '../../models/gathering';

export interface CalendarItem {
  /** The key in `calendarEventIds`. */
  id: string;
  title: string;
  event: CalendarEvent;
}

// date-fns' startOfSecond uses local time, so it shifts an instant in the hour that a clock change repeats.
function removeMilliseconds(instant: number): number {
  return instant - (instant % millisecondsInSecond);
}

/** Returns one item per agenda item, or one for `gathering` itself if it has no agenda. */
export function buildCalendarItems(
  gathering: Gathering,
  notes: string,
): CalendarItem[] {
  function buildItem(item: AgendaItem, eventTitle: string): CalendarItem {
    // Calendars drop milliseconds, and iOS refuses an event that ends before it starts.
    const startsAt = removeMilliseconds(item.startsAt);
    const endsAt = Math.max(startsAt, removeMilliseconds(item.endsAt));
    const location = gathering.venue;
    return {
      id: item.id,
      title: item.title,
      event: {title: eventTitle, startsAt, endsAt, location, notes},
    };
  }

  if (gathering.agenda.length === 0) {
    return [buildItem(gathering, gathering.title)];
  }
  return gathering.agenda.map(item =>
    buildItem(item, `${gathering.title}: ${item.title}`),
  );
}

/** Ignores `notes`, which the member may have added to. */
export function isEventCurrent(
  savedEvent: CalendarEvent,
  expectedEvent: CalendarEvent,
): boolean {
  return (
    savedEvent.title === expectedEvent.title &&
    savedEvent.startsAt === expectedEvent.startsAt &&
    savedEvent.endsAt === expectedEvent.endsAt &&
    savedEvent.location === expectedEvent.location
  );
}

export function encodeEventId(installationId: string, eventId: string): string {
  return `${installationId}:${eventId}`;
}

/** Returns null if `storedId` belongs to another installation, because event ids are per device. */
export function decodeEventId(
  installationId: string,
  storedId: string | undefined,
): string | null {
  const prefix = encodeEventId(installationId, '');
  return storedId?.startsWith(prefix) ? storedId.slice(prefix.length) : null;
}
