import {useStore} from 'zustand';
import type {RecordCollection, RecordTypes} from '../../models/privateRecord';
import {buildRecordKey, type SyncState} from '../../services/sync/storedRecord';
import {useMemberSession} from '../session/useSession';

/** Returns the member's records, unsorted. The array changes only when `collection` does. */
export function useRecords<C extends RecordCollection>(
  collection: C,
): RecordTypes[C][] {
  return useStore(
    useMemberSession().recordStore,
    state => state.lists[collection],
  );
}

export function useRecord<C extends RecordCollection>(
  collection: C,
  id: string | null | undefined,
): RecordTypes[C] | undefined {
  const {records, recordStore} = useMemberSession();
  return useStore(recordStore, () =>
    id ? records.getRecord(collection, id) : undefined,
  );
}

export function useRecordSyncState(
  collection: RecordCollection,
  id: string,
): SyncState {
  return useStore(
    useMemberSession().recordStore,
    state =>
      state.unsyncedStates.get(buildRecordKey(collection, id)) ?? 'synced',
  );
}
