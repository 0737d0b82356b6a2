import {readServerRecords} from '../../dev/backend/serverData';
import {buildTasting} from '../../dev/testing/builders';
import {commitChange, commitTastings} from '../../dev/testing/recordChanges';
import {createSyncClient} from '../../dev/testing/syncClient';
import {createTestMember} from '../../dev/testing/testMembers';
import {AppError} from '../../src/models/appError';

// The rules require the id to end in registerCigarId.
function commitRefusedMark(client, member) {
  return commitChange(client.records, {
    type: 'save',
    collection: 'marks',
    content: {
      id: `${member.id}_first`,
      registerCigarId: 'second',
      wantToTry: true,
      tried: false,
      favourite: false,
    },
  });
}

describe('uploads', () => {
  it('send several batches of pending tastings after a restart', async () => {
    const member = await createTestMember();
    const client = await createSyncClient(member);
    await commitTastings(
      client.records,
      Array.from({length: 600}, () => buildTasting()),
    );
    const restartedClient = await createSyncClient(member, client.database);

    await restartedClient.runSync();

    expect(await readServerRecords(member.id, 'tastings')).toHaveLength(600);
  });

  it('keep a refused record on the phone as rejected', async () => {
    const member = await createTestMember();
    const client = await createSyncClient(member);
    await commitRefusedMark(client, member);

    await client.runSync();

    expect(client.records.listUnsyncedRecords()).toMatchObject([
      {collection: 'marks', syncState: 'rejected'},
    ]);
  });

  it('send the other records of a refused batch', async () => {
    const member = await createTestMember();
    const client = await createSyncClient(member);
    await commitRefusedMark(client, member);
    await commitTastings(client.records, [buildTasting(), buildTasting()]);

    await client.runSync();

    expect(await readServerRecords(member.id, 'tastings')).toHaveLength(2);
  });

  it('send the other records when Firestore cannot store one', async () => {
    const member = await createTestMember();
    const client = await createSyncClient(member);
    await commitTastings(client.records, [buildTasting(), buildTasting()]);
    jest
      .spyOn(client.server, 'uploadRecords')
      .mockRejectedValueOnce(new AppError('invalidInput', 'Invalid batch'))
      .mockRejectedValueOnce(new AppError('invalidInput', 'Invalid record'));

    await client.runSync();

    expect(await readServerRecords(member.id, 'tastings')).toHaveLength(1);
  });

  it('leave nothing for the next sync to download', async () => {
    const client = await createSyncClient(await createTestMember());
    await commitTastings(client.records, [buildTasting(), buildTasting()]);
    await client.runSync();
    const mergeSpy = jest.spyOn(client.records, 'mergeRemoteVersions');

    await client.runSync();

    expect(mergeSpy.mock.calls.map(([, versions]) => versions.length)).toEqual([
      0, 0, 0, 0, 0, 0,
    ]);
  });
});
