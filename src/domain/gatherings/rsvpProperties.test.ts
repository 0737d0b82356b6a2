import fc from 'fast-check';
import {buildGathering} from '../../../dev/testing/gatheringBuilders';
import {applyRsvpEvent} from './rsvpTransitions';

const HOUR_MS = 3_600_000;
const STARTS_AT = 200 * HOUR_MS;

const capacityArbitrary = fc.integer({min: 0, max: 5});
const stepArbitrary = fc.record({
  event: fc.record({
    type: fc.constantFrom(
      'join',
      'join',
      'join',
      'leave',
      'acceptOffer',
      'remove',
      'checkIn',
      'undoCheckIn',
      'reallocate',
    ),
    memberId: fc.constantFrom(...'abcdefgh'),
  }),
  elapsedHours: fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 24),
  newCapacity: fc.oneof(
    {weight: 9, arbitrary: fc.constant(null)},
    {weight: 1, arbitrary: capacityArbitrary},
  ),
});

function listMemberIds(attendees, isWaitlisted) {
  return attendees
    .filter(({state}) => (state === 'waitlisted') === isWaitlisted)
    .map(({memberId}) => memberId);
}

function describeAttendees(attendees) {
  return {
    seatHolderIds: listMemberIds(attendees, false),
    waitlistIds: listMemberIds(attendees, true),
  };
}

/** Asserts that `predicate` holds after every step of 300 random histories. */
function assertForEveryStep(predicate) {
  const property = fc.property(
    capacityArbitrary,
    fc.array(stepArbitrary, {maxLength: 100, size: 'max'}),
    (initialCapacity, steps) => {
      let gathering = buildGathering({
        capacity: initialCapacity,
        startsAt: STARTS_AT,
        endsAt: STARTS_AT + 48 * HOUR_MS,
      });
      let attendees = [];
      let now = 0;
      return steps.every(({event, elapsedHours, newCapacity}) => {
        const before = describeAttendees(attendees);
        const capacity = newCapacity ?? gathering.capacity;
        gathering = {...gathering, capacity};
        now += elapsedHours * HOUR_MS;
        ({attendees} = applyRsvpEvent(attendees, event, gathering, now));
        return predicate({
          before,
          after: describeAttendees(attendees),
          capacity,
          now,
        });
      });
    },
  );
  fc.assert(property, {seed: 20270109, numRuns: 300});
}

function listGrantedIds({before, after}) {
  return after.seatHolderIds.filter(id => !before.seatHolderIds.includes(id));
}

describe('applyRsvpEvent over random histories', () => {
  it('never grants a seat past capacity', () => {
    assertForEveryStep(
      step =>
        listGrantedIds(step).length === 0 ||
        step.after.seatHolderIds.length <= step.capacity,
    );
  });

  it('never skips or reorders the waitlist', () => {
    assertForEveryStep(step => {
      const {waitlistIds} = step.before;
      const previousIndexes = [
        ...listGrantedIds(step),
        ...step.after.waitlistIds,
      ].map(id =>
        waitlistIds.includes(id) ? waitlistIds.indexOf(id) : Infinity,
      );
      return previousIndexes
        .slice(1)
        .every((value, index) => value > previousIndexes[index]);
    });
  });

  it('never leaves a seat free before the start while the waitlist is not empty', () => {
    assertForEveryStep(
      ({after, capacity, now}) =>
        now >= STARTS_AT ||
        after.waitlistIds.length === 0 ||
        after.seatHolderIds.length >= capacity,
    );
  });
});
