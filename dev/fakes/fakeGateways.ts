import type {Gateways} from '../../src/gateways/Gateways';
import {
  createFakeHapticsGateway,
  type FakeHapticsGateway,
} from './fakeHapticsGateway';
import {createFakeLinkGateway, type FakeLinkGateway} from './fakeLinkGateway';
import {
  createFakeNetworkGateway,
  type FakeNetworkGateway,
} from './fakeNetworkGateway';
import {createFakeSecureStorageGateway} from './fakeSecureStorageGateway';
import type {DeviceStorage} from './fakeState';

export interface FakeGateways extends Gateways {
  haptics: FakeHapticsGateway;
  links: FakeLinkGateway;
  network: FakeNetworkGateway;
}

export function createFakeGateways(deviceStorage: DeviceStorage): FakeGateways {
  return {
    haptics: createFakeHapticsGateway(),
    links: createFakeLinkGateway(),
    network: createFakeNetworkGateway(deviceStorage),
    secureStorage: createFakeSecureStorageGateway(deviceStorage),
  };
}
