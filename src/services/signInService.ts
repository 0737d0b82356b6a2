import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import {AppError, hasErrorCode} from '../models/appError';
import type {Credentials} from '../models/credentials';
import type {Member} from '../models/member';
import {signInMember} from './authService';
import {assertOnline} from './connectivity';
import {
  readCredentialOwner,
  readCredentials,
  removeCredentials,
} from './credentialService';
import type {FirebaseClient} from './firebaseClient';

/** The refusals after which an account's saved credentials must be removed. */
export const MEMBERSHIP_ERROR_CODES = [
  'accountSuspended',
  'accountDeleted',
  'notMember',
] as const;

/** Also removes saved credentials that belong to another member or to a refused account. */
export async function signInWithCredentials(
  firebase: FirebaseClient,
  secureStorage: SecureStorageGateway,
  {email, password}: Credentials,
): Promise<Member> {
  const owner = await readCredentialOwner(secureStorage);
  try {
    const member = await signInMember(firebase, email, password);
    if (owner?.memberId !== member.id) {
      await removeCredentials(secureStorage);
    }
    return member;
  } catch (error) {
    const isRefused = MEMBERSHIP_ERROR_CODES.some(code =>
      hasErrorCode(error, code),
    );
    if (isRefused && owner?.email === email) {
      await removeCredentials(secureStorage);
    }
    throw error;
  }
}

export async function signInWithSavedCredentials(
  firebase: FirebaseClient,
  secureStorage: SecureStorageGateway,
): Promise<Member> {
  assertOnline('signInWithSavedCredentials');
  const credentials = await readCredentials(secureStorage);
  if (!credentials) {
    await removeCredentials(secureStorage);
    throw new AppError(
      'biometricsChanged',
      'The saved credentials were invalidated',
    );
  }
  try {
    return await signInWithCredentials(firebase, secureStorage, credentials);
  } catch (error) {
    if (hasErrorCode(error, 'incorrectCredentials')) {
      await removeCredentials(secureStorage);
      throw new AppError(
        'savedPasswordRejected',
        'Auth rejected the saved credentials',
      );
    }
    throw error;
  }
}
