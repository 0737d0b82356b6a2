import {onDocumentUpdated} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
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
    const wasActive = data?.before.get('status') === 'active';
    const status = data?.after.get('status');
    // deleteAccount sets "deleted" and calls releaseMemberSeats itself.
    if (wasActive && status !== 'active' && status !== 'deleted') {
      const rsvps = await queryRsvps('memberId', '==', memberId);
      await commitToGatherings(rsvps, {type: 'remove', memberId});
    }
  },
);
