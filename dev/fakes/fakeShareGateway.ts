import type {ShareGateway} from '../../src/gateways/ShareGateway';
import type {DeviceStorage} from './fakeState';

export type FakeShareGateway = ShareGateway;

export function createFakeShareGateway(
  deviceStorage: DeviceStorage,
): FakeShareGateway {
  return {deviceStorage};
}
