import {adminAuth, adminFirestore} from '../../dev/backend/emulatorAdmin';
import {
  updateServerMember,
  writeServerDocuments,
  writeServerRecords,
} from '../../dev/backend/serverData';
import {readServerRsvp} from '../../dev/backend/serverGatherings';
import {
  countOwnedDocuments,
  requestDeletion,
} from '../../dev/testing/accountData';
import {buildTasting} from '../../dev/testing/builders';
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
import {deleteAccountContract} from '../../src/models/callables/account';
import {callFunction} from '../../src/services/callableService';
import {
  createMemberWithData,
  eraseMembersWithData,
  MUTED,
} from './membersWithData';

async function runSweepForRequest(memberId, requestedAt = new Date(0)) {
  await writeServerDocuments('accountDeletions', [{id: memberId, requestedAt}]);
  await sweepAccountDeletions.run({});
}

const hasDocument = async path => (await adminFirestore.doc(path).get()).exists;

afterEach(deleteTestGatherings);
afterAll(async () => {
  await eraseMembersWithData();
  await functionsFirestore.terminate();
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

  it("removes the time of the member's last upload", async () => {
    const {id} = await createTestMember();
    await writeServerDocuments('lastUploads', [{id, syncedAt: new Date()}]);

    await eraseAccount(id);

    expect(await hasDocument(`lastUploads/${id}`)).toBe(false);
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
