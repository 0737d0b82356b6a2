import './preview/preview.css';
import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import appManifest from '../app.json';
import {createFirestorePushGateway} from '../src/gateways/firestorePushGateway';
import {createFirebaseClient} from '../src/services/firebaseClient';
import {startNotificationDelivery} from '../src/services/notifications/notificationDelivery';
import {connectEmulators} from './backend/connectEmulators';
import {EMULATOR_APP_CONFIG} from './backend/emulatorSettings';
import {forceLongPolling} from './backend/longPolling';
import {createFakeGateways} from './fakes/fakeGateways';
import {createFontScaleSetter} from './preview/fontScale';

const MAX_PHONE_WIDTH = 500;

function startApp(): void {
  forceLongPolling();
  const firebase = createFirebaseClient(
    EMULATOR_APP_CONFIG.firebaseOptions,
    browserLocalPersistence,
  );
  connectEmulators(firebase);

  const fakeGateways = createFakeGateways(localStorage);
  // End-to-end tests and the browser console control the preview through these globals.
  Object.assign(window, {fakeGateways, setFontScale: createFontScaleSetter()});
  window.addEventListener('online', () => fakeGateways.network.setOnline(true));
  window.addEventListener('offline', () =>
    fakeGateways.network.setOnline(false),
  );

  const dependencies = {
    config: EMULATOR_APP_CONFIG,
    firebase,
    gateways: {...fakeGateways, push: createFirestorePushGateway(firebase)},
  };
  startNotificationDelivery(dependencies);
  AppRegistry.registerComponent(appManifest.name, () => () => (
    <App {...dependencies} />
  ));
  AppRegistry.runApplication(appManifest.name, {
    rootTag: document.getElementById('root'),
  });
}

/** A frame gives the app the window size of a phone in a desktop browser. */
function showPhoneFrame(): void {
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: appManifest.displayName,
  });
  document.body.replaceChildren(frame);
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  showPhoneFrame();
} else {
  startApp();
}
