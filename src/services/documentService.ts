import {
  collection,
  documentId,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {DocumentSource} from '../models/documentSource';
import {logWarning} from './logger';
import {parseDocuments} from './parseDocuments';
import {waitForResponse} from './request';

function buildQuery<T>(firestore: Firestore, source: DocumentSource<T>): Query {
  const reference = collection(firestore, source.collection);
  if (!source.filter) {
    return reference;
  }
  const {field, value} = source.filter;
  const fieldPath = field === 'id' ? documentId() : field;
  return query(reference, where(fieldPath, '==', value));
}

function parseSnapshot<T>(
  source: DocumentSource<T>,
  snapshot: QuerySnapshot,
): T[] {
  return parseDocuments(
    source,
    snapshot.docs.map(document => ({...document.data(), id: document.id})),
  );
}

export async function fetchDocuments<T>(
  firestore: Firestore,
  source: DocumentSource<T>,
): Promise<T[]> {
  const snapshot = await waitForResponse(
    getDocsFromServer(buildQuery(firestore, source)),
  );
  return parseSnapshot(source, snapshot);
}

export function watchDocuments<T>(
  firestore: Firestore,
  source: DocumentSource<T>,
  onChange: (documents: T[]) => void,
): () => void {
  return onSnapshot(
    buildQuery(firestore, source),
    {includeMetadataChanges: true},
    snapshot => {
      // An offline snapshot is empty and would overwrite the stored cache.
      if (!snapshot.metadata.fromCache) {
        onChange(parseSnapshot(source, snapshot));
      }
    },
    error => logWarning(`Listener on ${source.collection} failed`, error),
  );
}
