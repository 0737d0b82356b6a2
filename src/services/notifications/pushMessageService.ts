import {
  collection,
  getDocsFromServer,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {pushMessageSchema, type PushMessage} from '../../models/notification';
import {logWarning} from '../logger';
import {parseDocuments} from '../parseDocuments';
import {waitForResponse} from '../request';

const MESSAGE_SOURCE = {collection: 'notifications', schema: pushMessageSchema};

function buildNewestFirstQuery(firestore: Firestore, memberId: string): Query {
  return query(
    collection(firestore, MESSAGE_SOURCE.collection),
    where('memberId', '==', memberId),
    orderBy('createdAt', 'desc'),
  );
}

/** Returns all of the member's messages, oldest first. The TTL policy keeps them few. */
export async function fetchAllMessages(
  firestore: Firestore,
  memberId: string,
): Promise<PushMessage[]> {
  const {docs} = await waitForResponse(
    getDocsFromServer(buildNewestFirstQuery(firestore, memberId)),
  );
  return parseDocuments(
    MESSAGE_SOURCE,
    docs.map(document => ({...document.data(), id: document.id})),
  ).reverse();
}

/** Calls `onChange` on connecting, on reconnecting and for each new message. */
export function watchMessageChanges(
  firestore: Firestore,
  memberId: string,
  onChange: () => void,
): () => void {
  return onSnapshot(
    buildNewestFirstQuery(firestore, memberId),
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
