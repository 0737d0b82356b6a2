import {onDocumentWritten} from 'firebase-functions/firestore';
import * as z from 'zod';
import {classifyGatheringChange} from '../../../src/domain/notifications/gatheringChanges';
import {gatheringSchema} from '../../../src/models/gathering';
import {gatheringEventTypeSchema} from '../../../src/models/notification';
import {firestore} from '../adminApp';
import {parseSnapshot} from '../parseSnapshot';
import {notifyAllMembers} from './writeNotifications';

// Staff save one field at a time, so the version before an edit is often invalid: a later
// startsAt is saved before its endsAt. The announcement holds the last valid version instead.
const announcementSchema = z.object({
  gathering: gatheringSchema,
  type: gatheringEventTypeSchema,
  /** The trigger event that sends the notifications. Its retries have the same id. */
  triggerId: z.string(),
});

type Announcement = z.infer<typeof announcementSchema>;

/** Reads the current gathering, because triggers can run concurrently and out of order. */
function updateAnnouncement(
  gatheringId: string,
  triggerId: string,
): Promise<Announcement | null> {
  const reference = firestore.doc(`gatheringAnnouncements/${gatheringId}`);
  return firestore.runTransaction(async transaction => {
    const [announcementSnapshot, gatheringSnapshot] = await transaction.getAll(
      reference,
      firestore.doc(`gatherings/${gatheringId}`),
    );
    if (!gatheringSnapshot?.exists) {
      transaction.delete(reference);
      return null;
    }
    const gathering = parseSnapshot(gatheringSchema, gatheringSnapshot);
    if (!gathering) {
      return null;
    }
    const previous = parseSnapshot(announcementSchema, announcementSnapshot);
    const type = classifyGatheringChange(
      previous?.gathering ?? null,
      gathering,
      Date.now(),
    );
    const lastChange = type ? {type, triggerId} : previous;
    if (!lastChange) {
      return null;
    }
    const announcement = {...lastChange, gathering};
    transaction.set(reference, announcement);
    return announcement;
  });
}

export const notifyGatheringChange = onDocumentWritten(
  {document: 'gatherings/{gatheringId}', retry: true},
  async ({id: triggerId, params: {gatheringId}}) => {
    const announcement = await updateAnnouncement(gatheringId, triggerId);
    if (announcement?.triggerId !== triggerId) {
      return;
    }
    const {title, startsAt, endsAt, venue} = announcement.gathering;
    await notifyAllMembers({
      eventId: `gathering_${triggerId}`,
      event: {type: announcement.type, gatheringId, title, startsAt, venue},
      expiresAt: endsAt,
    });
  },
);
