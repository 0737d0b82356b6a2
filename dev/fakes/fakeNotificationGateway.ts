import type {NotificationGateway} from '../../src/gateways/NotificationGateway';
import type {DeviceStorage} from './fakeState';

export type FakeNotificationGateway = NotificationGateway;

export function createFakeNotificationGateway(
  deviceStorage: DeviceStorage,
): FakeNotificationGateway {
  return {deviceStorage};
}
