import type {BiometricsGateway} from '../../src/gateways/BiometricsGateway';
import type {DeviceStorage} from './fakeState';

export type FakeBiometricsGateway = BiometricsGateway;

export function createFakeBiometricsGateway(
  deviceStorage: DeviceStorage,
): FakeBiometricsGateway {
  return {deviceStorage};
}
