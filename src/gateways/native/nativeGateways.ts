import {NativeDateTimePicker} from './NativeDateTimePicker';
import {NativeMapView} from './NativeMapView';
import type {FirebaseClient} from '../../services/firebaseClient';
import {createFirestorePushGateway} from '../firestorePushGateway';
import {shareGateway} from './shareGateway';
import {scannerGateway} from './scannerGateway';
import {notificationGateway} from './notificationGateway';
import {calendarGateway} from './calendarGateway';
import {brightnessGateway} from './brightnessGateway';
import {biometricsGateway} from './biometricsGateway';
import {backgroundFetchGateway} from './backgroundFetchGateway';
import type {Gateways} from '../Gateways';
import {hapticsGateway} from './hapticsGateway';
import {linkGateway} from './linkGateway';
import {networkGateway} from './networkGateway';
import {secureStorageGateway} from './secureStorageGateway';

export function createNativeGateways(firebase: FirebaseClient): Gateways {
  return {
    backgroundFetch: backgroundFetchGateway,
    biometrics: biometricsGateway,
    brightness: brightnessGateway,
    calendar: calendarGateway,
    notifications: notificationGateway,
    scanner: scannerGateway,
    share: shareGateway,
    push: createFirestorePushGateway(firebase),
    haptics: hapticsGateway,
    links: linkGateway,
    network: networkGateway,
    secureStorage: secureStorageGateway,
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
  };
}
