import {
  buildAttendees,
  buildGathering,
  buildGatheringDocuments,
} from '../../../dev/testing/gatheringBuilders';
import {summarizeGatherings} from './gatheringSummaries';

const OFFER_EXPIRES_AT = 5000;

function summarizeForMember(states, gatheringFields = {}, now = 0) {
  const {gatherings, rsvps, attendanceCounts} = buildGatheringDocuments(
    buildGathering(gatheringFields),
    buildAttendees(states, {offerExpiresAt: OFFER_EXPIRES_AT}),
  );
  const ownRsvps = rsvps.filter(rsvp => rsvp.memberId === 'self');
  return summarizeGatherings(gatherings, ownRsvps, attendanceCounts, now)[0];
}

describe('summarizeGatherings', () => {
  it.each([
    [{a: 'going', b: 'offered', c: 'checked_in'}, 5, 2],
    [{a: 'going', b: 'going'}, 1, 0],
    [{a: 'waitlisted'}, 5, 0],
  ])(
    'gives %j at capacity %i an availableSeatCount of %i',
    (states, capacity, expectedCount) => {
      expect(summarizeForMember(states, {capacity}).availableSeatCount).toBe(
        expectedCount,
      );
    },
  );

  it('counts only earlier waitlisted members for waitlistPosition', () => {
    const states = {
      a: 'offered',
      b: 'waitlisted',
      self: 'waitlisted',
      c: 'waitlisted',
    };

    expect(summarizeForMember(states).waitlistPosition).toBe(2);
  });

  it('withdraws an expired offer before the server does', () => {
    expect(
      summarizeForMember({self: 'offered'}, {}, OFFER_EXPIRES_AT),
    ).toMatchObject({state: 'not_going', offerExpiresAt: null});
  });

  it('withdraws the offer of a cancelled gathering', () => {
    expect(
      summarizeForMember({self: 'offered'}, {status: 'cancelled'})
        .offerExpiresAt,
    ).toBeNull();
  });
});
