import {
  buildAttendees,
  buildGathering,
} from '../../../dev/testing/gatheringBuilders';
import {applyRsvpEvent} from './rsvpTransitions';

const HOUR_MS = 3_600_000;
const STARTS_AT = Date.parse('2027-01-10T19:00Z');
const NOW = Date.parse('2027-01-01T12:00Z');

function applyEvents(
  states,
  events,
  {now = NOW, offerExpiresAt = NOW + HOUR_MS, ...gatheringFields} = {},
) {
  const gathering = buildGathering({
    startsAt: STARTS_AT,
    capacity: 1,
    ...gatheringFields,
  });
  const {attendees, errorCode} = events.reduce(
    (transition, [type, memberId]) =>
      applyRsvpEvent(transition.attendees, {type, memberId}, gathering, now),
    {attendees: buildAttendees(states, {offerExpiresAt, checkedInAt: NOW})},
  );
  const labels = attendees.map(({memberId, state}) => `${memberId} ${state}`);
  return {attendees, errorCode, labels};
}

describe('replies', () => {
  it('grants a free seat', () => {
    expect(applyEvents({}, [['join', 'a']]).labels).toEqual(['a going']);
  });

  it.each(['going', 'offered', 'checked_in'])(
    'counts state %s as a held seat',
    state => {
      const {labels} = applyEvents({a: state}, [['join', 'b']]);

      expect(labels).toContain('b waitlisted');
    },
  );

  it.each(['a', 'b', 'c', 'd'])(
    'ignores a repeated reply of member %s',
    memberId => {
      const states = {
        a: 'checked_in',
        b: 'going',
        c: 'offered',
        d: 'waitlisted',
        e: 'waitlisted',
      };

      const {attendees} = applyEvents(states, [['join', memberId]], {
        capacity: 3,
      });

      expect(attendees).toEqual(applyEvents(states, []).attendees);
    },
  );

  it('puts a member who rejoins at the end of the waitlist', () => {
    const {labels} = applyEvents(
      {a: 'going', b: 'waitlisted', c: 'waitlisted'},
      [
        ['leave', 'b'],
        ['join', 'b'],
      ],
    );

    expect(labels).toEqual(['a going', 'c waitlisted', 'b waitlisted']);
  });

  it('keeps a new reply behind the waitlist when a seat is free after the start', () => {
    const {labels} = applyEvents({a: 'waitlisted'}, [['join', 'b']], {
      now: STARTS_AT,
    });

    expect(labels).toEqual(['a waitlisted', 'b waitlisted']);
  });

  it.each([
    ['gatheringCancelled', {status: 'cancelled'}],
    ['gatheringEnded', {endsAt: STARTS_AT + HOUR_MS, now: STARTS_AT + HOUR_MS}],
  ])('refuses a reply with %s', (errorCode, options) => {
    expect(applyEvents({}, [['join', 'a']], options)).toMatchObject({
      errorCode,
      labels: [],
    });
  });

  it('refuses "not going" after check-in', () => {
    const {errorCode} = applyEvents({a: 'checked_in'}, [['leave', 'a']]);

    expect(errorCode).toBe('alreadyCheckedIn');
  });
});

describe('offers', () => {
  const fullStates = {a: 'going', b: 'waitlisted', c: 'waitlisted'};
  const offeredStates = {b: 'offered', c: 'waitlisted'};

  it.each(['leave', 'remove', 'erase'])(
    'offers a seat freed by "%s" to the first in the waitlist',
    type => {
      expect(applyEvents(fullStates, [[type, 'a']]).labels).toEqual([
        'b offered',
        'c waitlisted',
      ]);
    },
  );

  it.each([
    ['2027-01-01T12:00Z', '2027-01-02T12:00Z'],
    ['2027-01-10T17:00Z', '2027-01-10T19:00Z'],
  ])('gives an offer made at %s the deadline %s', (time, expectedDeadline) => {
    const {attendees} = applyEvents(fullStates, [['leave', 'a']], {
      now: Date.parse(time),
    });

    expect(attendees[0].offerExpiresAt).toBe(Date.parse(expectedDeadline));
  });

  it('makes no further offer when the sweep runs after the start', () => {
    const {labels} = applyEvents(offeredStates, [['reallocate']], {
      offerExpiresAt: STARTS_AT,
      now: Date.parse('2027-01-10T19:15Z'),
    });

    expect(labels).toEqual(['c waitlisted']);
  });

  it('accepts an offer 1 ms before its deadline', () => {
    const {labels} = applyEvents(offeredStates, [['acceptOffer', 'b']], {
      offerExpiresAt: NOW + 1,
    });

    expect(labels).toEqual(['b going', 'c waitlisted']);
  });

  it('refuses an acceptance at the deadline and passes the offer on', () => {
    const result = applyEvents(offeredStates, [['acceptOffer', 'b']], {
      offerExpiresAt: NOW,
    });

    expect(result).toMatchObject({
      errorCode: 'offerUnavailable',
      labels: ['c offered'],
    });
  });

  it('refuses an acceptance from the waitlist', () => {
    const {errorCode} = applyEvents(offeredStates, [['acceptOffer', 'c']]);

    expect(errorCode).toBe('offerUnavailable');
  });

  it('shortens an offer when startsAt moves before its deadline', () => {
    const {attendees} = applyEvents(offeredStates, [['reallocate']], {
      startsAt: NOW + 5,
    });

    expect(attendees[0].offerExpiresAt).toBe(NOW + 5);
  });

  it('makes no offer for a cancelled gathering', () => {
    const {labels} = applyEvents(fullStates, [['remove', 'a']], {
      status: 'cancelled',
    });

    expect(labels).toEqual(['b waitlisted', 'c waitlisted']);
  });
});

describe('capacity changes', () => {
  const states = {
    a: 'going',
    b: 'going',
    c: 'waitlisted',
    d: 'waitlisted',
    e: 'waitlisted',
  };

  it('offers added seats to the waitlist before it takes a new reply', () => {
    const {labels} = applyEvents(states, [['join', 'f']], {capacity: 4});

    expect(labels.slice(2)).toEqual([
      'c offered',
      'd offered',
      'e waitlisted',
      'f waitlisted',
    ]);
  });

  it('removes no attendee when capacity is lowered', () => {
    const {labels} = applyEvents(states, [['reallocate']], {capacity: 1});

    expect(labels.slice(0, 2)).toEqual(['a going', 'b going']);
  });
});

describe('check-in', () => {
  it.each([
    ['checkInNotOpen', 'going', STARTS_AT - 24 * HOUR_MS - 1],
    [null, 'going', STARTS_AT - 24 * HOUR_MS],
    ['notGoing', 'waitlisted', STARTS_AT],
    ['alreadyCheckedIn', 'checked_in', STARTS_AT],
  ])('gives errorCode %s for state %s at %i', (errorCode, state, now) => {
    expect(applyEvents({a: state}, [['checkIn', 'a']], {now}).errorCode).toBe(
      errorCode,
    );
  });

  it.each([
    ['remove', ['a checked_in']],
    ['erase', []],
  ])('after the end, "%s" leaves %j', (type, expectedLabels) => {
    const {labels} = applyEvents({a: 'checked_in'}, [[type, 'a']], {
      now: STARTS_AT + 24 * HOUR_MS,
    });

    expect(labels).toEqual(expectedLabels);
  });
});
