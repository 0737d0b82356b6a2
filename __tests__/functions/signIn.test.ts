import {createAuthUser} from '../../dev/backend/serverData';
import {TEST_PASSWORD} from '../../dev/seed/logins';
import {createSignedOutClient} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {verifyMembershipContract} from '../../src/models/callables/membership';
import {signInMember} from '../../src/services/authService';
import {callFunction} from '../../src/services/callableService';
import {generateId} from '../../src/services/ids';

function signIn(
  username,
  {password = TEST_PASSWORD, client = createSignedOutClient()} = {},
) {
  return signInMember(client, `${username}@members.anilla.example`, password);
}

describe('signInMember', () => {
  it('returns the member document', async () => {
    const member = await createTestMember({displayName: 'Ana Ruiz'});

    await expect(signIn(member.username)).resolves.toMatchObject({
      id: member.id,
      displayName: 'Ana Ruiz',
    });
  });

  it('refuses a wrong password', async () => {
    const member = await createTestMember();

    await expect(
      signIn(member.username, {password: 'wrong-password'}),
    ).rejects.toMatchObject({code: 'incorrectCredentials'});
  });

  it('refuses a username that makes no valid address', async () => {
    await expect(signIn('a@b@c')).rejects.toMatchObject({
      code: 'incorrectCredentials',
    });
  });

  it.each([
    ['suspended', 'accountSuspended'],
    ['deleted', 'accountDeleted'],
  ])('refuses a %s member with %s', async (status, code) => {
    const member = await createTestMember({status});

    await expect(signIn(member.username)).rejects.toMatchObject({code});
  });

  it('refuses an auth user who is no member', async () => {
    const userId = generateId();
    await createAuthUser(userId, userId);

    await expect(signIn(userId)).rejects.toMatchObject({code: 'notMember'});
  });

  it('leaves a refused member signed out of Auth', async () => {
    const member = await createTestMember({status: 'suspended'});
    const client = createSignedOutClient();

    await Promise.allSettled([signIn(member.username, {client})]);

    expect(client.auth.currentUser).toBeNull();
  });
});

describe('verifyMembership', () => {
  it('refuses a signed-out caller', async () => {
    await expect(
      callFunction(createSignedOutClient(), verifyMembershipContract, {}),
    ).rejects.toMatchObject({code: 'sessionExpired'});
  });
});
