import {chunk} from 'es-toolkit/array';
import type {Firestore} from 'firebase-admin/firestore';
import {
  registerCigarSource,
  type RegisterCigar,
} from '../../src/models/registerCigar';

const WRITE_BATCH_SIZE = 500;

/** Deletes nothing. Unless `shouldOverwrite` is true, it also keeps edits made in the console. */
export async function importRegister(
  firestore: Firestore,
  cigars: RegisterCigar[],
  shouldOverwrite: boolean,
): Promise<{addedCount: number; existingCount: number}> {
  const collection = firestore.collection(registerCigarSource.collection);
  const {docs} = await collection.select().get();
  const existingIds = new Set(docs.map(document => document.id));
  const newCigars = cigars.filter(cigar => !existingIds.has(cigar.id));
  const writtenCigars = shouldOverwrite ? cigars : newCigars;
  for (const page of chunk(writtenCigars, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    page.forEach(({id, ...fields}) => batch.set(collection.doc(id), fields));
    await batch.commit();
  }
  return {
    addedCount: newCigars.length,
    existingCount: cigars.length - newCigars.length,
  };
}
