import {
  writeServerDocuments,
  writeServerRecords,
} from '../../dev/backend/serverData';
import {
  buildBox,
  buildLedgerEntry,
  buildReading,
  buildTasting,
} from '../../dev/testing/builders';
import {buildDeskThread} from '../../dev/testing/clubBuilders';
import {createTestMember} from '../../dev/testing/testMembers';
import {eraseAccount} from '../../functions/src/account/eraseAccount';

// Other tests' gatherings and letters would otherwise add notifications to the counts.
export const MUTED = {notifyPrefs: {gatherings: false, letters: false}};
const createdMemberIds = [];

/** Creates a member who owns 10 documents: one in each collection, and a tombstone. */
export async function createMemberWithData() {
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

export async function eraseMembersWithData() {
  await Promise.all(createdMemberIds.splice(0).map(eraseAccount));
}
