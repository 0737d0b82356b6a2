import 'react-native-get-random-values';
import {getReactNativePersistence} from 'firebase/auth';
import type {AppConfig} from '../../models/appConfig';
import {createFirebaseClient} from '../../services/firebaseClient';
import type {AppDependencies} from '../../store/appDependencies';
import {createNativeGateways} from './nativeGateways';
import {secureStorageGateway} from './secureStorageGateway';

export function createNativeDependencies(config: AppConfig): AppDependencies {
  const firebase = createFirebaseClient(
    config.firebaseOptions,
    getReactNativePersistence(secureStorageGateway),
  );
  return {config, firebase, gateways: createNativeGateways(firebase)};
}
