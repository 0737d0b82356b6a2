import CalendarEvents, {
  type CalendarEventReadable,
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import type {
  CalendarEvent,
  SavedCalendarEvent,
} from '../../models/calendarEvent';
import type {CalendarGateway} from '../CalendarGateway';

// Both platforms list the events that overlap a range, and exclude the range's end.
const SEARCH_MARGIN_MS = 60_000;

function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}

// iOS reads and writes `notes`, and Android `description`.
function toNativeDetails(event: CalendarEvent): CalendarEventWritable {
  return {
    startDate: toIsoString(event.startsAt),
    endDate: toIsoString(event.endsAt),
    location: event.location,
    notes: event.notes,
    description: event.notes,
  };
}

function parseNativeEvent(event: CalendarEventReadable): SavedCalendarEvent {
  return {
    id: event.id,
    title: event.title,
    startsAt: Date.parse(event.startDate),
    endsAt: Date.parse(event.endDate || event.startDate),
    location: event.location ?? '',
    notes: event.notes ?? event.description ?? '',
  };
}

export const calendarGateway: CalendarGateway = {
  async requestAccess() {
    return (await CalendarEvents.requestPermissions()) === 'authorized';
  },

  async listCalendars() {
    const calendars = await CalendarEvents.findCalendars();
    return calendars.map(calendar => ({
      id: calendar.id,
      isWritable: calendar.allowsModifications,
      // Android omits the field for some accounts.
      isPrimary: Boolean(calendar.isPrimary),
    }));
  },

  async findEvent(eventId) {
    const event = await CalendarEvents.findEventById(eventId);
    return event ? parseNativeEvent(event) : null;
  },

  async listEventsStartingAt(startsAt) {
    const events = await CalendarEvents.fetchAllEvents(
      toIsoString(startsAt - SEARCH_MARGIN_MS),
      toIsoString(startsAt + SEARCH_MARGIN_MS),
    );
    return events
      .map(parseNativeEvent)
      .filter(event => event.startsAt === startsAt);
  },

  createEvent(calendarId, event) {
    return CalendarEvents.saveEvent(event.title, {
      ...toNativeDetails(event),
      calendarId,
    });
  },

  async updateEvent(event) {
    await CalendarEvents.saveEvent(event.title, {
      ...toNativeDetails(event),
      id: event.id,
    });
  },
};
