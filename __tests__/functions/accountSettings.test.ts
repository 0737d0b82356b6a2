import {FieldValue} from 'firebase-admin/firestore';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {updateServerMember} from '../../dev/backend/serverData';
import {TEST_PASSWORD} from '../../dev/seed/logins';
import {
  createSignedInClient,
  createSignedOutClient,
} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  replacePassword,
  signInMember,
  verifyPassword,
} from '../../src/services/authService';
import {updateMemberPreferences} from '../../src/services/memberService';

let memberId;
let client;

beforeEach(async () => {
  const member = await createTestMember();
  memberId = member.id;
  client = await createSignedInClient(member);
});

describe('updateMemberPreferences', () => {
  it('changes one toggle of a document that has no preferences yet', async () => {
    await updateServerMember(memberId, {
      notifyPrefs: FieldValue.delete(),
      biometricLock: FieldValue.delete(),
    });

    await updateMemberPreferences(
      {firestore: client.firestore, memberId},
      {notifyPrefs: {letters: false}},
    );

    const snapshot = await adminFirestore.doc(`members/${memberId}`).get();
    expect(snapshot.get('notifyPrefs')).toEqual({
      gatherings: true,
      waitlist: true,
      ready: true,
      letters: false,
      desk: true,
    });
  });
});

describe('verifyPassword', () => {
  it('refuses a wrong password', async () => {
    await expect(
      verifyPassword(client, 'wrong-password'),
    ).rejects.toMatchObject({code: 'incorrectPassword'});
  });
});

describe('replacePassword', () => {
  it('makes the new password sign in', async () => {
    const {email} = await replacePassword(
      client,
      TEST_PASSWORD,
      'new-password',
    );

    await expect(
      signInMember(createSignedOutClient(), email, 'new-password'),
    ).resolves.toMatchObject({id: memberId});
  });
});
