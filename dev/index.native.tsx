import {AppRegistry, NativeModules} from 'react-native';
import {App} from '../App';
import appManifest from '../app.json';
import {createNativeDependencies} from '../src/gateways/native/nativeDependencies';
import {connectEmulators} from './backend/connectEmulators';
import {EMULATOR_APP_CONFIG} from './backend/emulatorSettings';

// The emulators run on the computer that serves this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  .hostname;

const dependencies = createNativeDependencies(EMULATOR_APP_CONFIG);
connectEmulators(dependencies.firebase, metroHost);

AppRegistry.registerComponent(appManifest.name, () => () => (
  <App {...dependencies} />
));
