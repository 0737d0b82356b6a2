import type {Attendee} from '../../models/attendance';
import type {Gathering} from '../../models/gathering';
import {isPassOpen} from './pass';
import {
  findClosureReason,
  hasGatheringEnded,
  type ClosureReason,
} from './schedule';
import {allocateSeats, appendAttendee} from './seatAllocation';

interface MemberEvent {
  /**
   * `join` and `leave` are the member's replies. `remove` is a removal by staff or a
   * suspension, and keeps past attendance. `erase` is an account deletion, and does not.
   */
  type:
    | 'join'
    | 'leave'
    | 'acceptOffer'
    | 'checkIn'
    | 'undoCheckIn'
    | 'remove'
    | 'erase';
  memberId: string;
}

/** `reallocate` follows an edit of the gathering or the passing of an offer's deadline. */
export type RsvpEvent = MemberEvent | {type: 'reallocate'};

export type RsvpErrorCode =
  | ClosureReason
  | 'gatheringNotFound'
  | 'offerUnavailable'
  | 'checkInNotOpen'
  | 'alreadyCheckedIn'
  | 'notGoing';

export interface RsvpTransition {
  /** Can differ from the input even with an `errorCode`, because offers expire first. */
  attendees: Attendee[];
  errorCode: RsvpErrorCode | null;
}

function findScheduleError(
  {type}: MemberEvent,
  gathering: Gathering,
  now: number,
): RsvpErrorCode | null {
  if (type === 'erase') {
    return null;
  }
  if (type === 'remove') {
    return hasGatheringEnded(gathering, now) ? 'gatheringEnded' : null;
  }
  const isTooEarly = type === 'checkIn' && !isPassOpen(gathering, now);
  return (
    findClosureReason(gathering, now) ?? (isTooEarly ? 'checkInNotOpen' : null)
  );
}

function findStateError(
  {type, memberId}: MemberEvent,
  attendees: Attendee[],
): RsvpErrorCode | null {
  const state = findAttendee(attendees, memberId)?.state;
  if (state === 'checked_in' && (type === 'leave' || type === 'checkIn')) {
    return 'alreadyCheckedIn';
  }
  if (type === 'checkIn' && state !== 'going') {
    return 'notGoing';
  }
  if (type === 'acceptOffer' && (!state || state === 'waitlisted')) {
    return 'offerUnavailable';
  }
  return null;
}

function applyMemberEvent(
  attendees: Attendee[],
  {type, memberId}: MemberEvent,
  capacity: number,
  now: number,
): Attendee[] {
  function updateAttendee(
    requiredState: Attendee['state'],
    fields: Partial<Attendee>,
  ): Attendee[] {
    return attendees.map(attendee =>
      attendee.memberId === memberId && attendee.state === requiredState
        ? {...attendee, ...fields}
        : attendee,
    );
  }

  switch (type) {
    case 'join':
      return findAttendee(attendees, memberId)
        ? attendees
        : appendAttendee(attendees, memberId, capacity);
    case 'acceptOffer':
      return updateAttendee('offered', {state: 'going', offerExpiresAt: null});
    case 'checkIn':
      return updateAttendee('going', {state: 'checked_in', checkedInAt: now});
    case 'undoCheckIn':
      return updateAttendee('checked_in', {state: 'going', checkedInAt: null});
    case 'leave':
    case 'remove':
    case 'erase':
      return omitAttendee(attendees, memberId);
  }
}

function omitAttendee(attendees: Attendee[], memberId: string): Attendee[] {
  return attendees.filter(attendee => attendee.memberId !== memberId);
}

export function findAttendee(
  attendees: Attendee[],
  memberId: string,
): Attendee | undefined {
  return attendees.find(attendee => attendee.memberId === memberId);
}

/** Every RSVP transition. `gathering` is null if its document is deleted or invalid. */
export function applyRsvpEvent(
  attendees: Attendee[],
  event: RsvpEvent,
  gathering: Gathering | null,
  now: number,
): RsvpTransition {
  if (!gathering) {
    return event.type === 'remove' || event.type === 'erase'
      ? {attendees: omitAttendee(attendees, event.memberId), errorCode: null}
      : {attendees, errorCode: 'gatheringNotFound'};
  }
  const currentAttendees = allocateSeats(attendees, gathering, now);
  if (event.type === 'reallocate') {
    return {attendees: currentAttendees, errorCode: null};
  }
  const errorCode =
    findScheduleError(event, gathering, now) ??
    findStateError(event, currentAttendees);
  if (errorCode) {
    return {attendees: currentAttendees, errorCode};
  }
  const nextAttendees = applyMemberEvent(
    currentAttendees,
    event,
    gathering.capacity,
    now,
  );
  return {attendees: allocateSeats(nextAttendees, gathering, now), errorCode};
}
