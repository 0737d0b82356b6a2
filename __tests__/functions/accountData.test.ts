import {adminAuth, adminFirestore} from '../../dev/backend/emulatorAdmin';
import {
  updateServerMember,
  writeServerDocuments,
  writeServerRecords,
} from '../../dev/backend/serverData';
import {readServerRsvp} from '../../dev/backend/serverGatherings';
import {
  countOwnedDocuments,
  exportAccount,
  requestDeletion,
} from '../../dev/testing/accountData';
import {
  buildBox,
  buildLedgerEntry,
  buildReading,
  buildTasting,
} from '../../dev/testing/builders';
import {buildDeskThread} from '../../dev/testing/clubBuilders';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {createSyncClient} from '../../dev/testing/syncClient';
import {createSignedInClient} from '../../dev/testing/testClients';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {eraseAccount} from '../../functions/src/account/eraseAccount';
import {sweepAccountDeletions} from '../../functions/src/account/sweepAccountDeletions';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import * as seatRelease from '../../functions/src/gatherings/releaseMemberSeats';
import {deleteAccountContract} from '../../src/models/callables/account';
import {callFunction} from '../../src/services/callableService';

// Other tests' gatherings and letters would otherwise add notifications to the counts.
const MUTED = {notifyPrefs: {gatherings: false, letters: false}};
const createdMemberIds = [];

/** Creates a member who owns 10 documents: one in each collection, and a tombstone. */
async function createMemberWithData() {
  const member = await createTestMember({
    ...MUTED,
    pushToken: 'secret-push-token',
  });
  const memberId = member.id;
  createdMemberIds.push(memberId);
  await Promise.all([
    writeServerRecords(memberId, 'tastings', [
      buildTasting(),
      {id: `${memberId}Deleted`, updatedAt: 1, deletedAt: 1},
    ]),
    writeServerRecords(memberId, 'boxes', [buildBox()]),
    writeServerRecords(memberId, 'ledger', [buildLedgerEntry()]),
    writeServerRecords(memberId, 'readings', [buildReading()]),
    writeServerRecords(memberId, 'marks', [
      {id: `${memberId}_cigar1`, tried: true},
    ]),
    writeServerRecords(memberId, 'progress', [
      {id: `${memberId}_lesson1`, completedAt: 1},
    ]),
    writeServerDocuments('rsvps', [
      {
        id: `removed_${memberId}`,
        gatheringId: 'removed',
        memberId,
        state: 'none',
        passToken: 'secret-pass-token',
      },
    ]),
    writeServerDocuments('deskThreads', [
      buildDeskThread({memberId, status: 'closed'}),
    ]),
    writeServerDocuments('notifications', [
      {id: memberId, memberId, createdAt: new Date(5000)},
    ]),
  ]);
  return member;
}

async function runSweepForRequest(memberId, requestedAt = new Date(0)) {
  await writeServerDocuments('accountDeletions', [{id: memberId, requestedAt}]);
  await sweepAccountDeletions.run({});
}

const hasDocument = async path => (await adminFirestore.doc(path).get()).exists;

afterEach(deleteTestGatherings);
afterAll(async () => {
  await Promise.all(createdMemberIds.map(eraseAccount));
  await functionsFirestore.terminate();
});

describe('exportMemberData', () => {
  let memberExport;

  beforeAll(async () => {
    memberExport = await exportAccount(
      await createSyncClient(await createMemberWithData()),
    );
  });

  it.each([
    'members',
    'tastings',
    'boxes',
    'ledger',
    'readings',
    'marks',
    'progress',
    'rsvps',
    'deskThreads',
    'notifications',
  ])("returns only the caller's document of %s", collection => {
    expect(memberExport.collections[collection]).toHaveLength(1);
  });

  it('converts timestamps to milliseconds', () => {
    expect(memberExport.collections.notifications[0].createdAt).toBe(5000);
  });

  it('omits the pass and push tokens', () => {
    expect(JSON.stringify(memberExport)).not.toContain('secret-');
  });
});

