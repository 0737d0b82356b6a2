import * as z from 'zod';
import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {readCachedDocuments, writeCachedDocuments} from './documentCache';
import {MemberStorage} from './storage/MemberStorage';

const SOURCE = {collection: 'letters', schema: z.object({id: z.string()})};

describe('writeCachedDocuments', () => {
  it('keeps the later of two overlapping writes whole', async () => {
    const storage = await MemberStorage.open(createMemoryDatabase());
    await writeCachedDocuments(storage, SOURCE, [{id: 'first'}]);

    await Promise.all([
      writeCachedDocuments(storage, SOURCE, []),
      writeCachedDocuments(storage, SOURCE, [{id: 'first'}]),
    ]);

    expect(await readCachedDocuments(storage, SOURCE)).toEqual([{id: 'first'}]);
  });

  it('stores nothing of a memory-only source', async () => {
    const storage = await MemberStorage.open(createMemoryDatabase());

    await writeCachedDocuments(storage, {...SOURCE, isMemoryOnly: true}, [
      {id: 'first'},
    ]);

    expect(await storage.listKeys('cache/')).toEqual([]);
  });
});
