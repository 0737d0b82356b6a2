import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import {
  getFirestore as getFirestoreLite,
  setLogLevel as setFirestoreLiteLogLevel,
  type Firestore as FirestoreLite,
} from 'firebase/firestore/lite';
import {getFunctions, type Functions} from 'firebase/functions';

const FUNCTIONS_REGION = 'us-central1';

/** The services of one Firebase app. They share its signed-in user. */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  /** For record sync, which has its own cache and queue and needs no listener. */
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  // Firestore Lite would log the body of each failed request, which holds private records.
  setFirestoreLiteLogLevel('silent');
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    // Given a region, the SDK expects `new URL(region)` to throw. React Native's URL does not,
    // so the SDK would send callables to an empty origin.
    functions: getFunctions(
      app,
      `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
    ),
  };
}

const offlineInstances = new WeakSet<Firestore>();

/** Toggling the network skips Firestore's reconnection backoff of several seconds. */
export async function setFirestoreOnline(
  {firestore}: FirebaseClient,
  isOnline: boolean,
): Promise<void> {
  if (!isOnline) {
    offlineInstances.add(firestore);
    await disableNetwork(firestore);
  } else if (offlineInstances.has(firestore)) {
    // On an enabled instance, enableNetwork opens a second stream, and queries then never resolve.
    offlineInstances.delete(firestore);
    await enableNetwork(firestore);
  }
}
