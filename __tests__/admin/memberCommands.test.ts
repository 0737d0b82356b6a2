import {randomInt} from 'node:crypto';
import {adminAuth, adminFirestore} from '../../dev/backend/emulatorAdmin';
import {TEST_PASSWORD} from '../../dev/seed/logins';
import {createSignedOutClient} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {signInMember} from '../../src/services/authService';
import {generateId} from '../../src/services/ids';
import {runAdminCommand} from './runAdminCommand';

let newUsername;
let seatNumber;

beforeEach(() => {
  newUsername = `cli.${generateId().toLowerCase()}`;
  seatNumber = String(randomInt(1e7, 1e8));
});

function signIn(username, password) {
  return signInMember(
    createSignedOutClient(),
    `${username}@members.anilla.example`,
    password,
  );
}

function extractPassword(output) {
  return /^Password: (\S+)$/m.exec(output)[1];
}

function runCreateMember(username, ...options) {
  return runAdminCommand(
    'create-member',
    username,
    '--name',
    'Ana Ruiz',
    ...options,
  );
}

async function readMember({id}) {
  return (await adminFirestore.doc(`members/${id}`).get()).data();
}

describe('create-member', () => {
  it('prints a password that signs in to the new account', async () => {
    const output = await runCreateMember(
      newUsername,
      '--seat',
      seatNumber,
      '--since',
      '2019-03-12',
    );

    await expect(
      signIn(newUsername, extractPassword(output)),
    ).resolves.toMatchObject({
      displayName: 'Ana Ruiz',
      role: 'member',
      seatNumber,
      memberSince: '2019-03-12',
    });
  });

  it('refuses an existing username in another case', async () => {
    const {username} = await createTestMember();

    await expect(runCreateMember(username.toUpperCase())).rejects.toThrow(
      'already exists',
    );
  });

  it.each([String, Number])(
    'refuses a seat that is stored as a %p',
    async convert => {
      await adminFirestore
        .doc(`members/${(await createTestMember()).id}`)
        .update({seatNumber: convert(seatNumber)});

      await expect(
        runCreateMember(newUsername, '--seat', seatNumber),
      ).rejects.toThrow(
        `seat "${seatNumber}" is already assigned to Elena Marsh`,
      );
    },
  );

  it('leaves no auth user after a refusal', async () => {
    await createTestMember({seatNumber});

    await Promise.allSettled([
      runCreateMember(newUsername, '--seat', seatNumber),
    ]);

    await expect(
      adminAuth.getUserByEmail(`${newUsername}@members.anilla.example`),
    ).rejects.toMatchObject({code: 'auth/user-not-found'});
  });
});

describe('reset-password', () => {
  it('prints a password that signs in', async () => {
    const {id, username} = await createTestMember();

    const output = await runAdminCommand('reset-password', username);

    await expect(
      signIn(username, extractPassword(output)),
    ).resolves.toMatchObject({id});
  });

  it('invalidates the previous password', async () => {
    const {username} = await createTestMember();

    await runAdminCommand('reset-password', username);

    await expect(signIn(username, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'incorrectCredentials',
    });
  });

  it('refuses an unknown username', async () => {
    await expect(
      runAdminCommand('reset-password', newUsername),
    ).rejects.toThrow('does not exist');
  });
});

describe('update-member', () => {
  it('changes only the given fields', async () => {
    const member = await createTestMember();
    const previousFields = await readMember(member);

    await runAdminCommand(
      'update-member',
      member.username,
      '--role',
      'staff',
      '--seat',
      seatNumber,
    );

    expect(await readMember(member)).toEqual({
      ...previousFields,
      role: 'staff',
      seatNumber,
    });
  });

  it('removes the seat', async () => {
    const member = await createTestMember();

    await runAdminCommand('update-member', member.username, '--no-seat');

    expect(await readMember(member)).toMatchObject({seatNumber: null});
  });

  it("refuses another member's seat", async () => {
    await createTestMember({seatNumber, status: 'suspended'});
    const {username} = await createTestMember();

    await expect(
      runAdminCommand('update-member', username, '--seat', seatNumber),
    ).rejects.toThrow('already assigned');
  });

  it('refuses to reactivate a deleted member', async () => {
    const {username} = await createTestMember({status: 'deleted'});

    await expect(
      runAdminCommand('update-member', username, '--status', 'active'),
    ).rejects.toThrow('status "deleted"');
  });
});

describe('list-members', () => {
  it('prints a row for the member', async () => {
    const {username} = await createTestMember({
      displayName: 'Ana Ruiz',
      seatNumber: null,
      status: 'suspended',
    });

    const rows = (await runAdminCommand('list-members'))
      .split('\n')
      .map(line => line.split(/ {2,}/));

    expect(rows).toContainEqual([
      username,
      '-',
      'member',
      'suspended',
      '2019-03-12',
      'Ana Ruiz',
    ]);
  });
});
