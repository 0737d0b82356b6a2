import type {PushGateway} from '../../src/gateways/PushGateway';
import type {DeviceStorage} from './fakeState';

export type FakePushGateway = PushGateway;

export function createFakePushGateway(
  deviceStorage: DeviceStorage,
): FakePushGateway {
  return {deviceStorage};
}
