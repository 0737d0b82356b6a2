import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {EMULATOR_APP_CONFIG} from '../../dev/backend/emulatorSettings';
import {createFakeGateways} from '../../dev/fakes/fakeGateways';
import {createMemoryDeviceStorage} from '../../dev/fakes/fakeState';
import {createFakeBackend} from '../../dev/jest/fakeBackend';
import {buildMember, buildTasting} from '../../dev/testing/builders';
import {commitTastings} from '../../dev/testing/recordChanges';
import {AppError} from '../models/appError';
import {signOutUser, watchUser} from '../services/authService';
import {disableBiometrics, enableBiometrics} from './biometricSettings';
import {createSessionStore} from './sessionStore';

let backend;
let gateways;
let store;

const getSession = () => store.getState().phase.session;
const hasSavedCredentials = () =>
  gateways.secureStorage.listKeys().includes('biometricCredentials');
const listStoredKeys = () => createAsyncStorage('member-elena').getAllKeys();

/** Signs in with biometrics enabled and one pending tasting. */
beforeEach(async () => {
  backend = createFakeBackend({
    member: buildMember({id: 'elena'}),
  });
  gateways = createFakeGateways(createMemoryDeviceStorage());
  gateways.biometrics.enrolBiometrics();
  store = createSessionStore({
    config: EMULATOR_APP_CONFIG,
    firebase: {},
    gateways,
  });
  await store.getState().restoreSession();
  await store.getState().signIn('elena', 'secret');
  jest
    .mocked(watchUser)
    .mock.lastCall[1]({uid: 'elena', refreshToken: 'token'});
  await enableBiometrics(
    gateways,
    getSession(),
    getSession().lockStore.getState().offerCredentials,
  );
  backend.recordServer.isReachable = false;
  await commitTastings(getSession().records, [buildTasting({id: 'pending'})]);
});

afterEach(() => store.getState().stopSession());

async function switchMember() {
  await store.getState().signOut('requested');
  backend.signInMember.mockResolvedValue(buildMember({id: 'tom'}));
  await store.getState().signIn('tom', 'other-secret');
}

describe('saved credentials', () => {
  it('sign in without typing', async () => {
    await store.getState().signOut('requested');
    backend.signInMember.mockClear();

    await store.getState().signInWithBiometrics();

    expect(backend.signInMember).toHaveBeenCalledWith(
      {},
      'elena@members.anilla.example',
      'secret',
    );
  });

  it('follow a newly typed password', async () => {
    await store.getState().signOut('sessionExpired');
    await store.getState().signIn('elena', 'reset-secret');
    await store.getState().signOut('requested');

    await store.getState().signInWithBiometrics();

    expect(backend.signInMember.mock.lastCall[2]).toBe('reset-secret');
  });

  it('are removed when the lock is turned off', async () => {
    await disableBiometrics(gateways, getSession());

    expect(hasSavedCredentials()).toBe(false);
  });

  it.each(['accountSuspended', 'accountDeleted'])(
    'are removed by a sign-out for %s',
    async reason => {
      await store.getState().signOut(reason);

      expect(hasSavedCredentials()).toBe(false);
    },
  );

  it.each([
    {code: 'incorrectCredentials', areKept: false},
    {code: 'accountSuspended', areKept: false},
    {code: 'connectionNeeded', areKept: true},
  ])(
    'after a biometric sign-in fails with $code: kept is $areKept',
    async ({code, areKept}) => {
      await store.getState().signOut('requested');
      backend.signInMember.mockRejectedValue(new AppError(code, 'refused'));

      await Promise.allSettled([store.getState().signInWithBiometrics()]);

      expect(hasSavedCredentials()).toBe(areKept);
    },
  );

  it('are kept after a mistyped password', async () => {
    await store.getState().signOut('requested');
    backend.signInMember.mockRejectedValue(
      new AppError('incorrectCredentials', 'refused'),
    );

    await Promise.allSettled([store.getState().signIn('elena', 'secert')]);

    expect(hasSavedCredentials()).toBe(true);
  });

  it('are removed when another member signs in', async () => {
    await switchMember();

    expect(hasSavedCredentials()).toBe(false);
  });

  it('are refused after the enrolled biometrics change', async () => {
    await store.getState().signOut('requested');
    gateways.biometrics.enrolBiometrics();

    await expect(store.getState().signInWithBiometrics()).rejects.toMatchObject(
      {code: 'biometricsChanged'},
    );
  });
});

describe('the first launch after a reinstall', () => {
  beforeEach(async () => {
    store.getState().stopSession();
    await createAsyncStorage('installation').clear();
    await store.getState().restoreSession();
  });

  it('is signed out', () => {
    expect(store.getState().phase.status).toBe('signedOut');
  });

  it('empties the keychain', () => {
    expect(gateways.secureStorage.listKeys()).toEqual([]);
  });
});

describe('signIn', () => {
  it('leaves no session for the next launch if the database cannot be opened', async () => {
    await store.getState().signOut('requested');
    await createAsyncStorage('member-elena').setItem('formatVersion', '99');

    await Promise.allSettled([store.getState().signIn('elena', 'secret')]);
    await store.getState().restoreSession();

    expect(store.getState().phase.status).toBe('signedOut');
  });
});

describe('signOut', () => {
  it('unregisters push before Auth signs out', async () => {
    const steps = [];
    gateways.push.unregister = async () => steps.push('unregister');
    jest
      .mocked(signOutUser)
      .mockImplementation(async () => steps.push('signOutUser'));

    await store.getState().signOut('requested');

    expect(steps).toEqual(['unregister', 'signOutUser']);
  });

  it('removes the refresh token', async () => {
    await store.getState().signOut('requested');

    expect(gateways.secureStorage.listKeys()).not.toContain(
      'refreshToken-elena',
    );
  });

  it('ignores a late deletion result of the previous session', async () => {
    const previousSession = getSession();
    await switchMember();

    await previousSession.signOut('accountDeleted');

    expect(getSession().memberId).toBe('tom');
  });
});

describe('eraseDeletedAccounts', () => {
  function mockTokenRefusal(message) {
    return jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(Response.json({error: {message}}, {status: 400}));
  }

  const {deletedUserError} = EMULATOR_APP_CONFIG.tokenEndpoint;

  it('keeps pending records after a password reset', async () => {
    mockTokenRefusal('TOKEN_EXPIRED');
    await store.getState().signOut('sessionExpired');

    await store.getState().eraseDeletedAccounts();

    expect(await listStoredKeys()).toContain('record/tastings/pending');
  });

  it.each(['sessionExpired', 'notMember'])(
    'erases a deleted user after %s',
    async reason => {
      mockTokenRefusal(deletedUserError);
      await store.getState().signOut(reason);

      await store.getState().eraseDeletedAccounts();

      expect(await listStoredKeys()).toEqual([]);
    },
  );

  it('checks again after a failed request', async () => {
    mockTokenRefusal(deletedUserError).mockRejectedValueOnce(
      new TypeError('Network request failed'),
    );
    await store.getState().signOut('sessionExpired');
    await Promise.allSettled([store.getState().eraseDeletedAccounts()]);

    await store.getState().eraseDeletedAccounts();

    expect(await listStoredKeys()).toEqual([]);
  });
});
