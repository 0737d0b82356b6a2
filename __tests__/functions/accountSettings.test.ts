import {FieldValue} from 'firebase-admin/firestore';
import {adminAuth, adminFirestore} from '../../dev/backend/emulatorAdmin';
import {EMULATOR_APP_CONFIG} from '../../dev/backend/emulatorSettings';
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
import {fetchTokenStatus} from '../../src/services/refreshTokenService';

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

  it('refuses a member whose document was deleted', async () => {
    await adminFirestore.doc(`members/${memberId}`).delete();

    await expect(
      updateMemberPreferences(
        {firestore: client.firestore, memberId},
        {pushToken: null},
      ),
    ).rejects.toMatchObject({code: 'permissionDenied'});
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

describe('fetchTokenStatus', () => {
  function fetchStatus() {
    return fetchTokenStatus(
      EMULATOR_APP_CONFIG,
      client.auth.currentUser.refreshToken,
    );
  }

  it('reports a deleted user', async () => {
    await adminAuth.deleteUser(memberId);

    expect(await fetchStatus()).toBe('userDeleted');
  });

  it('does not report a password reset as a deletion', async () => {
    await adminAuth.updateUser(memberId, {password: 'reset-password'});
    await adminAuth.revokeRefreshTokens(memberId);

    expect(await fetchStatus()).not.toBe('userDeleted');
  });
});
