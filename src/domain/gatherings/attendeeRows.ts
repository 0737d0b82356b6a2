import type {AttendeeState} from '../../models/attendance';
import type {NamedAttendee} from '../../models/callables/checkIn';
import {matchesSearch, normalizeSearchText} from '../search';
import {hasConfirmedSeat} from './pass';

const SECTION_STATES: AttendeeState[] = [
  'going',
  'checked_in',
  'offered',
  'waitlisted',
];

// Rows display a seat as "Seat No. 4", so a query can start with either word.
const SEAT_PREFIX = /^(seat )?(no )?(?=\d)/;

export type AttendeeListRow =
  | {type: 'heading'; key: AttendeeState; attendeeCount: number}
  | {type: 'attendee'; key: string; attendee: NamedAttendee; position: number};

/** Confirmed seats are in name order. Offers and the waitlist are in reply order. */
function compareAttendees(first: NamedAttendee, second: NamedAttendee): number {
  return hasConfirmedSeat(first.state)
    ? first.displayName.localeCompare(second.displayName)
    : first.sequenceNumber - second.sequenceNumber;
}

/** Groups the attendees whose name or seat matches `query`. `position` ignores the query. */
export function buildAttendeeRows(
  attendees: NamedAttendee[],
  query: string,
): AttendeeListRow[] {
  const normalizedQuery = normalizeSearchText(query).replace(SEAT_PREFIX, '');
  return SECTION_STATES.flatMap((state): AttendeeListRow[] => {
    const rows = attendees
      .filter(attendee => attendee.state === state)
      .sort(compareAttendees)
      .map((attendee, index) => ({
        type: 'attendee' as const,
        key: attendee.memberId,
        attendee,
        position: index + 1,
      }))
      .filter(({attendee: {displayName, seatNumber}}) =>
        matchesSearch(
          normalizeSearchText(`${displayName} ${seatNumber ?? ''}`),
          normalizedQuery,
        ),
      );
    return rows.length === 0
      ? []
      : [{type: 'heading', key: state, attendeeCount: rows.length}, ...rows];
  });
}
