import {findAttendee} from '../../../src/domain/gatherings/rsvpTransitions';
import {
  acceptOfferContract,
  replyToGatheringContract,
} from '../../../src/models/callables/gatherings';
import type {RsvpState} from '../../../src/models/rsvp';
import {defineCallable} from '../defineCallable';
import {commitRsvpEventOrThrow} from './commitRsvpEvent';

async function commitReply(
  gatheringId: string,
  memberId: string,
  type: 'join' | 'leave' | 'acceptOffer',
): Promise<{state: RsvpState}> {
  const attendees = await commitRsvpEventOrThrow(gatheringId, {type, memberId});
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
