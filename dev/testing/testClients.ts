import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {buildLoginEmail} from '../../src/domain/username';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/services/firebaseClient';
import {generateId} from '../../src/services/ids';
import {connectEmulators} from '../backend/connectEmulators';
import {EMULATOR_APP_CONFIG} from '../backend/emulatorSettings';
import {TEST_PASSWORD} from '../seed/logins';

const openClients: FirebaseClient[] = [];

export function createSignedOutClient(): FirebaseClient {
  const client = createFirebaseClient(
    EMULATOR_APP_CONFIG.firebaseOptions,
    inMemoryPersistence,
    generateId(),
  );
  connectEmulators(client);
  openClients.push(client);
  return client;
}

/** Signs in to Auth only, so it also works for a suspended member. */
export async function createSignedInClient({
  username,
}: {
  username: string;
}): Promise<FirebaseClient> {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(
    client.auth,
    buildLoginEmail(username, EMULATOR_APP_CONFIG.loginEmailDomain),
    TEST_PASSWORD,
  );
  return client;
}

export async function closeTestClients(): Promise<void> {
  await Promise.all(
    openClients.splice(0).map(client => deleteApp(client.auth.app)),
  );
}
