import {commitToGatherings, queryRsvps} from './rsvpQueries';

/**
 * Passes on the member's seats and erases `memberId` from every attendee list, past ones too.
 * It finds the lists through the member's RSVPs, so call it before deleting those.
 */
export async function releaseMemberSeats(memberId: string): Promise<void> {
  const rsvps = await queryRsvps('memberId', '==', memberId);
  await commitToGatherings(rsvps, {type: 'erase', memberId});
}
