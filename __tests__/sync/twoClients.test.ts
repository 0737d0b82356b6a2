import {
  readServerRecords,
  writeServerRecords,
} from '../../dev/backend/serverData';
import {
  buildBox,
  buildLedgerEntry,
  buildTasting,
} from '../../dev/testing/builders';
import {commitChange, commitTastings} from '../../dev/testing/recordChanges';
import {createSyncClient} from '../../dev/testing/syncClient';
import {createTestMember} from '../../dev/testing/testMembers';

async function syncInOrder(...clients) {
  for (const client of clients) {
    await client.runSync();
  }
}

async function createSyncedClients() {
  const member = await createTestMember();
  const tasting = buildTasting({line: 'original', updatedAt: 1000});
  const box = buildBox({updatedAt: 1000});
  await writeServerRecords(member.id, 'tastings', [tasting]);
  await writeServerRecords(member.id, 'boxes', [box]);
  const [clientA, clientB] = await Promise.all([
    createSyncClient(member),
    createSyncClient(member),
  ]);
  await syncInOrder(clientA, clientB);
  return {member, tasting, box, clientA, clientB};
}

function editLine(client, tasting, line, now) {
  client.clock.now = now;
  return commitTastings(client.records, [{...tasting, line}]);
}

function getLines(tasting, ...clients) {
  return clients.map(
    client => client.records.getRecord('tastings', tasting.id)?.line,
  );
}

describe('two clients of one member', () => {
  it('transfer a line of 139 letters and an emoji', async () => {
    const {tasting, clientA, clientB} = await createSyncedClients();
    const line = `${'a'.repeat(139)}🔥`;
    await editLine(clientA, tasting, line, 2000);

    await syncInOrder(clientA, clientB);

    expect(getLines(tasting, clientB)).toEqual([line]);
  });

  it('transfer an edit that is uploaded after the other client has synced later edits', async () => {
    const {tasting, clientA, clientB} = await createSyncedClients();
    await editLine(clientB, tasting, 'edited offline', 2000);
    await editLine(clientA, buildTasting(), 'another tasting', 2100);
    await clientA.runSync();

    await syncInOrder(clientB, clientA);

    expect(getLines(tasting, clientA)).toEqual(['edited offline']);
  });

  it.each([
    [3000, 'from B'],
    [2000, 'from A'],
    [1500, 'from A'],
  ])(
    'converge when A edits at 2000 and uploads before B, which edited at %i',
    async (editedAt, expectedLine) => {
      const {tasting, clientA, clientB} = await createSyncedClients();
      await editLine(clientA, tasting, 'from A', 2000);
      await editLine(clientB, tasting, 'from B', editedAt);

      await syncInOrder(clientA, clientB, clientA);

      expect(getLines(tasting, clientA, clientB)).toEqual([
        expectedLine,
        expectedLine,
      ]);
    },
  );

  it('exchange records that they upload simultaneously', async () => {
    const {clientA, clientB} = await createSyncedClients();
    await commitTastings(
      clientA.records,
      Array.from({length: 50}, () => buildTasting()),
    );
    await commitTastings(clientB.records, [buildTasting()]);

    await Promise.all([clientA.runSync(), clientB.runSync()]);
    await syncInOrder(clientA, clientB);

    expect(clientA.records.listRecords('tastings')).toHaveLength(52);
    expect(clientB.records.listRecords('tastings')).toHaveLength(52);
  });

  it('replace an edit that becomes stale between download and upload', async () => {
    const {tasting, clientA, clientB} = await createSyncedClients();
    await editLine(clientA, tasting, 'from A', 2000);
    await editLine(clientB, tasting, 'from B', 3000);
    const {uploadRecords} = clientA.server;
    jest
      .spyOn(clientA.server, 'uploadRecords')
      .mockImplementationOnce(async records => {
        await clientB.runSync();
        return uploadRecords(records);
      });

    await clientA.runSync();

    expect(getLines(tasting, clientA)).toEqual(['from B']);
  });

  it('both lose a tasting that was deleted offline before a restart', async () => {
    const {member, tasting, clientA, clientB} = await createSyncedClients();
    await commitChange(clientA.records, {
      type: 'delete',
      collection: 'tastings',
      id: tasting.id,
    });
    const restartedA = await createSyncClient(member, clientA.database);

    await syncInOrder(restartedA, clientB, restartedA, clientB);

    expect(getLines(tasting, restartedA, clientB)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('do not restore a deleted tasting from an earlier edit', async () => {
    const {tasting, clientA, clientB} = await createSyncedClients();
    await editLine(clientB, tasting, 'earlier edit', 2000);
    await commitChange(clientA.records, {
      type: 'delete',
      collection: 'tastings',
      id: tasting.id,
    });

    await syncInOrder(clientA, clientB, clientA);

    expect(getLines(tasting, clientA, clientB)).toEqual([undefined, undefined]);
  });

  it('delete a ledger entry that arrives for a deleted box', async () => {
    const {member, box, clientA, clientB} = await createSyncedClients();
    await commitChange(clientA.records, {
      type: 'delete',
      collection: 'boxes',
      id: box.id,
    });
    await commitChange(clientB.records, {
      type: 'save',
      collection: 'ledger',
      content: buildLedgerEntry({boxId: box.id}),
    });

    await syncInOrder(clientB, clientA);

    expect(await readServerRecords(member.id, 'ledger')).toMatchObject([
      {deletedAt: expect.any(Number)},
    ]);
  });
});
