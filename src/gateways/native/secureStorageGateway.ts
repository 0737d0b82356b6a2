import {t} from 'i18next';
import * as Keychain from 'react-native-keychain';
import * as z from 'zod';
import {AppError} from '../../models/appError';
import type {SecureStorageGateway} from '../SecureStorageGateway';

const keychainErrorSchema = z.object({code: z.string()});

function hasKeychainCode(error: unknown, code: Keychain.ERROR_CODE): boolean {
  return keychainErrorSchema.safeParse(error).data?.code === code;
}

function convertPromptError(error: unknown): AppError {
  const isCancelled = hasKeychainCode(error, Keychain.ERROR_CODE.AUTH_CANCELED);
  return new AppError(
    isCancelled ? 'biometricsCancelled' : 'biometricsFailed',
    `Keychain authentication failed: ${error}`,
  );
}

function buildProtectedOptions(key: string): Keychain.GetOptions {
  return {
    service: key,
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: {
      title: t('lock:prompt.signIn'),
      cancel: t('actions.cancel'),
    },
  };
}

async function readValue(options: Keychain.GetOptions): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword(options);
  return credentials ? credentials.password : null;
}

async function writeValue(
  value: string,
  options: Keychain.SetOptions,
): Promise<void> {
  if (!(await Keychain.setGenericPassword('anilla', value, options))) {
    throw new Error(
      `setGenericPassword failed for service "${options.service}"`,
    );
  }
}

async function removeItem(key: string): Promise<void> {
  await Keychain.resetGenericPassword({service: key});
}

export const secureStorageGateway: SecureStorageGateway = {
  getItem: key => readValue({service: key}),

  setItem: (key, value) =>
    writeValue(value, {
      service: key,
      // Background fetch reads the session while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),

  async getProtectedItem(key) {
    try {
      return await readValue(buildProtectedOptions(key));
    } catch (error) {
      if (hasKeychainCode(error, Keychain.ERROR_CODE.AUTH_INVALIDATED)) {
        return null;
      }
      throw convertPromptError(error);
    }
  },

  async setProtectedItem(key, value) {
    try {
      await writeValue(value, {
        ...buildProtectedOptions(key),
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM,
      });
    } catch (error) {
      throw convertPromptError(error);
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
