import {RECORD_COLLECTIONS} from '../../models/privateRecord';
import {logWarning} from '../logger';
import type {MemberStorage} from '../storage/MemberStorage';
import {RecordIndex} from './RecordIndex';
import {buildRecordKey, parseStoredRecord} from './storedRecord';

export async function loadRecordIndex(
  storage: MemberStorage,
): Promise<RecordIndex> {
  const index = new RecordIndex();
  for (const collection of RECORD_COLLECTIONS) {
    for (const [key, json] of await storage.readEntries(
      buildRecordKey(collection, ''),
    )) {
      try {
        index.setStoredRecord(parseStoredRecord(collection, json ?? ''));
      } catch (error) {
        logWarning(`Skipped corrupt stored value "${key}"`, error);
        // Without a cursor, the next sync downloads the server's copy again.
        await storage.removeKeys([`cursor/${collection}`]);
      }
    }
  }
  return index;
}
