import {isEqual} from 'es-toolkit/predicate';
import {hasConfirmedSeat} from '../../../src/domain/gatherings/pass';
import type {Attendee} from '../../../src/models/attendance';
import type {Rsvp} from '../../../src/models/rsvp';
import {generatePassToken} from './passTokens';

export type RsvpUpdate = Pick<Rsvp, keyof Attendee> & {passToken?: string};

/** Leaves `passToken` unchanged, so that checkInMember can identify the owner of a revoked pass. */
export function buildNotGoingUpdate(memberId: string): RsvpUpdate {
  return {
    memberId,
    state: 'not_going',
    sequenceNumber: null,
    offerExpiresAt: null,
    checkedInAt: null,
  };
}

/** Returns the fields to merge into the RSVP of each member whose entry differs between the lists. */
export function buildRsvpUpdates(
  previousAttendees: Attendee[],
  attendees: Attendee[],
): RsvpUpdate[] {
  const previousByMemberId = new Map(
    previousAttendees.map(attendee => [attendee.memberId, attendee]),
  );
  const memberIds = new Set(attendees.map(attendee => attendee.memberId));

  function buildUpdate(attendee: Attendee): RsvpUpdate {
    const previousState = previousByMemberId.get(attendee.memberId)?.state;
    const isNewlyConfirmed =
      hasConfirmedSeat(attendee.state) &&
      !hasConfirmedSeat(previousState ?? 'none');
    return isNewlyConfirmed
      ? {...attendee, passToken: generatePassToken()}
      : attendee;
  }

  const changedAttendees = attendees.filter(
    attendee => !isEqual(attendee, previousByMemberId.get(attendee.memberId)),
  );
  const removedAttendees = previousAttendees.filter(
    attendee => !memberIds.has(attendee.memberId),
  );
  return [
    ...changedAttendees.map(buildUpdate),
    ...removedAttendees.map(({memberId}) => buildNotGoingUpdate(memberId)),
  ];
}
