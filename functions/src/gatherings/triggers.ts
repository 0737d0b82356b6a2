import {onDocumentUpdated} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {firestore} from '../adminApp';
import {findMembershipError} from '../membership';
import {commitRsvpEvent} from './commitRsvpEvent';
import {commitToGatherings, queryRsvps} from './rsvpQueries';

export const expireOffers = onSchedule('every 5 minutes', async () => {
  const expiredRsvps = await queryRsvps('offerExpiresAt', '<=', Date.now());
  await commitToGatherings(expiredRsvps, {type: 'reallocate'});
});

export const allocateSeatsOnGatheringUpdate = onDocumentUpdated(
  {document: 'gatherings/{gatheringId}', retry: true},
  ({params}) => commitRsvpEvent(params.gatheringId, {type: 'reallocate'}),
);

export const releaseSeatsOnSuspension = onDocumentUpdated(
  {document: 'members/{memberId}', retry: true},
  async ({data, params: {memberId}}) => {
    if (data?.before.get('status') === data?.after.get('status')) {
      return;
    }
    // A late or retried event must not remove a reinstated member, so the current status decides.
    // deleteAccount releases the seats of a deleted member itself.
    const member = await firestore.doc(`members/${memberId}`).get();
    if (findMembershipError(member) === 'accountSuspended') {
      const rsvps = await queryRsvps('memberId', '==', memberId);
      await commitToGatherings(rsvps, {type: 'remove', memberId});
    }
  },
);
