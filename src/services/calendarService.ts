import {
  decodeEventId,
  encodeEventId,
  isEventCurrent,
  type CalendarItem,
} from '../domain/gatherings/calendarItems';
import type {CalendarGateway} from '../gateways/CalendarGateway';
import {AppError} from '../models/appError';
import type {CalendarEvent, SavedCalendarEvent} from '../models/calendarEvent';
import {calendarEventIdsSchema, type CalendarEventIds} from '../models/rsvp';
import {logWarning} from './logger';
import type {MemberClient} from './memberClient';
import {createSerialQueue} from './serialQueue';
import type {StorageKey} from './storage/MemberStorage';

type SaveOutcome = 'added' | 'updated' | 'existing';
type CalendarClient = Pick<MemberClient, 'storage' | 'installationId'>;

export interface CalendarSaveResult {
  counts: Record<SaveOutcome, number>;
  failedTitles: string[];
  eventIds: CalendarEventIds;
}

// Two overlapping saves would both find an event missing and both create it.
const enqueueSave = createSerialQueue();

async function selectWritableCalendarId(
  calendar: CalendarGateway,
): Promise<string> {
  if (!(await calendar.requestAccess())) {
    throw new AppError('calendarAccessDenied', 'requestAccess returned false');
  }
  const calendars = await calendar.listCalendars();
  const writableCalendars = calendars.filter(({isWritable}) => isWritable);
  const selectedCalendar =
    writableCalendars.find(({isPrimary}) => isPrimary) ?? writableCalendars[0];
  if (!selectedCalendar) {
    throw new AppError(
      'noWritableCalendar',
      `isWritable is false for all ${calendars.length} calendars`,
    );
  }
  return selectedCalendar.id;
}

async function findSavedEvent(
  calendar: CalendarGateway,
  event: CalendarEvent,
  storedEventId: string | null,
): Promise<SavedCalendarEvent | null> {
  const candidates = await calendar.listEventsStartingAt(event.startsAt);
  const matchingEvent = candidates.find(({title}) => title === event.title);
  if (matchingEvent || storedEventId === null) {
    return matchingEvent ?? null;
  }
  const storedEvent = await calendar.findEvent(storedEventId);
  // Android reuses ids after its calendar storage is reset. The notes identify the app's events.
  return storedEvent?.notes.includes(event.notes) ? storedEvent : null;
}

async function saveEvent(
  calendar: CalendarGateway,
  calendarId: string,
  event: CalendarEvent,
  storedEventId: string | null,
): Promise<{eventId: string; outcome: SaveOutcome}> {
  const savedEvent = await findSavedEvent(calendar, event, storedEventId);
  if (!savedEvent) {
    const eventId = await calendar.createEvent(calendarId, event);
    return {eventId, outcome: 'added'};
  }
  const {id, notes} = savedEvent;
  if (isEventCurrent(savedEvent, event) || !notes.includes(event.notes)) {
    return {eventId: id, outcome: 'existing'};
  }
  await calendar.updateEvent({...event, id, notes});
  return {eventId: id, outcome: 'updated'};
}

async function saveItems(
  {storage, installationId}: CalendarClient,
  calendar: CalendarGateway,
  gatheringId: string,
  items: CalendarItem[],
): Promise<CalendarSaveResult> {
  const storageKey: StorageKey = `setting/calendarEventIds/${gatheringId}`;
  const calendarId = await selectWritableCalendarId(calendar);
  const eventIds =
    (await storage.readValue(storageKey, calendarEventIdsSchema)) ?? {};
  const counts = {added: 0, updated: 0, existing: 0};
  const failedTitles: string[] = [];
  // After an agenda edit, one item can match the event that is stored for another.
  const usedEventIds = new Set<string | null>();
  for (const item of items) {
    const storedEventId = decodeEventId(installationId, eventIds[item.id]);
    try {
      const {eventId, outcome} = await saveEvent(
        calendar,
        calendarId,
        item.event,
        usedEventIds.has(storedEventId) ? null : storedEventId,
      );
      usedEventIds.add(eventId);
      eventIds[item.id] = encodeEventId(installationId, eventId);
      counts[outcome] += 1;
    } catch (error) {
      logWarning(`Could not save calendar item "${item.id}"`, error);
      failedTitles.push(item.title);
    }
  }
  await storage.writeValue(storageKey, eventIds);
  return {counts, failedTitles, eventIds};
}

/** Adds or updates each of a gathering's `items` once. A failed item does not stop the others. */
export function saveCalendarItems(
  client: CalendarClient,
  calendar: CalendarGateway,
  gatheringId: string,
  items: CalendarItem[],
): Promise<CalendarSaveResult> {
  return enqueueSave(() => saveItems(client, calendar, gatheringId, items));
}
