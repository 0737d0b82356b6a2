import {findAttendee} from '../../../src/domain/gatherings/rsvpTransitions';
import {AppError} from '../../../src/models/appError';
import {
  acceptOfferContract,
  replyToGatheringContract,
} from '../../../src/models/callables/gatherings';
import {buildRsvpId, type RsvpState} from '../../../src/models/rsvp';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {findMembershipError} from '../membership';
import {commitRsvpEvent, commitRsvpEventOrThrow} from './commitRsvpEvent';

/**
 * A suspension or deletion writes the status and then queries the RSVPs, so it can miss a
 * concurrent reply. The reply reads the status after its commit, and undoes itself.
 */
async function revertReplyIfInactive(
  gatheringId: string,
  memberId: string,
): Promise<void> {
  const member = await firestore.doc(`members/${memberId}`).get();
  const errorCode = findMembershipError(member);
  if (!errorCode) {
    return;
  }
  await commitRsvpEvent(gatheringId, {type: 'erase', memberId});
  if (errorCode !== 'accountSuspended') {
    await firestore.doc(`rsvps/${buildRsvpId(gatheringId, memberId)}`).delete();
  }
  throw new AppError(errorCode, `members/${memberId} is not active`);
}

async function commitReply(
  gatheringId: string,
  memberId: string,
  type: 'join' | 'leave' | 'acceptOffer',
): Promise<{state: RsvpState}> {
  const attendees = await commitRsvpEventOrThrow(gatheringId, {type, memberId});
  await revertReplyIfInactive(gatheringId, memberId);
  return {state: findAttendee(attendees, memberId)?.state ?? 'not_going'};
}

export const replyToGathering = defineCallable(
  replyToGatheringContract,
  ({gatheringId, reply}, caller) =>
    commitReply(gatheringId, caller.id, reply === 'going' ? 'join' : 'leave'),
);

export const acceptOffer = defineCallable(
  acceptOfferContract,
  ({gatheringId}, caller) => commitReply(gatheringId, caller.id, 'acceptOffer'),
);
