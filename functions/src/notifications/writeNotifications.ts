import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import {
  EVENT_CATEGORIES,
  type NotificationEvent,
} from '../../../src/models/notification';
import {firestore} from '../adminApp';

const MEMBER_PAGE_SIZE = 500;

export interface NotificationRequest {
  /** Must be the same when a trigger is retried. The document id is `{eventId}_{memberId}`. */
  eventId: string;
  event: NotificationEvent;
  /** After this instant the app skips the document, and Firestore's TTL policy deletes it. */
  expiresAt: number;
}

function isRecipient(
  member: DocumentSnapshot,
  event: NotificationEvent,
): boolean {
  return (
    member.get('status') === 'active' &&
    member.get(`notifyPrefs.${EVENT_CATEGORIES[event.type]}`) !== false
  );
}

function getReference(eventId: string, memberId: string): DocumentReference {
  return firestore.doc(`notifications/${eventId}_${memberId}`);
}

/** An account deletion can finish between the read of `recipients` and the write of their documents. */
async function deleteOrphanedNotifications(
  recipients: DocumentSnapshot[],
  eventId: string,
): Promise<void> {
  const members = await firestore.getAll(
    ...recipients.map(member => member.ref),
    {fieldMask: ['status']},
  );
  await Promise.all(
    members
      .filter(member => member.get('status') !== 'active')
      .map(member => getReference(eventId, member.id).delete()),
  );
}

/** An existing document is left unchanged, because a new `createdAt` would deliver it again. */
async function createMissingNotifications(
  members: DocumentSnapshot[],
  {eventId, event, expiresAt}: NotificationRequest,
): Promise<void> {
  const recipients = members.filter(member => isRecipient(member, event));
  if (recipients.length === 0) {
    return;
  }
  const snapshots = await firestore.getAll(
    ...recipients.map(member => getReference(eventId, member.id)),
  );
  const batch = firestore.batch();
  recipients
    .filter((_member, index) => !snapshots[index]?.exists)
    .forEach(member =>
      batch.create(getReference(eventId, member.id), {
        memberId: member.id,
        event,
        createdAt: FieldValue.serverTimestamp(),
        expiresAt: Timestamp.fromMillis(expiresAt),
      }),
    );
  await batch.commit();
  await deleteOrphanedNotifications(recipients, eventId);
}

export async function notifyMember(
  memberId: string,
  request: NotificationRequest,
): Promise<void> {
  const member = await firestore.doc(`members/${memberId}`).get();
  await createMissingNotifications([member], request);
}

export async function notifyAllMembers(
  request: NotificationRequest,
): Promise<void> {
  const pageQuery = firestore
    .collection('members')
    .select('status', 'notifyPrefs')
    .limit(MEMBER_PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await createMissingNotifications(page.docs, request);
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}
