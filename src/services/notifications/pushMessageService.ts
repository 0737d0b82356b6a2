import {
  collection,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type * as z from 'zod';
import {timestampSchema} from '../../models/fields';
import {pushMessageSchema, type PushMessage} from '../../models/notification';
import {logWarning} from '../logger';
import {parseDocuments} from '../parseDocuments';
import {waitForResponse} from '../request';

const MESSAGE_SOURCE = {collection: 'notifications', schema: pushMessageSchema};
// After a long time offline, only the newest messages are delivered.
const MAX_MESSAGES_PER_FETCH = 20;

/** The `createdAt` of the newest message that an installation has fetched. */
export type MessageCursor = z.infer<typeof timestampSchema>;

export const INITIAL_CURSOR: MessageCursor = {seconds: 0, nanoseconds: 0};

function buildNewestFirstQuery(firestore: Firestore, memberId: string): Query {
  return query(
    collection(firestore, MESSAGE_SOURCE.collection),
    where('memberId', '==', memberId),
    orderBy('createdAt', 'desc'),
  );
}

/** Returns the messages after `cursor`, oldest first, and the cursor that follows them. */
export async function fetchMessagesAfter(
  firestore: Firestore,
  memberId: string,
  cursor: MessageCursor,
): Promise<{messages: PushMessage[]; nextCursor: MessageCursor}> {
  const {docs} = await waitForResponse(
    getDocsFromServer(
      query(
        buildNewestFirstQuery(firestore, memberId),
        where(
          'createdAt',
          '>',
          new Timestamp(cursor.seconds, cursor.nanoseconds),
        ),
        limit(MAX_MESSAGES_PER_FETCH),
      ),
    ),
  );
  return {
    messages: parseDocuments(
      MESSAGE_SOURCE,
      docs.map(document => ({...document.data(), id: document.id})),
    ).reverse(),
    nextCursor: timestampSchema.parse(docs[0]?.get('createdAt') ?? cursor),
  };
}

/** Calls `onChange` on connecting, on reconnecting and for each new message. */
export function watchNewestMessage(
  firestore: Firestore,
  memberId: string,
  onChange: () => void,
): () => void {
  return onSnapshot(
    query(buildNewestFirstQuery(firestore, memberId), limit(1)),
    {includeMetadataChanges: true},
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onChange();
      }
    },
    error => {
      // A suspension denies the listener just before the session ends.
      if (error.code !== 'permission-denied') {
        logWarning('Listener on notifications failed', error);
      }
    },
  );
}
