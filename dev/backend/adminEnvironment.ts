import {EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID} from './emulatorSettings';

/** Stops firebase-admin from probing the cloud metadata server. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:disabled`,
};

/** Points firebase-admin at the emulators. */
export const ADMIN_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
};
