import type {BackgroundFetchGateway} from '../../src/gateways/BackgroundFetchGateway';
import type {DeviceStorage} from './fakeState';

export type FakeBackgroundFetchGateway = BackgroundFetchGateway;

export function createFakeBackgroundFetchGateway(
  deviceStorage: DeviceStorage,
): FakeBackgroundFetchGateway {
  return {deviceStorage};
}
