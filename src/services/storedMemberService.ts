import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import {memberSchema, type Member} from '../models/member';
import {parseStoredValue} from './storage/parseStoredValue';

// Firebase Auth contacts the server before it reports its stored user. This copy
// of the signed-in member lets the app open without waiting for the network.
const MEMBER_KEY = 'signedInMember';

export async function readStoredMember(
  secureStorage: SecureStorageGateway,
): Promise<Member | null> {
  return parseStoredValue(
    MEMBER_KEY,
    await secureStorage.getItem(MEMBER_KEY),
    memberSchema,
  );
}

export function writeStoredMember(
  secureStorage: SecureStorageGateway,
  member: Member,
): Promise<void> {
  return secureStorage.setItem(MEMBER_KEY, JSON.stringify(member));
}

export function removeStoredMember(
  secureStorage: SecureStorageGateway,
): Promise<void> {
  return secureStorage.removeItem(MEMBER_KEY);
}
