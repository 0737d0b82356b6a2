import * as Keychain from 'react-native-keychain';
import {secureStorageGateway} from './secureStorageGateway';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {BIOMETRY_CURRENT_SET: 'BiometryCurrentSet'},
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY:
      'AccessibleWhenPasscodeSetThisDeviceOnly',
  },
  ERROR_CODE: {
    AUTH_CANCELED: 'E_AUTH_CANCELED',
    AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
  },
  STORAGE_TYPE: {
    AES_GCM: 'KeystoreAESGCM',
    AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
  },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);

describe('secureStorageGateway', () => {
  it.each([
    [{password: 'value'}, 'value'],
    [false, null],
  ])('reads result %j as %j', async (result, expectedValue) => {
    keychain.getGenericPassword.mockResolvedValue(result);

    expect(await secureStorageGateway.getItem('key')).toBe(expectedValue);
  });

  it('rejects a write that the keychain refuses', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorageGateway.setItem('key', 'value')).rejects.toThrow(
      'service "key"',
    );
  });

  it('binds a protected item to this device and its current biometrics', async () => {
    keychain.setGenericPassword.mockResolvedValue({service: 'key'});

    await secureStorageGateway.setProtectedItem('key', 'value');

    expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
    });
  });

  it('reads an item that Android invalidated as missing', async () => {
    keychain.getGenericPassword.mockRejectedValue({code: 'E_AUTH_INVALIDATED'});

    expect(await secureStorageGateway.getProtectedItem('key')).toBeNull();
  });

  it.each([
    ['E_AUTH_CANCELED', 'biometricsCancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'biometricsFailed'],
  ])('maps read error %s to %s', async (keychainCode, code) => {
    keychain.getGenericPassword.mockRejectedValue({code: keychainCode});

    await expect(
      secureStorageGateway.getProtectedItem('key'),
    ).rejects.toMatchObject({code});
  });

  it('reports a write prompt that was cancelled on Android', async () => {
    keychain.setGenericPassword.mockRejectedValue({code: 'E_AUTH_CANCELED'});

    await expect(
      secureStorageGateway.setProtectedItem('key', 'value'),
    ).rejects.toMatchObject({code: 'biometricsCancelled'});
  });

  it('clears every listed service', async () => {
    keychain.getAllGenericPasswordServices.mockResolvedValue([
      'first',
      'second',
    ]);

    await secureStorageGateway.clear();

    expect(keychain.resetGenericPassword.mock.calls).toEqual([
      [{service: 'first'}],
      [{service: 'second'}],
    ]);
  });
});
