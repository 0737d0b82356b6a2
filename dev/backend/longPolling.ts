import {initializeApp} from 'firebase/app';
import {initializeFirestore} from 'firebase/firestore';
import {EMULATOR_APP_CONFIG} from './emulatorSettings';

/**
 * Call before createFirebaseClient. By default Firestore switches to long polling when its first
 * response is slow. The emulator then loses that response's messages, and their queries never end.
 */
export function forceLongPolling(): void {
  initializeFirestore(initializeApp(EMULATOR_APP_CONFIG.firebaseOptions), {
    experimentalForceLongPolling: true,
  });
}
