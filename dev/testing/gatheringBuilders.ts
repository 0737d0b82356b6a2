import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {calculateAttendanceCounts} from '../../src/domain/gatherings/attendanceCounts';
import {hasConfirmedSeat} from '../../src/domain/gatherings/pass';
import type {
  AttendanceCounts,
  Attendee,
  AttendeeState,
} from '../../src/models/attendance';
import type {AgendaItem, Gathering} from '../../src/models/gathering';
import {buildRsvpId, type Rsvp} from '../../src/models/rsvp';
import {generateId} from '../../src/services/ids';
import {buildSeedPassToken} from '../seed/passTokens';

/** By default it starts in three hours, so its passes are open. */
export function buildGathering(overrides: Partial<Gathering> = {}): Gathering {
  const startsAt = overrides.startsAt ?? Date.now() + 3 * millisecondsInHour;
  return {
    id: generateId(),
    title: 'The Winter Table',
    startsAt,
    endsAt: startsAt + 3.5 * millisecondsInHour,
    venue: 'The Library Room',
    dressCode: 'Black tie',
    capacity: 24,
    agenda: buildAgenda(startsAt, {
      Reception: 45,
      Dinner: 75,
      'Lusitanias, with rum': 90,
    }),
    status: 'scheduled',
    ...overrides,
  };
}

/** Returns consecutive items from `startsAt`. */
export function buildAgenda(
  startsAt: number,
  minutesByTitle: Record<string, number>,
): AgendaItem[] {
  const items: AgendaItem[] = [];
  for (const [title, minutes] of Object.entries(minutesByTitle)) {
    const itemStartsAt = items.at(-1)?.endsAt ?? startsAt;
    items.push({
      id: `item${items.length + 1}`,
      title,
      startsAt: itemStartsAt,
      endsAt: itemStartsAt + minutes * millisecondsInMinute,
    });
  }
  return items;
}

/** Returns attendees in the order of the keys of `statesByMemberId`. */
export function buildAttendees(
  statesByMemberId: Record<string, AttendeeState>,
  {
    offerExpiresAt = Date.now() + 2 * millisecondsInHour,
    checkedInAt = Date.now(),
  } = {},
): Attendee[] {
  return Object.entries(statesByMemberId).map(([memberId, state], index) => ({
    memberId,
    state,
    sequenceNumber: index + 1,
    offerExpiresAt: state === 'offered' ? offerExpiresAt : null,
    checkedInAt: state === 'checked_in' ? checkedInAt : null,
  }));
}

/** Returns the documents that the app reads for `gathering`, by collection. */
export function buildGatheringDocuments(
  gathering: Gathering,
  attendees: Attendee[] = [],
): {
  gatherings: Gathering[];
  attendanceCounts: AttendanceCounts[];
  rsvps: Rsvp[];
} {
  return {
    gatherings: [gathering],
    attendanceCounts: [calculateAttendanceCounts(gathering.id, attendees)],
    rsvps: attendees.map(attendee => ({
      ...attendee,
      id: buildRsvpId(gathering.id, attendee.memberId),
      gatheringId: gathering.id,
      passToken: hasConfirmedSeat(attendee.state)
        ? buildSeedPassToken(gathering.id, attendee.memberId)
        : null,
      calendarEventIds: {},
    })),
  };
}
