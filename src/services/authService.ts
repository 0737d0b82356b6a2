import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {verifyMembershipContract} from '../models/callables/membership';
import type {Member} from '../models/member';
import {callFunction} from './callableService';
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

export function signOutUser({auth}: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export function watchUserId(
  {auth}: FirebaseClient,
  onChange: (userId: string | undefined) => void,
): () => void {
  return onAuthStateChanged(auth, user => onChange(user?.uid));
}
