import {
  isTombstone,
  type RecordCollection,
  type RecordTypes,
} from '../../models/privateRecord';
import {buildRecordKey, getRecordKey, type StoredRecord} from './storedRecord';

type RecordMaps = {[C in RecordCollection]: Map<string, RecordTypes[C]>};

/** The in-memory copy of a member's stored records. */
export class RecordIndex {
  private readonly storedRecords = new Map<string, StoredRecord>();
  private readonly unsyncedRecords = new Map<string, StoredRecord>();
  private readonly activeRecords: RecordMaps = {
    tastings: new Map(),
    boxes: new Map(),
    ledger: new Map(),
    readings: new Map(),
    marks: new Map(),
    progress: new Map(),
  };

  setStoredRecord<C extends RecordCollection>(record: StoredRecord<C>): void {
    const {collection, version, syncState} = record;
    const key = getRecordKey(record);
    this.storedRecords.set(key, record);
    if (syncState === 'synced') {
      this.unsyncedRecords.delete(key);
    } else {
      this.unsyncedRecords.set(key, record);
    }
    if (isTombstone(version)) {
      this.activeRecords[collection].delete(version.id);
    } else {
      this.activeRecords[collection].set(version.id, version);
    }
  }

  getStoredRecord(
    collection: RecordCollection,
    id: string,
  ): StoredRecord | undefined {
    return this.storedRecords.get(buildRecordKey(collection, id));
  }

  getActiveRecords<C extends RecordCollection>(
    collection: C,
  ): ReadonlyMap<string, RecordTypes[C]> {
    return this.activeRecords[collection];
  }

  listUnsyncedRecords(): StoredRecord[] {
    return Array.from(this.unsyncedRecords.values());
  }

  listSyncedKeys(): string[] {
    return Array.from(this.storedRecords.keys()).filter(
      key => !this.unsyncedRecords.has(key),
    );
  }
}
