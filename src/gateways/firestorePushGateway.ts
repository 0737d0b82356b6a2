import type {FirebaseClient} from '../services/firebaseClient';
import type {PushGateway} from './PushGateway';

export function createFirestorePushGateway(
  firebase: FirebaseClient,
): PushGateway {
  return {firebase};
}
