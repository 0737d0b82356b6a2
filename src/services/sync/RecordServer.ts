import * as z from 'zod';
import {idSchema, timestampSchema} from '../../models/fields';
import type {RecordCollection, RecordVersion} from '../../models/privateRecord';
import type {StoredRecord} from './storedRecord';

export const syncCursorSchema = z.object({
  syncedAt: timestampSchema,
  id: idSchema,
});

export type SyncCursor = z.infer<typeof syncCursorSchema>;

export interface DownloadedPage {
  versions: RecordVersion[];
  /** The position of the page's last document, or null if the page is empty. */
  cursor: SyncCursor | null;
  hasMore: boolean;
}

/** The server's copy of one member's private records. */
export interface RecordServer {
  downloadPage(
    collection: RecordCollection,
    cursor: SyncCursor | null,
  ): Promise<DownloadedPage>;
  downloadRecord(
    collection: RecordCollection,
    id: string,
  ): Promise<RecordVersion | undefined>;
  /** Atomic. Rejects with `permissionDenied` or `invalidInput` if the server refuses any record. */
  uploadRecords(records: StoredRecord[]): Promise<void>;
}
