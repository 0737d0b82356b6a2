import {createFakeCalendarGateway} from '../../dev/fakes/fakeCalendarGateway';
import {createMemoryDeviceStorage} from '../../dev/fakes/fakeState';
import {buildGathering} from '../../dev/testing/gatheringBuilders';
import {buildCalendarItems} from '../domain/gatherings/calendarItems';
import {saveCalendarItems} from './calendarService';
import {generateId} from './ids';
import {openMemberStorage} from './storage/databases';

jest.mock('./logger');

const HOUR_MS = 3_600_000;
const STARTS_AT = Date.parse('2027-01-10T19:30Z');
const gathering = buildGathering({id: 'winterTable', startsAt: STARTS_AT});
const movedGathering = buildGathering({
  id: 'winterTable',
  startsAt: STARTS_AT + 60_000,
});

function buildRepeatedItems(startTimes) {
  const agenda = startTimes.map((startsAt, index) => ({
    id: `item${index}`,
    title: 'Tasting',
    startsAt,
    endsAt: startsAt + HOUR_MS,
  }));
  return {...gathering, agenda};
}

async function createInstallation(
  calendar = createFakeCalendarGateway(createMemoryDeviceStorage()),
) {
  const client = {
    installationId: generateId(),
    storage: await openMemberStorage(generateId()),
  };
  return {
    client,
    calendar,
    listEvents: () => calendar.state.getState().events,
    saveGathering: (savedGathering = gathering) =>
      saveCalendarItems(
        client,
        calendar,
        savedGathering.id,
        buildCalendarItems(savedGathering, 'Added by Anilla'),
      ),
  };
}

describe('saveCalendarItems', () => {
  it('creates three events in the writable calendar for two overlapping calls', async () => {
    const {saveGathering, listEvents} = await createInstallation();

    await Promise.all([saveGathering(), saveGathering()]);

    expect(listEvents().map(event => event.calendarId)).toEqual([
      '7',
      '7',
      '7',
    ]);
  });

  it('rejects if no calendar is writable', async () => {
    const {calendar, saveGathering} = await createInstallation();
    calendar.state.setState({
      calendars: [{id: '1', isWritable: false, isPrimary: true}],
    });

    await expect(saveGathering()).rejects.toMatchObject({
      code: 'noWritableCalendar',
    });
  });

  it('adds the gathering itself if it has no agenda', async () => {
    const {saveGathering, listEvents} = await createInstallation();

    await saveGathering({...gathering, agenda: []});

    expect(listEvents()).toMatchObject([
      {title: 'The Winter Table', location: 'The Library Room'},
    ]);
  });

  it('adds nothing from a second phone that shares the calendar', async () => {
    const firstPhone = await createInstallation();
    const secondPhone = await createInstallation(firstPhone.calendar);
    await firstPhone.saveGathering();

    const {counts} = await secondPhone.saveGathering();

    expect(counts).toEqual({added: 0, updated: 0, existing: 3});
  });

  it('updates the events of moved items', async () => {
    const {saveGathering, listEvents} = await createInstallation();
    await saveGathering();

    await saveGathering(movedGathering);

    expect(listEvents().map(event => event.startsAt)).toEqual(
      movedGathering.agenda.map(item => item.startsAt),
    );
  });

  it('saves both items of one title after the first moves to the time of the second', async () => {
    const {saveGathering, listEvents} = await createInstallation();
    await saveGathering(buildRepeatedItems([0, HOUR_MS]));

    await saveGathering(buildRepeatedItems([HOUR_MS, 2 * HOUR_MS]));

    expect(listEvents().map(event => event.startsAt)).toEqual(
      expect.arrayContaining([HOUR_MS, 2 * HOUR_MS]),
    );
  });

  it('adds an event again after the member deleted it', async () => {
    const {calendar, saveGathering, listEvents} = await createInstallation();
    await saveGathering();
    calendar.state.setState({events: listEvents().slice(1)});

    const {counts} = await saveGathering();

    expect(counts).toEqual({added: 1, updated: 0, existing: 2});
  });

  it('does not overwrite an unrelated event that has a stored id', async () => {
    const {calendar, saveGathering, listEvents} = await createInstallation();
    await saveGathering();
    const unrelatedEvent = {...listEvents()[0], title: 'Dentist', notes: ''};
    calendar.state.setState({events: [unrelatedEvent]});

    await saveGathering();

    expect(listEvents()).toContainEqual(unrelatedEvent);
  });

  it('never looks up an event id of another installation', async () => {
    const {client, calendar, saveGathering} = await createInstallation();
    await saveGathering();
    client.installationId = generateId();
    jest.spyOn(calendar, 'findEvent');

    await saveGathering(movedGathering);

    expect(calendar.findEvent).not.toHaveBeenCalled();
  });

  it('names a failed item and saves the others', async () => {
    const {calendar, saveGathering} = await createInstallation();
    calendar.state.setState({rejectedTitles: ['The Winter Table: Dinner']});

    expect(await saveGathering()).toMatchObject({
      failedTitles: ['Dinner'],
      counts: {added: 2},
    });
  });
});