describe('deleteAccount', () => {
  it('refuses any confirmation but DELETE', async () => {
    const client = await createSignedInClient(await createTestMember());

    await expect(
      callFunction(client, deleteAccountContract, {confirmation: 'delete'}),
    ).rejects.toMatchObject({code: 'invalidInput'});
  });

  it.each(['active', 'deleted'])(
    'removes every document of a member whose status is %s',
    async status => {
      const member = await createMemberWithData();
      await updateServerMember(member.id, {status});

      await requestDeletion(await createSignedInClient(member));

      expect(await countOwnedDocuments(member.id)).toBe(0);
      expect(await hasDocument(`members/${member.id}`)).toBe(false);
    },
  );

  it("offers the member's seat to the waitlist", async () => {
    const [member, nextMember] = await Promise.all([
      createTestMember(),
      createTestMember(),
    ]);
    const gathering = await createTestGathering(
      {capacity: 1},
      buildAttendees({[member.id]: 'going', [nextMember.id]: 'waitlisted'}),
    );

    await requestDeletion(await createSignedInClient(member));

    expect(await readServerRsvp(gathering.id, nextMember.id)).toMatchObject({
      state: 'offered',
    });
  });

  it('frees a seat that a concurrent reply took after the release', async () => {
    const {id} = await createTestMember();
    let gathering;
    jest
      .spyOn(seatRelease, 'releaseMemberSeats')
      .mockImplementationOnce(async () => {
        gathering = await createTestGathering(
          {},
          buildAttendees({[id]: 'going'}),
        );
      });

    await eraseAccount(id);

    const list = await adminFirestore
      .doc(`attendeeLists/${gathering.id}`)
      .get();
    expect(list.get('attendees')).toEqual([]);
  });

  it('stops a second phone from uploading', async () => {
    const member = await createTestMember();
    const secondPhone = await createSyncClient(member);

    await requestDeletion(await createSignedInClient(member));

    await expect(
      secondPhone.server.uploadRecords([
        {collection: 'tastings', version: buildTasting()},
      ]),
    ).rejects.toMatchObject({code: 'permissionDenied'});
  });
});

describe('sweepAccountDeletions', () => {
  async function createMemberWithTasting(status) {
    const {id} = await createTestMember({...MUTED, status});
    await writeServerRecords(id, 'tastings', [buildTasting()]);
    return id;
  }

  it('finishes an interrupted deletion', async () => {
    const id = await createMemberWithTasting('deleted');

    await runSweepForRequest(id);

    expect(await countOwnedDocuments(id)).toBe(0);
    await expect(adminAuth.getUser(id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('leaves nothing of a trigger that wrote after the deletion', async () => {
    const member = await createTestMember(MUTED);
    await requestDeletion(await createSignedInClient(member));
    await writeServerDocuments('notifications', [
      {id: member.id, memberId: member.id},
    ]);

    await runSweepForRequest(member.id);

    expect(await countOwnedDocuments(member.id)).toBe(0);
    expect(await hasDocument(`accountDeletions/${member.id}`)).toBe(false);
  });

  it('keeps a recent request for a later run', async () => {
    const {id} = await createTestMember({status: 'deleted'});

    await runSweepForRequest(id, new Date());

    expect(await hasDocument(`accountDeletions/${id}`)).toBe(true);
  });

  it.each(['active', 'suspended'])(
    'keeps the data of a member whose status is %s',
    async status => {
      const id = await createMemberWithTasting(status);

      await runSweepForRequest(id);

      expect(await countOwnedDocuments(id)).toBe(1);
    },
  );

  it('ignores a deleted status that the member did not request', async () => {
    const id = await createMemberWithTasting('deleted');

    await sweepAccountDeletions.run({});

    expect(await countOwnedDocuments(id)).toBe(1);
  });
});

describe('a member with 10,000 records', () => {
  let member;
  let otherMember;
  let memberExport;

  beforeAll(async () => {
    [member, otherMember] = await Promise.all([
      createTestMember(MUTED),
      createMemberWithData(),
    ]);
    await writeServerRecords(
      member.id,
      'readings',
      Array.from({length: 10_000}, () => buildReading()),
    );
    const client = await createSyncClient(member);
    memberExport = await exportAccount(client);
    await requestDeletion(client.firebase);
  });

  it('exports each of them', () => {
    const exportedIds = memberExport.collections.readings.map(
      reading => reading.id,
    );

    expect(new Set(exportedIds).size).toBe(10_000);
  });

  it('has none after the deletion', async () => {
    expect(await countOwnedDocuments(member.id)).toBe(0);
  });

  it("deletes none of another member's documents", async () => {
    expect(await countOwnedDocuments(otherMember.id)).toBe(10);
  });
});
