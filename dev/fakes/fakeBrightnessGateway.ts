import type {BrightnessGateway} from '../../src/gateways/BrightnessGateway';
import type {DeviceStorage} from './fakeState';

export type FakeBrightnessGateway = BrightnessGateway;

export function createFakeBrightnessGateway(
  deviceStorage: DeviceStorage,
): FakeBrightnessGateway {
  return {deviceStorage};
}
