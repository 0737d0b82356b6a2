import {NativeModules} from 'react-native';
import {createNativeDependencies} from '../src/gateways/native/nativeDependencies';
import {registerNativeApp} from '../src/registerNativeApp';
import {connectEmulators} from './backend/connectEmulators';
import {
  buildTokenEndpoint,
  EMULATOR_APP_CONFIG,
} from './backend/emulatorSettings';
import {forceLongPolling} from './backend/longPolling';

// The emulators run on the computer that serves this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  .hostname;

forceLongPolling();
const dependencies = createNativeDependencies({
  ...EMULATOR_APP_CONFIG,
  tokenEndpoint: buildTokenEndpoint(metroHost),
});
connectEmulators(dependencies.firebase, metroHost);

registerNativeApp(dependencies);
