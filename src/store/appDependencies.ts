import type {Gateways} from '../gateways/Gateways';
import type {AppConfig} from '../models/appConfig';
import type {FirebaseClient} from '../services/firebaseClient';

/** What an entry point passes to App. */
export interface AppDependencies {
  config: AppConfig;
  firebase: FirebaseClient;
  gateways: Gateways;
}
