import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import {generateId} from './ids';
import {openInstallationDatabase} from './storage/databases';

const INSTALLATION_ID_KEY = 'installationId';

/** Returns the installation id, and creates it on the first launch. */
export async function prepareInstallation(
  secureStorage: SecureStorageGateway,
): Promise<string> {
  const database = openInstallationDatabase();
  const storedId = await database.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  // The iOS keychain survives an uninstall.
  await secureStorage.clear();
  const installationId = generateId();
  await database.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
