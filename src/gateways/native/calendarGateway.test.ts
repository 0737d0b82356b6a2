import CalendarEvents from 'react-native-calendar-events';
import {calendarGateway} from './calendarGateway';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  fetchAllEvents: jest.fn(),
  saveEvent: jest.fn(),
}));

const library = jest.mocked(CalendarEvents);
const nativeFields = {
  startDate: '2027-01-10T19:30:00.000Z',
  endDate: '2027-01-10T20:15:00.000Z',
  location: 'The Cellar',
};
const nativeEvent = {...nativeFields, id: '41', title: 'Dinner'};
const event = {
  id: '41',
  title: 'Dinner',
  startsAt: Date.UTC(2027, 0, 10, 19, 30),
  endsAt: Date.UTC(2027, 0, 10, 20, 15),
  location: 'The Cellar',
  notes: 'Note',
};

describe('calendarGateway', () => {
  it.each([
    ['authorized', true],
    ['denied', false],
    ['restricted', false],
  ])('maps the permission "%s" to %s', async (status, isGranted) => {
    library.requestPermissions.mockResolvedValue(status);

    expect(await calendarGateway.requestAccess()).toBe(isGranted);
  });

  it('maps an Android calendar without isPrimary', async () => {
    library.findCalendars.mockResolvedValue([
      {id: '7', allowsModifications: true},
    ]);

    expect(await calendarGateway.listCalendars()).toEqual([
      {id: '7', isWritable: true, isPrimary: false},
    ]);
  });

  it.each([
    ['iOS', {...nativeEvent, notes: 'Note'}, event],
    ['Android', {...nativeEvent, description: 'Note'}, event],
    ['deleted', null, null],
  ])('maps the %s event', async (_name, foundEvent, expectedEvent) => {
    library.findEventById.mockResolvedValue(foundEvent);

    expect(await calendarGateway.findEvent('41')).toEqual(expectedEvent);
  });

  it('omits an event that overlaps startsAt but starts earlier', async () => {
    library.fetchAllEvents.mockResolvedValue([
      {...nativeEvent, id: '40', startDate: '2027-01-10T19:00:00.000Z'},
      nativeEvent,
    ]);

    expect(
      await calendarGateway.listEventsStartingAt(event.startsAt),
    ).toMatchObject([{id: '41'}]);
  });

  it.each([
    [{calendarId: '7'}, () => calendarGateway.createEvent('7', event)],
    [{id: '41'}, () => calendarGateway.updateEvent(event)],
  ])('passes %j to saveEvent', async (expectedFields, saveEvent) => {
    await saveEvent();

    expect(library.saveEvent).toHaveBeenLastCalledWith('Dinner', {
      ...nativeFields,
      ...expectedFields,
      notes: 'Note',
      description: 'Note',
    });
  });
});
