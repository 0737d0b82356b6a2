import {onDocumentUpdated} from 'firebase-functions/firestore';
import {gatheringSchema} from '../../../src/models/gathering';
import {rsvpSchema} from '../../../src/models/rsvp';
import {firestore} from '../adminApp';
import {parseSnapshot} from '../parseSnapshot';
import {notifyMember} from './writeNotifications';

// The other fields of the gathering may be invalid during an edit, and the offer still stands.
const gatheringTitleSchema = gatheringSchema.shape.title.catch('');

/** An offer always updates an existing RSVP, because only a waitlisted member receives one. */
export const notifySeatOffer = onDocumentUpdated(
  {document: 'rsvps/{rsvpId}', retry: true},
  async ({id: triggerId, data}) => {
    const rsvp = parseSnapshot(rsvpSchema, data?.after);
    const wasOffered = data?.before.get('state') === 'offered';
    if (wasOffered || rsvp?.state !== 'offered' || !rsvp.offerExpiresAt) {
      return;
    }
    const {gatheringId, memberId, offerExpiresAt} = rsvp;
    const gathering = await firestore.doc(`gatherings/${gatheringId}`).get();
    const title = gatheringTitleSchema.parse(gathering.get('title'));
    await notifyMember(memberId, {
      eventId: `offer_${triggerId}`,
      event: {type: 'seatOffered', gatheringId, title, offerExpiresAt},
      expiresAt: offerExpiresAt,
    });
  },
);
