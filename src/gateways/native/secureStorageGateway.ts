import * as Keychain from 'react-native-keychain';
import type {SecureStorageGateway} from '../SecureStorageGateway';

async function removeItem(key: string): Promise<void> {
  await Keychain.resetGenericPassword({service: key});
}

export const secureStorageGateway: SecureStorageGateway = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword('anilla', value, {
      service: key,
      // Background fetch reads the session while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service "${key}"`);
    }
  },

  removeItem,

  async clear() {
    const services = await Keychain.getAllGenericPasswordServices({
      skipUIAuth: true,
    });
    await Promise.all(services.map(removeItem));
  },
};
