import {
  buildBox,
  buildLedgerEntry,
  buildMember,
} from '../../../dev/testing/builders';
import {
  buildAttendees,
  buildGathering,
  buildGatheringDocuments,
} from '../../../dev/testing/gatheringBuilders';
import {buildPrefsWithout} from '../../../dev/testing/notificationBuilders';
import {buildSchedule} from './notificationSchedule';

function parseLocalTime(text) {
  return new Date(text).getTime();
}

function buildBoxSources(...boxFields) {
  const boxes = boxFields.map(fields =>
    buildBox({readyOn: '2027-03-01', ...fields}),
  );
  return {
    boxes,
    ledgerEntries: boxes.map(box => buildLedgerEntry({boxId: box.id})),
  };
}

function buildRsvpSources(state, gatheringFields = {}) {
  return buildGatheringDocuments(
    buildGathering({
      id: 'winter',
      startsAt: parseLocalTime('2027-01-15T19:30'),
      ...gatheringFields,
    }),
    buildAttendees(
      {member: state},
      {offerExpiresAt: parseLocalTime('2027-01-10T08:00')},
    ),
  );
}

function buildTestSchedule(sources, options = {isRedacted: false}) {
  const {notifyPrefs} = buildMember();
  return buildSchedule(
    {
      notifyPrefs,
      boxes: [],
      ledgerEntries: [],
      gatherings: [],
      rsvps: [],
      ...sources,
    },
    options,
  );
}

beforeAll(() => jest.useFakeTimers({now: parseLocalTime('2027-01-09T08:00')}));

describe('buildSchedule', () => {
  it('schedules a box for 10:00 on its ready date', () => {
    expect(buildTestSchedule(buildBoxSources({id: 'box'}))).toMatchObject([
      {
        triggerAt: parseLocalTime('2027-03-01T10:00'),
        title: 'A box has come ready',
        body: 'Partagás Serie D No. 4',
        target: {name: 'BoxDetail', params: {boxId: 'box'}},
      },
    ]);
  });

  it('combines the boxes of one date', () => {
    const sources = buildBoxSources(
      ...['A', 'B', 'C', 'D', 'E'].map(cigarName => ({cigarName})),
    );

    expect(buildTestSchedule(sources)).toMatchObject([
      {
        title: '5 boxes have come ready',
        body: 'A, B, C and 2 more',
        target: {name: 'AgeingCalendar'},
      },
    ]);
  });

  it('redacts cigar names', () => {
    expect(
      buildTestSchedule(buildBoxSources({}), {isRedacted: true}),
    ).toMatchObject([{body: 'Unlock Anilla for the details.'}]);
  });

  it('schedules the pass 24 hours before the start', () => {
    expect(buildTestSchedule(buildRsvpSources('going'))).toMatchObject([
      {
        triggerAt: parseLocalTime('2027-01-14T19:30'),
        body: 'The Winter Table · Fri 15 Jan, 19:30 · The Library Room',
        target: {name: 'Pass', params: {gatheringId: 'winter'}},
      },
    ]);
  });

  it('schedules an offer two hours before its deadline', () => {
    expect(buildTestSchedule(buildRsvpSources('offered'))).toMatchObject([
      {
        triggerAt: parseLocalTime('2027-01-10T06:00'),
        body: 'The Winter Table · Accept by Sun 08:00',
      },
    ]);
  });

  it.each([
    ['an empty box', {...buildBoxSources({}), ledgerEntries: []}],
    ['a box that is ready', buildBoxSources({readyOn: '2027-01-08'})],
    [
      'a box bought ready today',
      buildBoxSources({purchasedOn: '2027-01-09', readyOn: '2027-01-09'}),
    ],
    ['a waitlisted member', buildRsvpSources('waitlisted')],
    ['a cancelled gathering', buildRsvpSources('going', {status: 'cancelled'})],
    [
      'a pass that is open',
      buildRsvpSources('going', {startsAt: parseLocalTime('2027-01-09T19:30')}),
    ],
  ])('schedules nothing for %s', (_name, sources) => {
    expect(buildTestSchedule(sources)).toEqual([]);
  });

  it.each([
    ['ready', buildBoxSources({})],
    ['gatherings', buildRsvpSources('going')],
    ['waitlist', buildRsvpSources('offered')],
  ])('omits its reminder when the %s toggle is off', (category, sources) => {
    expect(
      buildTestSchedule({...sources, notifyPrefs: buildPrefsWithout(category)}),
    ).toEqual([]);
  });

  it('keeps the soonest 50', () => {
    const sources = buildBoxSources(
      ...Array.from({length: 60}, (_value, index) => ({
        readyOn: `${2087 - index}-01-01`,
      })),
    );

    const years = buildTestSchedule(sources).map(({triggerAt}) =>
      new Date(triggerAt).getFullYear(),
    );

    expect([years.length, years[0], years.at(-1)]).toEqual([50, 2028, 2077]);
  });
});
