import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RecordCollection, RecordTypes} from '../models/privateRecord';
import type {RecordRepository} from '../services/sync/RecordRepository';
import {getRecordKey, type SyncState} from '../services/sync/storedRecord';

type RecordLists = {[C in RecordCollection]: RecordTypes[C][]};

export interface RecordState {
  lists: RecordLists;
  /** The state of each record that is not synced, by record key. */
  unsyncedStates: ReadonlyMap<string, SyncState>;
}

function readUnsyncedStates(
  repository: RecordRepository,
): Map<string, SyncState> {
  return new Map(
    repository
      .listUnsyncedRecords()
      .map(record => [getRecordKey(record), record.syncState]),
  );
}

function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/** Publishes immutable snapshots of `repository` for React. */
export function createRecordStore(
  repository: RecordRepository,
): StoreApi<RecordState> {
  const store = createStore<RecordState>(() => ({
    lists: {
      tastings: repository.listRecords('tastings'),
      boxes: repository.listRecords('boxes'),
      ledger: repository.listRecords('ledger'),
      readings: repository.listRecords('readings'),
      marks: repository.listRecords('marks'),
      progress: repository.listRecords('progress'),
    },
    unsyncedStates: readUnsyncedStates(repository),
  }));

  repository.subscribe(writtenRecords => {
    let {lists} = store.getState();
    for (const collection of new Set(
      writtenRecords.map(record => record.collection),
    )) {
      const records = repository.listRecords(collection);
      // An acknowledged upload changes no record, so the values derived from its list stay cached.
      if (!hasSameItems(records, lists[collection])) {
        lists = {...lists, [collection]: records};
      }
    }
    store.setState({lists, unsyncedStates: readUnsyncedStates(repository)});
  });

  return store;
}
