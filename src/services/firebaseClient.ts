import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

/** The services of one Firebase app. They share its signed-in user. */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** Toggling the network skips Firestore's reconnection backoff of several seconds. */
export function setFirestoreOnline(
  {firestore}: FirebaseClient,
  isOnline: boolean,
): Promise<void> {
  return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
}
