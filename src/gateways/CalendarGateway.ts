import type {CalendarEvent, SavedCalendarEvent} from '../models/calendarEvent';

export interface DeviceCalendar {
  id: string;
  isWritable: boolean;
  isPrimary: boolean;
}

export interface CalendarGateway {
  /** Prompts on first use. Resolves to whether the app may read and write events. */
  requestAccess(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** `eventId` must come from this phone. Resolves to null if the event was deleted. */
  findEvent(eventId: string): Promise<SavedCalendarEvent | null>;
  listEventsStartingAt(startsAt: number): Promise<SavedCalendarEvent[]>;
  /** Resolves to the id of the new event. */
  createEvent(calendarId: string, event: CalendarEvent): Promise<string>;
  updateEvent(event: SavedCalendarEvent): Promise<void>;
}
