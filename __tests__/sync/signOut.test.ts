import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {onlineManager} from '@tanstack/react-query';
import {EMULATOR_APP_CONFIG} from '../../dev/backend/emulatorSettings';
import {readServerRecords} from '../../dev/backend/serverData';
import {createFakeBiometricsGateway} from '../../dev/fakes/fakeBiometricsGateway';
import {createFakeNotificationGateway} from '../../dev/fakes/fakeNotificationGateway';
import {createFakePushGateway} from '../../dev/fakes/fakePushGateway';
import {createFakeSecureStorageGateway} from '../../dev/fakes/fakeSecureStorageGateway';
import {createMemoryDeviceStorage} from '../../dev/fakes/fakeState';
import {TEST_PASSWORD} from '../../dev/seed/logins';
import {buildTasting} from '../../dev/testing/builders';
import {commitTastings} from '../../dev/testing/recordChanges';
import {createSignedOutClient} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {createSessionStore} from '../../src/store/sessionStore';

let firebase;
let sessionStore;

/** createFakeGateways imports React Native components, which this Jest project cannot load. */
function createSessionGateways() {
  const deviceStorage = createMemoryDeviceStorage();
  const biometrics = createFakeBiometricsGateway(deviceStorage);
  return {
    biometrics,
    secureStorage: createFakeSecureStorageGateway(deviceStorage, biometrics),
    notifications: createFakeNotificationGateway(deviceStorage),
    push: createFakePushGateway(deviceStorage),
    share: {removeTemporaryFiles: async () => {}},
  };
}

beforeEach(() => {
  firebase = createSignedOutClient();
  sessionStore = createSessionStore({
    config: EMULATOR_APP_CONFIG,
    firebase,
    gateways: createSessionGateways(),
  });
});

afterEach(() => sessionStore.getState().stopSession());

async function signInAndSync(member) {
  await sessionStore.getState().signIn(member.username, TEST_PASSWORD);
  const {session} = sessionStore.getState().phase;
  await session.syncStore.getState().requestSync();
  return session;
}

async function signOutWithTwoPendingTastings(member) {
  const session = await signInAndSync(member);
  onlineManager.setOnline(false);
  await commitTastings(session.records, [buildTasting(), buildTasting()]);
  await sessionStore.getState().signOut('requested');
  onlineManager.setOnline(true);
}

async function signOutWithFiveSyncedTastings(member) {
  const session = await signInAndSync(member);
  await commitTastings(
    session.records,
    Array.from({length: 5}, () => buildTasting()),
  );
  await session.storage.writeValue('cache/letters', []);
  await session.syncStore.getState().requestSync();
  await sessionStore.getState().signOut('requested');
}

describe('after sign-out', () => {
  it('pending tastings upload at the next sign-in', async () => {
    const member = await createTestMember();
    await signOutWithTwoPendingTastings(member);

    await signInAndSync(member);

    expect(await readServerRecords(member.id, 'tastings')).toHaveLength(2);
  });

  it('pending tastings do not pass to the next member who signs in', async () => {
    const staff = await createTestMember({role: 'staff'});
    await signOutWithTwoPendingTastings(await createTestMember());

    const staffSession = await signInAndSync(staff);

    expect(staffSession.records.listRecords('tastings')).toEqual([]);
    expect(await readServerRecords(staff.id, 'tastings')).toEqual([]);
  });

  it('the phone holds no synced record, cursor or cache', async () => {
    const member = await createTestMember();

    await signOutWithFiveSyncedTastings(member);

    const keys = await createAsyncStorage(`member-${member.id}`).getAllKeys();
    expect(keys.filter(key => !key.startsWith('setting/'))).toEqual([
      'formatVersion',
    ]);
  });

  it('synced tastings return at the next sign-in', async () => {
    const member = await createTestMember();
    await signOutWithFiveSyncedTastings(member);

    const session = await signInAndSync(member);

    expect(session.records.listRecords('tastings')).toHaveLength(5);
  });
});
