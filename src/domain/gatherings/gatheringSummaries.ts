import type {AttendanceCounts} from '../../models/attendance';
import type {Gathering} from '../../models/gathering';
import type {Rsvp, RsvpState} from '../../models/rsvp';
import {
  calculateAttendanceCounts,
  countAvailableSeats,
  getWaitlistPosition,
} from './attendanceCounts';
import {findClosureReason, type ClosureReason} from './schedule';
import {isOfferExpired} from './seatAllocation';

/** A gathering as one member sees it at one time. */
export interface GatheringSummary {
  gathering: Gathering;
  rsvp: Rsvp | null;
  counts: AttendanceCounts;
  /** An expired offer is `not_going`, even before the server has recorded that. */
  state: RsvpState;
  closureReason: ClosureReason | null;
  availableSeatCount: number;
  /** The member's position, or the one that a "going" reply would get. */
  waitlistPosition: number;
  /** Null unless the member has an offer that they can accept. */
  offerExpiresAt: number | null;
}

function summarizeGathering(
  gathering: Gathering,
  rsvp: Rsvp | null,
  counts: AttendanceCounts,
  now: number,
): GatheringSummary {
  const state =
    rsvp && isOfferExpired(rsvp, now) ? 'not_going' : (rsvp?.state ?? 'none');
  const closureReason = findClosureReason(gathering, now);
  return {
    gathering,
    rsvp,
    counts,
    state,
    closureReason,
    availableSeatCount: countAvailableSeats(counts, gathering.capacity),
    waitlistPosition: getWaitlistPosition(
      counts,
      rsvp?.sequenceNumber ?? Infinity,
    ),
    offerExpiresAt:
      rsvp && state === 'offered' && !closureReason
        ? rsvp.offerExpiresAt
        : null,
  };
}

/** Returns one summary per gathering, earliest first. */
export function summarizeGatherings(
  gatherings: Gathering[],
  rsvps: Rsvp[],
  attendanceCounts: AttendanceCounts[],
  now: number,
): GatheringSummary[] {
  const rsvpsByGatheringId = new Map(
    rsvps.map(rsvp => [rsvp.gatheringId, rsvp]),
  );
  const countsByGatheringId = new Map(
    attendanceCounts.map(counts => [counts.id, counts]),
  );
  return [...gatherings]
    .sort((first, second) => first.startsAt - second.startsAt)
    .map(gathering =>
      summarizeGathering(
        gathering,
        rsvpsByGatheringId.get(gathering.id) ?? null,
        countsByGatheringId.get(gathering.id) ??
          calculateAttendanceCounts(gathering.id, []),
        now,
      ),
    );
}

export function hasOpenOffer(summary: GatheringSummary): boolean {
  return summary.offerExpiresAt !== null;
}
