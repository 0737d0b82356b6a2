import {chunk} from 'es-toolkit/array';
import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import {
  deleteAccountContract,
  DELETION_CONFIRMATION,
  listDeletedAccountsContract,
  MAX_ACCOUNT_LOOKUP_COUNT,
} from '../models/callables/account';
import {callFunction} from './callableService';
import type {FirebaseClient} from './firebaseClient';
import {eraseLocalMember, listLocalMemberIds} from './installationService';
import type {MemberClient} from './memberClient';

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
  firebase: FirebaseClient,
  secureStorage: SecureStorageGateway,
  signedInMemberId: string | null,
): Promise<string[]> {
  const signedOutIds = (await listLocalMemberIds()).filter(
    id => id !== signedInMemberId,
  );
  const erasedIds: string[] = [];
  for (const memberIds of chunk(signedOutIds, MAX_ACCOUNT_LOOKUP_COUNT)) {
    const {deletedIds} = await callFunction(
      firebase,
      listDeletedAccountsContract,
      {memberIds},
    );
    await Promise.all(
      deletedIds.map(id => eraseLocalMember(secureStorage, id)),
    );
    erasedIds.push(...deletedIds);
  }
  return erasedIds;
}
