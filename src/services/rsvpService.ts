import {doc, runTransaction} from 'firebase/firestore';
import {
  acceptOfferContract,
  replyToGatheringContract,
} from '../models/callables/gatherings';
import {
  buildRsvpId,
  type CalendarEventIds,
  type Reply,
  type RsvpState,
} from '../models/rsvp';
import type {MemberClient} from './memberClient';
import {waitForResponse} from './request';

export async function replyToGathering(
  client: MemberClient,
  gatheringId: string,
  reply: Reply,
): Promise<RsvpState> {
  const input = {gatheringId, reply};
  return (await client.callFunction(replyToGatheringContract, input)).state;
}

export async function acceptOffer(
  client: MemberClient,
  gatheringId: string,
): Promise<RsvpState> {
  return (await client.callFunction(acceptOfferContract, {gatheringId})).state;
}

/** Creates the RSVP, with no reply, if the member has none yet. */
export function uploadCalendarEventIds(
  {firestore, memberId}: Pick<MemberClient, 'firestore' | 'memberId'>,
  gatheringId: string,
  calendarEventIds: CalendarEventIds,
): Promise<void> {
  const reference = doc(firestore, 'rsvps', buildRsvpId(gatheringId, memberId));
  return waitForResponse(
    runTransaction(firestore, async transaction => {
      if ((await transaction.get(reference)).exists()) {
        transaction.update(reference, {calendarEventIds});
      } else {
        transaction.set(reference, {
          gatheringId,
          memberId,
          state: 'none',
          calendarEventIds,
        });
      }
    }),
  );
}
