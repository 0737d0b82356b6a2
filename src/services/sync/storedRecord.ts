import * as z from 'zod';
import {
  parseRecordVersion,
  type RecordCollection,
  type RecordVersion,
} from '../../models/privateRecord';

const syncStateSchema = z.enum(['synced', 'pending', 'rejected']);
const envelopeSchema = z.compile(
  z.object({
    syncState: syncStateSchema,
    version: z.unknown(),
  }),
);

/** `rejected` is a pending record that the server refused. It is retried on its own. */
export type SyncState = z.infer<typeof syncStateSchema>;

/** A record and its queue state. They share one stored value, so a crash cannot separate them. */
export interface StoredRecord<C extends RecordCollection = RecordCollection> {
  collection: C;
  version: RecordVersion<C>;
  syncState: SyncState;
}

export function buildRecordKey(
  collection: RecordCollection,
  id: string,
): string {
  return `record/${collection}/${id}`;
}

export function getRecordKey({collection, version}: StoredRecord): string {
  return buildRecordKey(collection, version.id);
}

/** Throws if `json` is not a valid stored record of `collection`. */
export function parseStoredRecord(
  collection: RecordCollection,
  json: string,
): StoredRecord {
  const {syncState, version} = envelopeSchema.parse(JSON.parse(json));
  return {
    collection,
    syncState,
    version: parseRecordVersion(collection, version),
  };
}
