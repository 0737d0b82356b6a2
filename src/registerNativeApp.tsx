import './i18n/i18n';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import appManifest from '../app.json';
import {registerNotifeeHandlers} from './gateways/native/notificationGateway';
import {startNotificationDelivery} from './services/notifications/notificationDelivery';
import type {AppDependencies} from './store/appDependencies';

/** Registers the root component, and the tasks that the system can run without it. */
export function registerNativeApp(dependencies: AppDependencies): void {
  registerNotifeeHandlers();
  startNotificationDelivery(dependencies);
  AppRegistry.registerComponent(appManifest.name, () => () => (
    <App {...dependencies} />
  ));
}
