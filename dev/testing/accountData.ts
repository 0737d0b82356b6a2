import {sum} from 'es-toolkit/math';
import {deleteAccountContract} from '../../src/models/callables/account';
import type {MemberExport} from '../../src/models/memberExport';
import {callFunction} from '../../src/services/callableService';
import {fetchMemberExport} from '../../src/services/exportService';
import type {FirebaseClient} from '../../src/services/firebaseClient';
import {adminFirestore} from '../backend/emulatorAdmin';
import type {SyncClient} from './syncClient';

const DELETION_TIMEOUT_MS = 120_000;

export function exportAccount({
  firebase,
  records,
}: SyncClient): Promise<MemberExport> {
  return fetchMemberExport({
    records,
    callFunction: (contract, input, timeoutMs) =>
      callFunction(firebase, contract, input, timeoutMs),
  });
}

export async function requestDeletion(firebase: FirebaseClient): Promise<void> {
  await callFunction(
    firebase,
    deleteAccountContract,
    {confirmation: 'DELETE'},
    DELETION_TIMEOUT_MS,
  );
}

/** Searches every collection on the emulator, so it also finds one that the deletion omits. */
export async function countOwnedDocuments(memberId: string): Promise<number> {
  const collections = await adminFirestore.listCollections();
  const snapshots = await Promise.all(
    collections.flatMap(collection =>
      ['ownerId', 'memberId'].map(field =>
        collection.where(field, '==', memberId).count().get(),
      ),
    ),
  );
  return sum(snapshots.map(snapshot => snapshot.data().count));
}
