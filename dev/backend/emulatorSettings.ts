import firebaseConfig from '../../firebase.json';
import type {AppConfig} from '../../src/models/appConfig';

/** The "demo-" prefix stops the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-anilla';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export const EMULATOR_APP_CONFIG: AppConfig = {
  firebaseOptions: {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    appId: 'demo-app',
  },
  loginEmailDomain: 'members.anilla.example',
  membershipApplicationUrl: 'https://anilla.example/apply',
};
