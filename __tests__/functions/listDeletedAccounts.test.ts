import {adminAuth, adminFirestore} from '../../dev/backend/emulatorAdmin';
import {updateServerMember} from '../../dev/backend/serverData';
import {createSignedOutClient} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {listDeletedAccountsContract} from '../../src/models/callables/account';
import {callFunction} from '../../src/services/callableService';

let member;

beforeEach(async () => {
  member = await createTestMember();
});

afterEach(() => adminFirestore.doc(`members/${member.id}`).delete());

describe('listDeletedAccounts', () => {
  it.each([
    ['a removed auth user', true, id => adminAuth.deleteUser(id)],
    [
      'a deleted status',
      true,
      id => updateServerMember(id, {status: 'deleted'}),
    ],
    [
      'a password reset',
      false,
      id => adminAuth.updateUser(id, {password: 'reset-password'}),
    ],
    [
      'a suspension',
      false,
      id => updateServerMember(id, {status: 'suspended'}),
    ],
    [
      'a removed member document',
      false,
      id => adminFirestore.doc(`members/${id}`).delete(),
    ],
  ])(
    'treats %s as a deletion: %s',
    async (_description, isDeleted, changeAccount) => {
      await changeAccount(member.id);

      const {deletedIds} = await callFunction(
        createSignedOutClient(),
        listDeletedAccountsContract,
        {memberIds: [member.id]},
      );

      expect(deletedIds.includes(member.id)).toBe(isDeleted);
    },
  );
});
