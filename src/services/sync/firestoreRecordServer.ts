import {
  collection as getCollection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {AppError} from '../../models/appError';
import {
  getOwnerField,
  parseRecordVersion,
  type RecordCollection,
  type RecordVersion,
} from '../../models/privateRecord';
import {logWarning} from '../logger';
import {waitForResponse} from '../request';
import {
  syncCursorSchema,
  type RecordServer,
  type SyncCursor,
} from './RecordServer';

// A page and its cursor must fit in one storage transaction of 500 keys.
const DOWNLOAD_PAGE_SIZE = 400;
const TRANSFER_TIMEOUT_MS = 60_000;

function parseSnapshots(
  collection: RecordCollection,
  snapshots: DocumentSnapshot[],
): RecordVersion[] {
  return snapshots.flatMap(snapshot => {
    // Firestore overlays an unacknowledged upload on the server's document.
    if (snapshot.metadata.hasPendingWrites) {
      throw new AppError(
        'connectionNeeded',
        `${snapshot.ref.path} has an unacknowledged write`,
      );
    }
    try {
      return [parseRecordVersion(collection, snapshot.data())];
    } catch (error) {
      logWarning(`Skipped invalid document ${snapshot.ref.path}`, error);
      return [];
    }
  });
}

export function createFirestoreRecordServer(
  firestore: Firestore,
  memberId: string,
): RecordServer {
  function buildPageQuery(
    collection: RecordCollection,
    cursor: SyncCursor | null,
  ): Query {
    const firstPage = query(
      getCollection(firestore, collection),
      where(getOwnerField(collection), '==', memberId),
      orderBy('syncedAt'),
      orderBy(documentId()),
      limit(DOWNLOAD_PAGE_SIZE),
    );
    if (!cursor) {
      return firstPage;
    }
    const {seconds, nanoseconds} = cursor.syncedAt;
    return query(
      firstPage,
      startAfter(new Timestamp(seconds, nanoseconds), cursor.id),
    );
  }

  return {
    async downloadPage(collection, cursor) {
      const {docs} = await waitForResponse(
        getDocsFromServer(buildPageQuery(collection, cursor)),
        TRANSFER_TIMEOUT_MS,
      );
      const lastSnapshot = docs.at(-1);
      return {
        versions: parseSnapshots(collection, docs),
        cursor: lastSnapshot
          ? syncCursorSchema.parse({
              syncedAt: lastSnapshot.get('syncedAt'),
              id: lastSnapshot.id,
            })
          : null,
        hasMore: docs.length === DOWNLOAD_PAGE_SIZE,
      };
    },

    async downloadRecord(collection, id) {
      const snapshot = await waitForResponse(
        getDocFromServer(doc(firestore, collection, id)),
      );
      return snapshot.exists()
        ? parseSnapshots(collection, [snapshot])[0]
        : undefined;
    },

    async uploadRecords(records) {
      const batch = writeBatch(firestore);
      for (const {collection, version} of records) {
        batch.set(doc(firestore, collection, version.id), {
          ...version,
          [getOwnerField(collection)]: memberId,
          syncedAt: serverTimestamp(),
        });
      }
      // The rules use this document to make the member's uploads commit in syncedAt order.
      batch.set(doc(firestore, 'lastUploads', memberId), {
        syncedAt: serverTimestamp(),
      });
      await waitForResponse(batch.commit(), TRANSFER_TIMEOUT_MS);
    },
  };
}
