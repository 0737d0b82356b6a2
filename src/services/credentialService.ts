import * as z from 'zod';
import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import {credentialsSchema, type Credentials} from '../models/credentials';
import {idSchema} from '../models/fields';
import {parseStoredValue} from './storage/parseStoredValue';

const CREDENTIALS_KEY = 'biometricCredentials';
// A plain item, so that the app can check for credentials without a biometric prompt.
const OWNER_KEY = 'biometricCredentialsOwner';

const ownerSchema = z.object({memberId: idSchema, email: z.string()});

export async function readCredentialOwner(
  secureStorage: SecureStorageGateway,
): Promise<z.infer<typeof ownerSchema> | null> {
  return parseStoredValue(
    OWNER_KEY,
    await secureStorage.getItem(OWNER_KEY),
    ownerSchema,
  );
}

/** Shows the biometric prompt. Returns null if the system invalidated the credentials. */
export async function readCredentials(
  secureStorage: SecureStorageGateway,
): Promise<Credentials | null> {
  return parseStoredValue(
    CREDENTIALS_KEY,
    await secureStorage.getProtectedItem(CREDENTIALS_KEY),
    credentialsSchema,
  );
}

export async function removeCredentials(
  secureStorage: SecureStorageGateway,
): Promise<void> {
  await secureStorage.removeItem(CREDENTIALS_KEY);
  await secureStorage.removeItem(OWNER_KEY);
}

export async function writeCredentials(
  secureStorage: SecureStorageGateway,
  memberId: string,
  credentials: Credentials,
): Promise<void> {
  // A failed write must not leave an old password, and Android would reuse an invalidated key.
  await removeCredentials(secureStorage);
  await secureStorage.setProtectedItem(
    CREDENTIALS_KEY,
    JSON.stringify(credentials),
  );
  await secureStorage.setItem(
    OWNER_KEY,
    JSON.stringify({memberId, email: credentials.email}),
  );
}
