import * as z from 'zod';
import type {DocumentSource} from '../models/documentSource';
import {logBackgroundFailure} from './connectivity';
import {createSerialQueue} from './serialQueue';
import type {MemberStorage, StorageKey} from './storage/MemberStorage';
import {parseStoredValue} from './storage/parseStoredValue';

// Android cannot read a value over 2 MB, so each document has its own key.
// The list's own key holds the document ids, and marks the list as cached.

// Of two overlapping writes, the earlier could remove keys that the later has just stored.
const runExclusively = createSerialQueue();

export interface IdentifiedDocument {
  id: string;
}

export function buildCacheKey<T>({
  collection,
  filter,
}: DocumentSource<T>): StorageKey {
  return filter
    ? `cache/${collection}?${filter.field}=${filter.value}`
    : `cache/${collection}`;
}

/** Returns null if `source` has never been cached. */
export async function readCachedDocuments<T>(
  storage: MemberStorage,
  source: DocumentSource<T>,
): Promise<T[] | null> {
  const listKey = buildCacheKey(source);
  const ids = await storage.readValue(listKey, z.array(z.string()));
  if (ids === null) {
    return null;
  }
  const jsonByKey = new Map(await storage.readEntries(`${listKey}/`));
  return ids.flatMap(id => {
    const key = `${listKey}/${id}`;
    const document = parseStoredValue(
      key,
      jsonByKey.get(key) ?? null,
      source.schema,
    );
    return document === null ? [] : [document];
  });
}

async function replaceList(
  storage: MemberStorage,
  listKey: StorageKey,
  documents: IdentifiedDocument[],
): Promise<void> {
  const documentsByKey = new Map(
    documents.map(document => [`${listKey}/${document.id}`, document]),
  );
  const previousKeys = await storage.listKeys(`${listKey}/`);
  await storage.writeEntries([
    ...documentsByKey,
    [listKey, documents.map(document => document.id)],
  ]);
  await storage.removeKeys(
    previousKeys.filter(key => !documentsByKey.has(key)),
  );
}

/** Never rejects: the documents can be shown whether or not they are cached. */
export async function writeCachedDocuments<T extends IdentifiedDocument>(
  storage: MemberStorage,
  source: DocumentSource<T>,
  documents: T[],
): Promise<void> {
  if (source.isMemoryOnly) {
    return;
  }
  const listKey = buildCacheKey(source);
  await runExclusively(() => replaceList(storage, listKey, documents)).catch(
    error => logBackgroundFailure(`Writing "${listKey}"`, error),
  );
}
