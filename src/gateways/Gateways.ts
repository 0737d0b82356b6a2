import type {ComponentType} from 'react';
import type {DateTimePickerProps} from './DateTimePicker';
import type {MapViewProps} from './MapView';
import type {PushGateway} from './PushGateway';
import type {ShareGateway} from './ShareGateway';
import type {ScannerGateway} from './ScannerGateway';
import type {NotificationGateway} from './NotificationGateway';
import type {CalendarGateway} from './CalendarGateway';
import type {BrightnessGateway} from './BrightnessGateway';
import type {BiometricsGateway} from './BiometricsGateway';
import type {BackgroundFetchGateway} from './BackgroundFetchGateway';
import type {HapticsGateway} from './HapticsGateway';
import type {LinkGateway} from './LinkGateway';
import type {NetworkGateway} from './NetworkGateway';
import type {SecureStorageGateway} from './SecureStorageGateway';

/** The device features that the app uses. The entry point chooses their implementations. */
export interface Gateways {
  backgroundFetch: BackgroundFetchGateway;
  biometrics: BiometricsGateway;
  brightness: BrightnessGateway;
  calendar: CalendarGateway;
  notifications: NotificationGateway;
  scanner: ScannerGateway;
  share: ShareGateway;
  push: PushGateway;
  haptics: HapticsGateway;
  links: LinkGateway;
  network: NetworkGateway;
  secureStorage: SecureStorageGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
