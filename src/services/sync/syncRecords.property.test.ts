import fc from 'fast-check';
import {buildBox, buildTasting} from '../../../dev/testing/builders';
import {createFaultyRecordServer} from '../../../dev/testing/faultyRecordServer';
import {createMemoryDatabase} from '../../../dev/testing/memoryDatabase';
import {createMemoryRecordServer} from '../../../dev/testing/memoryRecordServer';
import {commitChange} from '../../../dev/testing/recordChanges';
import {isTombstone} from '../../models/privateRecord';
import {MemberStorage} from '../storage/MemberStorage';
import {RecordRepository} from './RecordRepository';
import {syncRecords} from './syncRecords';

const PROPERTY_OPTIONS = {
  seed: 20270109,
  numRuns: Number(process.env.SYNC_SEQUENCE_COUNT ?? 100),
};
const TASTING_IDS = ['tasting1', 'tasting2', 'tasting3'];
const BOX_ID = 'box1';
const PAGE_SIZE = 2;

const tastingIdArbitrary = fc.constantFrom(...TASTING_IDS);
const changeArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .record({id: tastingIdArbitrary, line: fc.uuid()})
      .map(fields => ({
        type: 'save',
        collection: 'tastings',
        content: buildTasting(fields),
      })),
  },
  {
    weight: 3,
    arbitrary: tastingIdArbitrary.map(id => ({
      type: 'delete',
      collection: 'tastings',
      id,
    })),
  },
  {
    weight: 3,
    arbitrary: fc.uuid().map(location => ({
      type: 'save',
      collection: 'boxes',
      content: buildBox({id: BOX_ID, location}),
    })),
  },
  {
    weight: 1,
    arbitrary: fc.constant({type: 'delete', collection: 'boxes', id: BOX_ID}),
  },
);
const stepArbitrary = fc.record({
  clientIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'edit',
    'sync',
    'editDuringUpload',
    'restart',
    'signOutAndIn',
    'deliverDelayedRequests',
  ),
  change: changeArbitrary,
  // A narrow range makes the clock jump both ways and produces ties.
  now: fc.integer({min: 1000, max: 1030}),
  faultPlan: fc.option(
    fc.record({
      fault: fc.constantFrom('lostRequest', 'lostResponse', 'delayedRequest'),
      successCount: fc.nat(9),
    }),
    {freq: 2},
  ),
});
const sequenceArbitrary = fc.array(stepArbitrary, {
  minLength: 10,
  maxLength: 60,
  size: 'max',
});

async function startClient(client) {
  client.records = await RecordRepository.open(
    await MemberStorage.open(client.database),
    () => client.now,
  );
  client.records.subscribe(records => {
    client.acknowledgedVersions.push(
      ...records
        .filter(record => record.syncState === 'pending')
        .map(record => record.version),
    );
  });
}

async function syncIgnoringFaults(records, server) {
  await syncRecords(records, server).catch(error =>
    expect(error.code).toBe('connectionNeeded'),
  );
}

async function editRecord({records}, change) {
  await commitChange(records, change).catch(error =>
    expect(error.code).toBe('recordDeleted'),
  );
}

const ACTIONS = {
  edit: editRecord,
  sync: client => syncIgnoringFaults(client.records, client.server),
  editDuringUpload: (client, change) =>
    syncIgnoringFaults(client.records, {
      ...client.server,
      async uploadRecords(records) {
        await editRecord(client, change);
        await client.server.uploadRecords(records);
      },
    }),
  restart: startClient,
  async signOutAndIn(client) {
    await client.records.removeSyncedRecords();
    await startClient(client);
  },
  deliverDelayedRequests: client => client.server.deliverDelayedRequests(),
};

/** Runs `steps` on two clients, then lets both sync without faults. */
async function runSequence(steps) {
  const server = createMemoryRecordServer(PAGE_SIZE);
  const clients = [0, 1].map(() => ({
    database: createMemoryDatabase(),
    server: createFaultyRecordServer(server),
    acknowledgedVersions: [],
  }));
  await Promise.all(clients.map(startClient));
  for (const {clientIndex, action, change, now, faultPlan} of steps) {
    const client = clients[clientIndex];
    client.now = now;
    client.server.setFaultPlan(faultPlan);
    await ACTIONS[action](client, change);
  }
  for (const client of [...clients, clients[0]]) {
    await syncRecords(client.records, server);
  }
  return clients;
}

function assertAfterEverySequence(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps =>
      assertOutcome(await runSequence(steps)),
    ),
    PROPERTY_OPTIONS,
  );
}

function listAcknowledgedVersions(clients, id) {
  return clients
    .flatMap(client => client.acknowledgedVersions)
    .filter(version => version.id === id);
}

function readRecords({records}) {
  return [
    ...TASTING_IDS.map(id => records.getRecord('tastings', id)),
    records.getRecord('boxes', BOX_ID),
  ];
}

describe('after random edits, restarts, clock skew and network faults', () => {
  it('both clients hold the same records', () =>
    assertAfterEverySequence(([clientA, clientB]) => {
      expect(readRecords(clientA)).toEqual(readRecords(clientB));
    }));

  it('no record is left unsynced', () =>
    assertAfterEverySequence(clients => {
      expect(
        clients.flatMap(client => client.records.listUnsyncedRecords()),
      ).toEqual([]);
    }));

  it('each tasting is an acknowledged version with the latest updatedAt', () =>
    assertAfterEverySequence(clients => {
      for (const id of TASTING_IDS) {
        const versions = listAcknowledgedVersions(clients, id);
        const latestUpdatedAt = Math.max(
          ...versions.map(version => version.updatedAt),
        );
        const candidates = versions
          .filter(version => version.updatedAt === latestUpdatedAt)
          .map(version => (isTombstone(version) ? undefined : version));

        expect(versions.length === 0 ? [undefined] : candidates).toContainEqual(
          clients[0].records.getRecord('tastings', id),
        );
      }
    }));

  it('the box is deleted exactly when a client deleted it', () =>
    assertAfterEverySequence(clients => {
      expect(clients[0].records.isRecordDeleted('boxes', BOX_ID)).toBe(
        listAcknowledgedVersions(clients, BOX_ID).some(isTombstone),
      );
    }));
});
