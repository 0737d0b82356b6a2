import {writeServerRecords} from '../../dev/backend/serverData';
import {
  countOwnedDocuments,
  exportAccount,
  requestDeletion,
} from '../../dev/testing/accountData';
import {buildReading} from '../../dev/testing/builders';
import {createSyncClient} from '../../dev/testing/syncClient';
import {createTestMember} from '../../dev/testing/testMembers';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import {
  createMemberWithData,
  eraseMembersWithData,
  MUTED,
} from './membersWithData';

afterAll(async () => {
  await eraseMembersWithData();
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
