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
import {
  createFakeSecureStorageGateway,
  type FakeSecureStorageGateway,
} from './fakeSecureStorageGateway';
import {
  createFakeBackgroundFetchGateway,
  type FakeBackgroundFetchGateway,
} from './fakeBackgroundFetchGateway';
import {
  createFakeBiometricsGateway,
  type FakeBiometricsGateway,
} from './fakeBiometricsGateway';
import {
  createFakeBrightnessGateway,
  type FakeBrightnessGateway,
} from './fakeBrightnessGateway';
import {
  createFakeCalendarGateway,
  type FakeCalendarGateway,
} from './fakeCalendarGateway';
import {
  createFakeNotificationGateway,
  type FakeNotificationGateway,
} from './fakeNotificationGateway';
import {
  createFakeScannerGateway,
  type FakeScannerGateway,
} from './fakeScannerGateway';
import {
  createFakeShareGateway,
  type FakeShareGateway,
} from './fakeShareGateway';
import {createFakePushGateway, type FakePushGateway} from './fakePushGateway';
import type {DeviceStorage} from './fakeState';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {PreviewMapView} from './PreviewMapView';

export interface FakeGateways extends Gateways {
  backgroundFetch: FakeBackgroundFetchGateway;
  biometrics: FakeBiometricsGateway;
  brightness: FakeBrightnessGateway;
  calendar: FakeCalendarGateway;
  notifications: FakeNotificationGateway;
  scanner: FakeScannerGateway;
  share: FakeShareGateway;
  push: FakePushGateway;
  haptics: FakeHapticsGateway;
  links: FakeLinkGateway;
  network: FakeNetworkGateway;
  secureStorage: FakeSecureStorageGateway;
}

export function createFakeGateways(deviceStorage: DeviceStorage): FakeGateways {
  const biometrics = createFakeBiometricsGateway(deviceStorage);
  return {
    backgroundFetch: createFakeBackgroundFetchGateway(deviceStorage),
    biometrics,
    brightness: createFakeBrightnessGateway(),
    calendar: createFakeCalendarGateway(deviceStorage),
    notifications: createFakeNotificationGateway(deviceStorage),
    scanner: createFakeScannerGateway(deviceStorage),
    share: createFakeShareGateway(),
    push: createFakePushGateway(deviceStorage),
    haptics: createFakeHapticsGateway(),
    links: createFakeLinkGateway(),
    network: createFakeNetworkGateway(deviceStorage),
    secureStorage: createFakeSecureStorageGateway(deviceStorage, biometrics),
    DateTimePicker: FakeDateTimePicker,
    MapView: PreviewMapView,
  };
}
