import {buildTasting} from '../../dev/testing/builders';
import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {createMemoryRecordServer} from '../../dev/testing/memoryRecordServer';
import {commitTastings} from '../../dev/testing/recordChanges';
import {MemberStorage} from '../services/storage/MemberStorage';
import {RecordRepository} from '../services/sync/RecordRepository';
import {createSyncStore} from './syncStore';

async function createTestContext() {
  const records = await RecordRepository.open(
    await MemberStorage.open(createMemoryDatabase()),
  );
  const server = createMemoryRecordServer();
  return {records, server, syncStore: createSyncStore(records, server, null)};
}

beforeEach(() => jest.useFakeTimers());

describe('createSyncStore', () => {
  it('uploads after a save', async () => {
    const {records, server} = await createTestContext();

    await commitTastings(records, [buildTasting({id: 'first'})]);
    await jest.advanceTimersByTimeAsync(0);

    expect(await server.downloadRecord('tastings', 'first')).toMatchObject({
      id: 'first',
    });
  });

  it('uploads a record once when runs are requested together', async () => {
    const {records, server, syncStore} = await createTestContext();
    const uploadSpy = jest.spyOn(server, 'uploadRecords');

    await commitTastings(records, [buildTasting()]);
    await Promise.all([
      syncStore.getState().requestSync(),
      syncStore.getState().requestSync(),
    ]);

    expect(uploadSpy).toHaveBeenCalledTimes(1);
  });

  it('retries after a failed run', async () => {
    const {server, syncStore} = await createTestContext();
    server.isReachable = false;
    await syncStore.getState().requestSync();

    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(2000);

    expect(syncStore.getState().lastResult).toBe('success');
  });

  it('uploads nothing after it is stopped', async () => {
    const {records, syncStore} = await createTestContext();
    syncStore.getState().stopSync();

    await commitTastings(records, [buildTasting()]);
    await syncStore.getState().requestSync();

    expect(records.listUnsyncedRecords()).toHaveLength(1);
  });
});
