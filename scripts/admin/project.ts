import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';

export interface Project {
  auth: Auth;
  firestore: Firestore;
}

/** Runs `operation` on the project named by `--project` and prints the lines that it returns. */
export type RunCommand = (
  operation: (project: Project) => Promise<string[]>,
) => Promise<void>;

/** Connects with the application default credentials, or to the emulators that the environment names. */
export async function withProject<T>(
  projectId: string,
  operation: (project: Project) => Promise<T>,
): Promise<T> {
  const app = initializeApp({projectId}, randomUUID());
  const firestore = getFirestore(app);
  try {
    return await operation({auth: getAuth(app), firestore});
  } finally {
    await firestore.terminate();
    await deleteApp(app);
  }
}
