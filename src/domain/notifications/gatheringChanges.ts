import type {Gathering} from '../../models/gathering';
import type {GatheringEventType} from '../../models/notification';
import {hasGatheringEnded} from '../gatherings/schedule';
import {normalizeSearchText} from '../search';

/** Filling in an empty venue, or correcting its case or punctuation, is not a move. */
function hasMoved(previous: Gathering, current: Gathering): boolean {
  const isVenueReplaced =
    previous.venue !== '' &&
    current.venue !== '' &&
    normalizeSearchText(previous.venue) !== normalizeSearchText(current.venue);
  return isVenueReplaced || previous.startsAt !== current.startsAt;
}

/** A past gathering with a new start is a new one. With only a later end, it is running late. */
function isReused(
  previous: Gathering,
  current: Gathering,
  now: number,
): boolean {
  return (
    hasGatheringEnded(previous, now) && previous.startsAt !== current.startsAt
  );
}

/** `previous` is the last valid version of the gathering, or null if it has had none. */
export function classifyGatheringChange(
  previous: Gathering | null,
  current: Gathering,
  now: number,
): GatheringEventType | null {
  const isCancelled = current.status === 'cancelled';
  if (hasGatheringEnded(current, now)) {
    return null;
  }
  if (!previous || isReused(previous, current, now)) {
    return isCancelled ? null : 'gatheringCreated';
  }
  if (previous.status !== current.status) {
    return isCancelled ? 'gatheringCancelled' : 'gatheringReinstated';
  }
  return !isCancelled && hasMoved(previous, current) ? 'gatheringMoved' : null;
}
