import {buildTasting} from '../../../dev/testing/builders';
import {createMemoryDatabase} from '../../../dev/testing/memoryDatabase';
import {commitChange, commitTastings} from '../../../dev/testing/recordChanges';
import {MemberStorage} from '../storage/MemberStorage';
import {RecordRepository} from './RecordRepository';

jest.mock('../logger');

async function openRepository(database = createMemoryDatabase()) {
  return RecordRepository.open(await MemberStorage.open(database), () => 1000);
}

describe('RecordRepository', () => {
  it('keeps a saved record pending across a restart', async () => {
    const database = createMemoryDatabase();
    await commitTastings(await openRepository(database), [
      buildTasting({id: 'first'}),
    ]);

    const restartedRepository = await openRepository(database);

    expect(restartedRepository.listUnsyncedRecords()).toMatchObject([
      {syncState: 'pending', version: {id: 'first'}},
    ]);
  });

  it('does not list a record that storage refused', async () => {
    const database = createMemoryDatabase();
    const repository = await openRepository(database);
    jest.spyOn(database, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(
      commitTastings(repository, [buildTasting()]),
    ).rejects.toMatchObject({code: 'storageWriteFailed'});

    expect(repository.listRecords('tastings')).toEqual([]);
  });

  it('refuses a record that the server would refuse', async () => {
    await expect(
      commitTastings(await openRepository(), [buildTasting({rating: 6})]),
    ).rejects.toThrow('rating');
  });

  it('replaces a deleted record with a tombstone that has no content', async () => {
    const repository = await openRepository();
    await commitTastings(repository, [buildTasting({id: 'first'})]);

    await commitChange(repository, {
      type: 'delete',
      collection: 'tastings',
      id: 'first',
    });

    expect(repository.listUnsyncedRecords()[0].version).toEqual({
      id: 'first',
      updatedAt: 1001,
      deletedAt: 1001,
    });
  });

  it.each([
    '{"syncState":"pen',
    'null',
    '{"syncState":"synced","version":{"id":"corrupt"}}',
  ])('loads the other records when one value is %s', async corruptValue => {
    const database = createMemoryDatabase();
    await database.setItem('record/tastings/corrupt', corruptValue);
    await commitTastings(await openRepository(database), [
      buildTasting({id: 'valid'}),
    ]);

    const repository = await openRepository(database);

    expect(repository.listRecords('tastings')).toMatchObject([{id: 'valid'}]);
  });

  it('resets the cursor of a collection that has a corrupt value', async () => {
    const database = createMemoryDatabase();
    await (
      await openRepository(database)
    ).mergeRemoteVersions('tastings', [], {
      syncedAt: {seconds: 1, nanoseconds: 0},
      id: 'corrupt',
    });
    await database.setItem('record/tastings/corrupt', '{');

    const repository = await openRepository(database);

    expect(await repository.readCursor('tastings')).toBeNull();
  });

  it('keeps an edit made during an upload pending', async () => {
    const repository = await openRepository();
    await commitTastings(repository, [buildTasting({id: 'first', rating: 3})]);
    const uploadedRecords = repository.listUnsyncedRecords();
    await commitTastings(repository, [buildTasting({id: 'first', rating: 5})]);

    await repository.setSyncState(uploadedRecords, 'synced');

    expect(repository.listUnsyncedRecords()).toMatchObject([
      {version: {rating: 5}},
    ]);
  });

  it('refuses a database of a later format version', async () => {
    const database = createMemoryDatabase();
    await database.setItem('formatVersion', '2');

    await expect(openRepository(database)).rejects.toMatchObject({
      code: 'appOutdated',
    });
  });
});
