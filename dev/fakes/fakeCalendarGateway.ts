import type {CalendarGateway} from '../../src/gateways/CalendarGateway';
import type {DeviceStorage} from './fakeState';

export type FakeCalendarGateway = CalendarGateway;

export function createFakeCalendarGateway(
  deviceStorage: DeviceStorage,
): FakeCalendarGateway {
  return {deviceStorage};
}
