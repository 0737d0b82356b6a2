import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  LOGIN_EMAIL_DOMAIN,
  MEMBERSHIP_APPLICATION_URL,
} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeDependencies} from './src/gateways/native/nativeDependencies';
import {parseAppConfig} from './src/models/appConfig';

const dependencies = createNativeDependencies(
  parseAppConfig({
    FIREBASE_API_KEY,
    FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID,
    LOGIN_EMAIL_DOMAIN,
    MEMBERSHIP_APPLICATION_URL,
  }),
);

AppRegistry.registerComponent(appName, () => () => <App {...dependencies} />);
