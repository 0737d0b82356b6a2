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

export function buildTokenEndpoint(host: string): AppConfig['tokenEndpoint'] {
  return {
    url: `http://${host}:${EMULATOR_PORTS.auth}/securetoken.googleapis.com/v1/token`,
    // The emulator does not send production's USER_NOT_FOUND.
    deletedUserError: 'INVALID_REFRESH_TOKEN',
  };
}

export const EMULATOR_APP_CONFIG: AppConfig = {
  firebaseOptions: {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    appId: 'demo-app',
  },
  tokenEndpoint: buildTokenEndpoint(LOOPBACK_HOST),
  loginEmailDomain: 'members.anilla.example',
  membershipApplicationUrl: 'https://anilla.example/apply',
};
