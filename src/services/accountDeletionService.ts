import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import type {AppConfig} from '../models/appConfig';
import {
  deleteAccountContract,
  DELETION_CONFIRMATION,
} from '../models/callables/account';
import {eraseLocalMember, listLocalMemberIds} from './installationService';
import type {MemberClient} from './memberClient';
import {
  fetchTokenStatus,
  readRefreshToken,
  removeRefreshToken,
} from './refreshTokenService';

const DELETION_TIMEOUT_MS = 60_000;

export async function deleteAccount(client: MemberClient): Promise<void> {
  await client.callFunction(
    deleteAccountContract,
    {confirmation: DELETION_CONFIRMATION},
    DELETION_TIMEOUT_MS,
  );
}

/** Erases the local data of signed-out members whose accounts were deleted, and returns their ids. */
export async function eraseDeletedLocalMembers(
  config: AppConfig,
  secureStorage: SecureStorageGateway,
  signedInMemberId: string | null,
): Promise<string[]> {
  const signedOutIds = (await listLocalMemberIds()).filter(
    id => id !== signedInMemberId,
  );
  const erasedIds: string[] = [];
  for (const memberId of signedOutIds) {
    const refreshToken = await readRefreshToken(secureStorage, memberId);
    const tokenStatus =
      refreshToken && (await fetchTokenStatus(config, refreshToken));
    if (tokenStatus === 'userDeleted') {
      await eraseLocalMember(secureStorage, memberId);
      erasedIds.push(memberId);
    } else if (tokenStatus === 'revoked') {
      await removeRefreshToken(secureStorage, memberId);
    }
  }
  return erasedIds;
}
