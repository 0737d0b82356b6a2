import {
  calculateUpdatedAt,
  isPermanentlyDeleted,
  shouldAcceptRemoteVersion,
} from '../../domain/recordVersions';
import {AppError} from '../../models/appError';
import {instantSchema} from '../../models/fields';
import {
  isTombstone,
  parseRecordVersion,
  type RecordChange,
  type RecordCollection,
  type RecordTypes,
  type RecordVersion,
} from '../../models/privateRecord';
import {createSerialQueue} from '../serialQueue';
import type {MemberStorage} from '../storage/MemberStorage';
import {loadRecordIndex} from './loadRecordIndex';
import type {RecordIndex} from './RecordIndex';
import {syncCursorSchema, type SyncCursor} from './RecordServer';
import {getRecordKey, type StoredRecord, type SyncState} from './storedRecord';

type WriteListener = (writtenRecords: StoredRecord[]) => void;

/**
 * One member's private records on this phone. Writes run one at a time, and become
 * visible to readers only after storage has accepted them.
 */
export class RecordRepository {
  private readonly storage: MemberStorage;
  private readonly index: RecordIndex;
  private readonly getNow: () => number;
  private readonly runExclusively = createSerialQueue();
  private readonly listeners = new Set<WriteListener>();

  private constructor(
    storage: MemberStorage,
    index: RecordIndex,
    getNow: () => number,
  ) {
    this.storage = storage;
    this.index = index;
    this.getNow = getNow;
  }

  static async open(
    storage: MemberStorage,
    getNow: () => number = () => Date.now(),
  ): Promise<RecordRepository> {
    return new RecordRepository(
      storage,
      await loadRecordIndex(storage),
      getNow,
    );
  }

  listRecords<C extends RecordCollection>(collection: C): RecordTypes[C][] {
    return Array.from(this.index.getActiveRecords(collection).values());
  }

  getRecord<C extends RecordCollection>(
    collection: C,
    id: string,
  ): RecordTypes[C] | undefined {
    return this.index.getActiveRecords(collection).get(id);
  }

  isRecordDeleted(collection: RecordCollection, id: string): boolean {
    return isTombstone(this.index.getStoredRecord(collection, id)?.version);
  }

  listUnsyncedRecords(): StoredRecord[] {
    return this.index.listUnsyncedRecords();
  }

  subscribe(listener: WriteListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Stores the changes of one action together. `buildChanges` runs after all earlier
   * writes, so it can check current records and throw to cancel the action.
   */
  commitChanges(buildChanges: () => RecordChange[]): Promise<void> {
    return this.runExclusively(() =>
      this.writeRecords(
        buildChanges().map(change => this.buildPendingRecord(change)),
      ),
    );
  }

  readCursor(collection: RecordCollection): Promise<SyncCursor | null> {
    return this.storage.readValue(`cursor/${collection}`, syncCursorSchema);
  }

  readLastSyncedAt(): Promise<number | null> {
    return this.storage.readValue('cursor/lastSyncedAt', instantSchema);
  }

  writeLastSyncedAt(syncedAt: number): Promise<void> {
    return this.runExclusively(() =>
      this.storage.writeValue('cursor/lastSyncedAt', syncedAt),
    );
  }

  /** Stores the `versions` that win their conflicts, in one transaction with `cursor`. */
  mergeRemoteVersions(
    collection: RecordCollection,
    versions: RecordVersion[],
    cursor: SyncCursor | null,
  ): Promise<void> {
    return this.runExclusively(() => {
      const records = versions
        .filter(version => this.shouldStoreRemoteVersion(collection, version))
        .map((version): StoredRecord => ({
          collection,
          version,
          syncState: 'synced',
        }));
      return this.writeRecords(
        records,
        cursor ? [[`cursor/${collection}`, cursor]] : [],
      );
    });
  }

  /** Records the result of an upload. A record that was edited during it stays pending. */
  setSyncState(
    uploadedRecords: StoredRecord[],
    syncState: SyncState,
  ): Promise<void> {
    return this.runExclusively(() => {
      const unchangedRecords = uploadedRecords.filter(
        ({collection, version}) =>
          this.index.getStoredRecord(collection, version.id)?.version ===
          version,
      );
      return this.writeRecords(
        unchangedRecords.map(record => ({...record, syncState})),
      );
    });
  }

  /** Removes from storage everything that the next sign-in can download again. */
  removeSyncedRecords(): Promise<void> {
    return this.runExclusively(async () => {
      // Cursors go first: a cursor without its records would hide them from later downloads.
      await this.storage.removeByPrefix('cursor/');
      await this.storage.removeKeys(this.index.listSyncedKeys());
    });
  }

  private buildPendingRecord(change: RecordChange): StoredRecord {
    const {collection} = change;
    const id = change.type === 'save' ? change.content.id : change.id;
    const previous = this.index.getStoredRecord(collection, id)?.version;
    if (change.type === 'save' && isPermanentlyDeleted(collection, previous)) {
      throw new AppError('recordDeleted', `${collection}/${id} is deleted`);
    }
    const updatedAt = calculateUpdatedAt(this.getNow(), previous);
    const fields =
      change.type === 'save' ? change.content : {id, deletedAt: updatedAt};
    return {
      collection,
      version: parseRecordVersion(collection, {...fields, updatedAt}),
      syncState: 'pending',
    };
  }

  private shouldStoreRemoteVersion(
    collection: RecordCollection,
    remote: RecordVersion,
  ): boolean {
    const local = this.index.getStoredRecord(collection, remote.id);
    return (
      !local || shouldAcceptRemoteVersion(collection, local.version, remote)
    );
  }

  private async writeRecords(
    records: StoredRecord[],
    otherEntries: [string, unknown][] = [],
  ): Promise<void> {
    const recordEntries = records.map((record): [string, unknown] => [
      getRecordKey(record),
      {syncState: record.syncState, version: record.version},
    ]);
    await this.storage.writeEntries([...recordEntries, ...otherEntries]);
    if (records.length > 0) {
      records.forEach(record => this.index.setStoredRecord(record));
      this.listeners.forEach(listener => listener(records));
    }
  }
}
