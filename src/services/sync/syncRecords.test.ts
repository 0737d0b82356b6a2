import {buildTasting} from '../../../dev/testing/builders';
import {openHumidor} from '../../../dev/testing/humidorRepositories';
import {createMemoryDatabase} from '../../../dev/testing/memoryDatabase';
import {createMemoryRecordServer} from '../../../dev/testing/memoryRecordServer';
import {commitTastings} from '../../../dev/testing/recordChanges';
import {AppError} from '../../models/appError';
import {MemberStorage} from '../storage/MemberStorage';
import {RecordRepository} from './RecordRepository';
import {syncRecords} from './syncRecords';

describe('syncRecords', () => {
  it('uploads 5,000 pending tastings after a restart', async () => {
    const server = createMemoryRecordServer(Infinity);
    const storage = await MemberStorage.open(createMemoryDatabase());
    await commitTastings(
      await RecordRepository.open(storage),
      Array.from({length: 5000}, () => buildTasting()),
    );

    await syncRecords(await RecordRepository.open(storage), server);

    const {versions} = await server.downloadPage('tastings', null);
    expect(versions).toHaveLength(5000);
  });

  it('stores no box if the download of the ledger fails', async () => {
    const server = createMemoryRecordServer();
    await syncRecords(await openHumidor({box: 10}), server);
    const records = await openHumidor({});
    const downloadPage = (collection, cursor) =>
      collection === 'ledger'
        ? Promise.reject(new AppError('connectionNeeded', 'No response'))
        : server.downloadPage(collection, cursor);

    await expect(
      syncRecords(records, {...server, downloadPage}),
    ).rejects.toMatchObject({code: 'connectionNeeded'});

    expect(records.listRecords('boxes')).toEqual([]);
  });
});
