import type {HapticsGateway} from './HapticsGateway';
import type {LinkGateway} from './LinkGateway';
import type {NetworkGateway} from './NetworkGateway';
import type {SecureStorageGateway} from './SecureStorageGateway';

/** The device features that the app uses. The entry point chooses their implementations. */
export interface Gateways {
  haptics: HapticsGateway;
  links: LinkGateway;
  network: NetworkGateway;
  secureStorage: SecureStorageGateway;
}
