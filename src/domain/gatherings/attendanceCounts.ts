import type {
  AttendanceCounts,
  Attendee,
  AttendeeState,
} from '../../models/attendance';

export function calculateAttendanceCounts(
  gatheringId: string,
  attendees: Attendee[],
): AttendanceCounts {
  function filterByState(state: AttendeeState): Attendee[] {
    return attendees.filter(attendee => attendee.state === state);
  }

  return {
    id: gatheringId,
    goingCount: filterByState('going').length,
    offeredCount: filterByState('offered').length,
    checkedInCount: filterByState('checked_in').length,
    waitlistSequenceNumbers: filterByState('waitlisted').map(
      attendee => attendee.sequenceNumber,
    ),
  };
}

/** Returns the number of members who are going or have checked in. */
export function countConfirmedSeats(counts: AttendanceCounts): number {
  return counts.goingCount + counts.checkedInCount;
}

/** Returns the number of seats that a new reply could take, which is 0 while anyone waits. */
export function countAvailableSeats(
  counts: AttendanceCounts,
  capacity: number,
): number {
  if (counts.waitlistSequenceNumbers.length > 0) {
    return 0;
  }
  return Math.max(
    0,
    capacity - countConfirmedSeats(counts) - counts.offeredCount,
  );
}

/** Returns the 1-based position of `sequenceNumber` in the waitlist. */
export function getWaitlistPosition(
  counts: AttendanceCounts,
  sequenceNumber: number,
): number {
  const earlierNumbers = counts.waitlistSequenceNumbers.filter(
    otherNumber => otherNumber < sequenceNumber,
  );
  return earlierNumbers.length + 1;
}
