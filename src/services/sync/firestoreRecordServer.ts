import {FirebaseError} from 'firebase/app';
import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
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
} from 'firebase/firestore/lite';
import {AppError} from '../../models/appError';
import {
  getOwnerField,
  parseRecordVersion,
  type RecordCollection,
  type RecordVersion,
} from '../../models/privateRecord';
import {assertOnline} from '../connectivity';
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

// Firestore Lite reports a failed connection as `unknown`, and HTTP 400 as `failed-precondition`.
const APP_ERROR_CODES: Record<string, string> = {
  unknown: 'connectionNeeded',
  'failed-precondition': 'invalidInput',
};

async function runTransfer<T>(sendRequest: () => Promise<T>): Promise<T> {
  assertOnline('runTransfer');
  try {
    return await waitForResponse(sendRequest(), TRANSFER_TIMEOUT_MS);
  } catch (error) {
    const code = error instanceof FirebaseError && APP_ERROR_CODES[error.code];
    throw code ? new AppError(code, String(error)) : error;
  }
}

function parseSnapshots(
  collection: RecordCollection,
  snapshots: DocumentSnapshot[],
): RecordVersion[] {
  return snapshots.flatMap(snapshot => {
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
      const {docs} = await runTransfer(() =>
        getDocs(buildPageQuery(collection, cursor)),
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
      const snapshot = await runTransfer(() =>
        getDoc(doc(firestore, collection, id)),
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
      await runTransfer(() => batch.commit());
    },
  };
}
