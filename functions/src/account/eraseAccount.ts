import {chunk} from 'es-toolkit/array';
import {FirebaseAuthError} from 'firebase-admin/auth';
import type {DocumentSnapshot, Query} from 'firebase-admin/firestore';
import {auth, firestore} from '../adminApp';
import {releaseMemberSeats} from '../gatherings/releaseMemberSeats';
import {buildOwnerQuery, OWNED_COLLECTIONS} from './memberQueries';

const QUERY_PAGE_SIZE = 5000;
const DELETE_BATCH_SIZE = 500;

export const ERASURE_TIMEOUT_SECONDS = 540;

/** One `{requestedAt}` document per unfinished deletion, by member id. No client can read or write it. */
export const deletionRequests = firestore.collection('accountDeletions');

async function deleteDocuments(snapshots: DocumentSnapshot[]): Promise<void> {
  await Promise.all(
    chunk(snapshots, DELETE_BATCH_SIZE).map(page => {
      const batch = firestore.batch();
      page.forEach(snapshot => batch.delete(snapshot.ref));
      return batch.commit();
    }),
  );
}

async function deleteQueryResults(query: Query): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const {docs} = await query.select().limit(QUERY_PAGE_SIZE).get();
    await deleteDocuments(docs);
    hasMore = docs.length === QUERY_PAGE_SIZE;
  }
}

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}

/** Removes everything stored about `memberId`. Every step is idempotent. */
export async function eraseAccount(memberId: string): Promise<void> {
  await releaseMemberSeats(memberId);
  for (const collection of OWNED_COLLECTIONS) {
    await deleteQueryResults(buildOwnerQuery(collection, memberId));
  }
  await firestore.doc(`lastUploads/${memberId}`).delete();
  await firestore.doc(`members/${memberId}`).delete();
  await deleteAuthUser(memberId);
}
