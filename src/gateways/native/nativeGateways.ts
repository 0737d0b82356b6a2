import type {Gateways} from '../Gateways';
import {hapticsGateway} from './hapticsGateway';
import {linkGateway} from './linkGateway';
import {networkGateway} from './networkGateway';
import {secureStorageGateway} from './secureStorageGateway';

export function createNativeGateways(): Gateways {
  return {
    haptics: hapticsGateway,
    links: linkGateway,
    network: networkGateway,
    secureStorage: secureStorageGateway,
  };
}
