import {buildTasting} from '../../dev/testing/builders';
import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {commitTastings} from '../../dev/testing/recordChanges';
import {MemberStorage} from '../services/storage/MemberStorage';
import {RecordRepository} from '../services/sync/RecordRepository';
import {createRecordStore} from './recordStore';

async function createStoreWithTasting() {
  const records = await RecordRepository.open(
    await MemberStorage.open(createMemoryDatabase()),
  );
  await commitTastings(records, [buildTasting({id: 'first', rating: 3})]);
  return {records, recordStore: createRecordStore(records)};
}

describe('createRecordStore', () => {
  it('publishes an edited record', async () => {
    const {records, recordStore} = await createStoreWithTasting();

    await commitTastings(records, [buildTasting({id: 'first', rating: 5})]);

    expect(recordStore.getState().lists.tastings).toMatchObject([{rating: 5}]);
  });

  it('keeps the same list when an upload is acknowledged', async () => {
    const {records, recordStore} = await createStoreWithTasting();
    const {tastings} = recordStore.getState().lists;

    await records.setSyncState(records.listUnsyncedRecords(), 'synced');

    expect(recordStore.getState().lists.tastings).toBe(tastings);
  });
});
