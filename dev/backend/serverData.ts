import {chunk} from 'es-toolkit/array';
import {FieldValue, type DocumentData} from 'firebase-admin/firestore';
import {buildLoginEmail} from '../../src/domain/username';
import type {Member} from '../../src/models/member';
import {
  getOwnerField,
  type RecordCollection,
  type RecordVersion,
} from '../../src/models/privateRecord';
import {TEST_PASSWORD} from '../seed/logins';
import {adminAuth, adminFirestore} from './emulatorAdmin';
import {EMULATOR_APP_CONFIG} from './emulatorSettings';

const WRITE_BATCH_SIZE = 500;

async function writeFieldsById(
  collection: string,
  entries: [string, DocumentData][],
): Promise<void> {
  for (const page of chunk(entries, WRITE_BATCH_SIZE)) {
    const batch = adminFirestore.batch();
    page.forEach(([id, fields]) =>
      batch.set(adminFirestore.collection(collection).doc(id), fields),
    );
    await batch.commit();
  }
}

/** Writes club content as staff would in the console: `id` becomes the document id only. */
export function writeServerDocuments<T extends {id: string}>(
  collection: string,
  documents: T[],
): Promise<void> {
  return writeFieldsById(
    collection,
    documents.map(({id, ...fields}) => [id, fields]),
  );
}

/** Writes private records as another phone of the member would. */
export function writeServerRecords<C extends RecordCollection>(
  memberId: string,
  collection: C,
  versions: RecordVersion<C>[],
): Promise<void> {
  const serverFields = {
    [getOwnerField(collection)]: memberId,
    syncedAt: FieldValue.serverTimestamp(),
  };
  return writeFieldsById(
    collection,
    versions.map(version => [version.id, {...version, ...serverFields}]),
  );
}

export async function readServerRecords(
  memberId: string,
  collection: RecordCollection,
): Promise<DocumentData[]> {
  const snapshot = await adminFirestore
    .collection(collection)
    .where(getOwnerField(collection), '==', memberId)
    .get();
  return snapshot.docs.map(document => document.data());
}

export async function createAuthUser(
  userId: string,
  username: string,
): Promise<void> {
  await adminAuth.createUser({
    uid: userId,
    email: buildLoginEmail(username, EMULATOR_APP_CONFIG.loginEmailDomain),
    password: TEST_PASSWORD,
  });
}

export async function updateServerMember(
  memberId: string,
  fields: Partial<Member>,
): Promise<void> {
  await adminFirestore.collection('members').doc(memberId).update(fields);
}
