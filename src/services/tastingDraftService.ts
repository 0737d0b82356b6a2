import {tastingDraftSchema, type TastingDraft} from '../models/tastingDraft';
import {createSerialQueue} from './serialQueue';
import type {MemberStorage} from './storage/MemberStorage';
import {parseStoredValue} from './storage/parseStoredValue';

const KEY_PREFIX = 'draft/tasting/';

// AsyncStorage does not order concurrent calls, and each keystroke starts a write.
const enqueueWrite = createSerialQueue();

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
export function writeTastingDraft(
  storage: MemberStorage,
  tastingId: string,
  draft: TastingDraft | null,
): Promise<void> {
  const key = `${KEY_PREFIX}${tastingId}` as const;
  return enqueueWrite(() =>
    draft ? storage.writeValue(key, draft) : storage.removeKeys([key]),
  );
}
