import {millisecondsInDay} from 'date-fns/constants';
import type {Attendee} from '../../models/attendance';
import type {Gathering} from '../../models/gathering';

const OFFER_DURATION_MS = millisecondsInDay;

function listWaitlisted(attendees: Attendee[]): Attendee[] {
  return attendees.filter(({state}) => state === 'waitlisted');
}

/** Every attendee who is not waitlisted holds a seat. */
function countFreeSeats(attendees: Attendee[], capacity: number): number {
  const heldSeatCount = attendees.length - listWaitlisted(attendees).length;
  return Math.max(0, capacity - heldSeatCount);
}

/** Gives `memberId` a seat if one is free and the waitlist is empty; otherwise waitlists them. */
export function appendAttendee(
  attendees: Attendee[],
  memberId: string,
  capacity: number,
): Attendee[] {
  const isSeatAvailable =
    countFreeSeats(attendees, capacity) > 0 &&
    listWaitlisted(attendees).length === 0;
  return [
    ...attendees,
    {
      memberId,
      state: isSeatAvailable ? 'going' : 'waitlisted',
      sequenceNumber: (attendees.at(-1)?.sequenceNumber ?? 0) + 1,
      offerExpiresAt: null,
      checkedInAt: null,
    },
  ];
}

export function isOfferExpired(
  {offerExpiresAt}: Pick<Attendee, 'offerExpiresAt'>,
  now: number,
): boolean {
  return offerExpiresAt !== null && offerExpiresAt <= now;
}

/** Staff can move `startsAt` to before the deadline of an open offer. */
function clampOfferDeadline(attendee: Attendee, startsAt: number): Attendee {
  return attendee.offerExpiresAt !== null && attendee.offerExpiresAt > startsAt
    ? {...attendee, offerExpiresAt: startsAt}
    : attendee;
}

function offerFreeSeats(
  attendees: Attendee[],
  {capacity, startsAt, status}: Gathering,
  now: number,
): Attendee[] {
  if (status === 'cancelled' || now >= startsAt) {
    return attendees;
  }
  const recipients = new Set(
    listWaitlisted(attendees).slice(0, countFreeSeats(attendees, capacity)),
  );
  const offerExpiresAt = Math.min(now + OFFER_DURATION_MS, startsAt);
  return attendees.map(attendee =>
    recipients.has(attendee)
      ? {...attendee, state: 'offered', offerExpiresAt}
      : attendee,
  );
}

/** Removes the attendees whose offers have expired, then offers each free seat in waitlist order. */
export function allocateSeats(
  attendees: Attendee[],
  gathering: Gathering,
  now: number,
): Attendee[] {
  const remainingAttendees = attendees
    .map(attendee => clampOfferDeadline(attendee, gathering.startsAt))
    .filter(attendee => !isOfferExpired(attendee, now));
  return offerFreeSeats(remainingAttendees, gathering, now);
}
