import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import {readCredentialOwner, removeCredentials} from './credentialService';
import {generateId} from './ids';
import {removeRefreshToken} from './refreshTokenService';
import {openInstallationDatabase, openMemberStorage} from './storage/databases';

const INSTALLATION_ID_KEY = 'installationId';
// AsyncStorage cannot list its databases, so each member database has a key here.
const MEMBER_KEY_PREFIX = 'member/';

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
  await removeCredentials(secureStorage);
  await secureStorage.clear();
  const installationId = generateId();
  await database.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export function registerLocalMember(memberId: string): Promise<void> {
  return openInstallationDatabase().setItem(
    MEMBER_KEY_PREFIX + memberId,
    'true',
  );
}

/** Returns the ids of the members who have a database on this phone. */
export async function listLocalMemberIds(): Promise<string[]> {
  const keys = await openInstallationDatabase().getAllKeys();
  return keys
    .filter(key => key.startsWith(MEMBER_KEY_PREFIX))
    .map(key => key.slice(MEMBER_KEY_PREFIX.length));
}

/** Removes all data of `memberId` from this phone, including unsynced records and drafts. */
export async function eraseLocalMember(
  secureStorage: SecureStorageGateway,
  memberId: string,
): Promise<void> {
  const storage = await openMemberStorage(memberId);
  await storage.removeByPrefix('');
  if ((await readCredentialOwner(secureStorage))?.memberId === memberId) {
    await removeCredentials(secureStorage);
  }
  // These go last, so that an interrupted erasure is repeated.
  await removeRefreshToken(secureStorage, memberId);
  await openInstallationDatabase().removeItem(MEMBER_KEY_PREFIX + memberId);
}
