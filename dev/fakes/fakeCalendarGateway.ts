import type {StoreApi} from 'zustand/vanilla';
import type {
  CalendarGateway,
  DeviceCalendar,
} from '../../src/gateways/CalendarGateway';
import type {SavedCalendarEvent} from '../../src/models/calendarEvent';
import {generateId} from '../../src/services/ids';
import {createFakeState, type DeviceStorage} from './fakeState';

interface FakeCalendarState {
  isAccessGranted: boolean;
  calendars: DeviceCalendar[];
  events: (SavedCalendarEvent & {calendarId: string})[];
  /** Creating an event with one of these titles fails. */
  rejectedTitles: string[];
}

export interface FakeCalendarGateway extends CalendarGateway {
  state: StoreApi<FakeCalendarState>;
}

export function createFakeCalendarGateway(
  deviceStorage: DeviceStorage,
): FakeCalendarGateway {
  const state = createFakeState<FakeCalendarState>(deviceStorage, 'calendar', {
    isAccessGranted: true,
    calendars: [
      {id: '1', isWritable: false, isPrimary: false},
      {id: '7', isWritable: true, isPrimary: false},
    ],
    events: [],
    rejectedTitles: [],
  });
  return {
    state,
    requestAccess: async () => state.getState().isAccessGranted,
    listCalendars: async () => state.getState().calendars,
    findEvent: async eventId =>
      state.getState().events.find(event => event.id === eventId) ?? null,
    listEventsStartingAt: async startsAt =>
      state.getState().events.filter(event => event.startsAt === startsAt),

    async createEvent(calendarId, event) {
      const {events, rejectedTitles} = state.getState();
      if (rejectedTitles.includes(event.title)) {
        throw new Error(`rejectedTitles includes "${event.title}"`);
      }
      const id = generateId();
      state.setState({events: [...events, {...event, id, calendarId}]});
      return id;
    },

    async updateEvent(updatedEvent) {
      state.setState(({events}) => ({
        events: events.map(event =>
          event.id === updatedEvent.id ? {...event, ...updatedEvent} : event,
        ),
      }));
    },
  };
}
