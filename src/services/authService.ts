import {
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import {AppError, hasErrorCode} from '../models/appError';
import {verifyMembershipContract} from '../models/callables/membership';
import type {Credentials} from '../models/credentials';
import type {Member} from '../models/member';
import {callFunction} from './callableService';
import {assertOnline} from './connectivity';
import type {FirebaseClient} from './firebaseClient';
import {waitForResponse} from './request';

/** Leaves no user signed in unless the server confirms an active membership. */
export async function signInMember(
  firebase: FirebaseClient,
  email: string,
  password: string,
): Promise<Member> {
  await waitForResponse(
    signInWithEmailAndPassword(firebase.auth, email, password),
  );
  try {
    return await callFunction(firebase, verifyMembershipContract, {});
  } catch (error) {
    await signOutUser(firebase);
    throw error;
  }
}

async function reauthenticateUser(
  {auth}: FirebaseClient,
  password: string,
): Promise<{user: User; email: string}> {
  assertOnline('reauthenticateUser');
  await waitForResponse(auth.authStateReady());
  const user = auth.currentUser;
  if (!user?.email) {
    throw new AppError('sessionExpired', 'auth.currentUser.email is missing');
  }
  try {
    await waitForResponse(
      reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email, password),
      ),
    );
  } catch (error) {
    throw hasErrorCode(error, 'incorrectCredentials')
      ? new AppError('incorrectPassword', 'Auth rejected the password')
      : error;
  }
  return {user, email: user.email};
}

/** Returns the signed-in user's credentials, or rejects with `incorrectPassword`. */
export async function verifyPassword(
  firebase: FirebaseClient,
  password: string,
): Promise<Credentials> {
  const {email} = await reauthenticateUser(firebase, password);
  return {email, password};
}

/** Returns the new credentials. Auth ends the sessions on the member's other phones. */
export async function replacePassword(
  firebase: FirebaseClient,
  currentPassword: string,
  newPassword: string,
): Promise<Credentials> {
  const {user, email} = await reauthenticateUser(firebase, currentPassword);
  await waitForResponse(updatePassword(user, newPassword));
  return {email, password: newPassword};
}

export function signOutUser({auth}: FirebaseClient): Promise<void> {
  return signOut(auth);
}

/** Also reports a new refresh token, such as the one that a password change issues. */
export function watchUser(
  {auth}: FirebaseClient,
  onChange: (user: Pick<User, 'uid' | 'refreshToken'> | null) => void,
): () => void {
  return onIdTokenChanged(auth, onChange);
}
