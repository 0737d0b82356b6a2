import type {Query} from 'firebase-admin/firestore';
import {
  EXPORT_COLLECTIONS,
  type ExportCollection,
} from '../../../src/models/memberExport';
import {
  getOwnerField,
  recordCollectionSchema,
} from '../../../src/models/privateRecord';
import {firestore} from '../adminApp';

type OwnedCollection = Exclude<ExportCollection, 'members'>;

/** Export and deletion share this list, so neither can omit a collection that the other covers. */
export const OWNED_COLLECTIONS: OwnedCollection[] = EXPORT_COLLECTIONS.filter(
  collection => collection !== 'members',
);

export function buildOwnerQuery(
  collection: OwnedCollection,
  memberId: string,
): Query {
  const recordCollection = recordCollectionSchema.safeParse(collection).data;
  const ownerField = recordCollection
    ? getOwnerField(recordCollection)
    : 'memberId';
  return firestore.collection(collection).where(ownerField, '==', memberId);
}
