import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  LOGIN_EMAIL_DOMAIN,
  MEMBERSHIP_APPLICATION_URL,
} from '@env';
import {createNativeDependencies} from './src/gateways/native/nativeDependencies';
import {parseAppConfig} from './src/models/appConfig';
import {registerNativeApp} from './src/registerNativeApp';

const config = parseAppConfig({
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  LOGIN_EMAIL_DOMAIN,
  MEMBERSHIP_APPLICATION_URL,
});

registerNativeApp(createNativeDependencies(config));
