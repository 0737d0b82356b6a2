import type {Gathering} from '../../models/gathering';

export type ClosureReason = 'gatheringCancelled' | 'gatheringEnded';

export function hasGatheringEnded(gathering: Gathering, now: number): boolean {
  return now >= gathering.endsAt;
}

/** Returns why `gathering` takes no replies or check-ins, or null if it does. */
export function findClosureReason(
  gathering: Gathering,
  now: number,
): ClosureReason | null {
  if (gathering.status === 'cancelled') {
    return 'gatheringCancelled';
  }
  return hasGatheringEnded(gathering, now) ? 'gatheringEnded' : null;
}

export function isGatheringOpen(gathering: Gathering, now: number): boolean {
  return findClosureReason(gathering, now) === null;
}
