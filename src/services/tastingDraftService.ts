import {Mutex} from 'es-toolkit/promise';
import {tastingDraftSchema, type TastingDraft} from '../models/tastingDraft';
import type {MemberStorage} from './storage/MemberStorage';
import {parseStoredValue} from './storage/parseStoredValue';

const KEY_PREFIX = 'draft/tasting/';

// AsyncStorage does not order concurrent calls, and each keystroke starts a write.
const writeMutex = new Mutex();

export async function readTastingDrafts(
  storage: MemberStorage,
): Promise<TastingDraft[]> {
  const entries = await storage.readEntries(KEY_PREFIX);
  return entries
    .flatMap(
      ([key, json]) => parseStoredValue(key, json, tastingDraftSchema) ?? [],
    )
    .sort((first, second) => second.savedAt - first.savedAt);
}

/** A null `draft` removes the stored one. */
export async function writeTastingDraft(
  storage: MemberStorage,
  tastingId: string,
  draft: TastingDraft | null,
): Promise<void> {
  const key = `${KEY_PREFIX}${tastingId}` as const;
  await writeMutex.acquire();
  try {
    await (draft ? storage.writeValue(key, draft) : storage.removeKeys([key]));
  } finally {
    writeMutex.release();
  }
}
