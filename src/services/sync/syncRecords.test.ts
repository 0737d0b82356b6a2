import {openHumidor} from '../../../dev/testing/humidorRepositories';
import {createMemoryRecordServer} from '../../../dev/testing/memoryRecordServer';
import {AppError} from '../../models/appError';
import {syncRecords} from './syncRecords';

describe('syncRecords', () => {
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
