import {
  readPushToken,
  writeServerMessage,
} from '../../dev/backend/serverNotifications';
import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {buildPushMessage} from '../../dev/testing/notificationBuilders';
import {createSignedInClient} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {createFirestorePushGateway} from '../../src/gateways/firestorePushGateway';
import {MemberStorage} from '../../src/services/storage/MemberStorage';

let member;

beforeEach(async () => {
  // The gatherings and letters of other tests would otherwise notify this member.
  member = await createTestMember({
    notifyPrefs: {gatherings: false, letters: false},
  });
});

async function registerInstallation(installationId = 'phone') {
  const gateway = createFirestorePushGateway(
    await createSignedInClient(member),
  );
  const storage = await MemberStorage.open(createMemoryDatabase());
  const recipient = {memberId: member.id, installationId, storage};
  const deliveredTitles = [];
  gateway.onMessage(async ({event}) => deliveredTitles.push(event.title));
  await gateway.register(recipient);
  return {
    gateway,
    recipient,
    deliveredTitles,
    fetchMessages: () => gateway.fetchMessages(recipient),
  };
}

function writeMessage(title, createdAt?) {
  return writeServerMessage(
    buildPushMessage({
      memberId: member.id,
      event: {type: 'letterIssued', letterId: title, title},
    }),
    createdAt,
  );
}

describe('firestorePushGateway', () => {
  it('stores the installation id in pushToken', async () => {
    await registerInstallation('installation1');

    expect(await readPushToken(member.id)).toBe('installation1');
  });

  it('delivers the messages since registration, oldest first', async () => {
    await writeMessage('earlier');
    const {fetchMessages, deliveredTitles} = await registerInstallation();
    await writeMessage('first');
    await writeMessage('second');

    await fetchMessages();

    expect(deliveredTitles).toEqual(['first', 'second']);
  });

  it('delivers a message that commits after a newer one was fetched', async () => {
    const {fetchMessages, deliveredTitles} = await registerInstallation();
    await writeMessage('newer');
    await fetchMessages();
    await writeMessage('older', new Date(Date.now() - 60_000));

    await fetchMessages();

    expect(deliveredTitles).toEqual(['newer', 'older']);
  });

  it('delivers a message once when two fetches overlap', async () => {
    const {fetchMessages, deliveredTitles} = await registerInstallation();
    await writeMessage('first');

    await Promise.all([fetchMessages(), fetchMessages()]);

    expect(deliveredTitles).toEqual(['first']);
  });

  it('delivers to a second installation after the first has fetched and unregistered', async () => {
    const phone = await registerInstallation('phone');
    const tablet = await registerInstallation('tablet');
    await writeMessage('first');
    await phone.fetchMessages();
    await phone.gateway.unregister(phone.recipient);

    await tablet.fetchMessages();

    expect(tablet.deliveredTitles).toEqual(['first']);
  });

  it('delivers nothing after sign-out has closed the storage', async () => {
    const {recipient, fetchMessages, deliveredTitles} =
      await registerInstallation();
    await writeMessage('first');
    recipient.storage.close();

    await Promise.allSettled([fetchMessages()]);

    expect(deliveredTitles).toEqual([]);
  });
});
