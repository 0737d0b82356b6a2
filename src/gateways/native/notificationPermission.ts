import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {openInstallationDatabase} from '../../services/storage/databases';
import type {NotificationPermission} from '../NotificationGateway';

const RUNTIME_PERMISSION_API_LEVEL = 33;
const REQUESTED_KEY = 'isNotificationPermissionRequested';

/** Android reports DENIED both before the first prompt and after a refusal. */
async function canPromptOnAndroid(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    (await openInstallationDatabase().getItem(REQUESTED_KEY)) === null
  );
}

export async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await canPromptOnAndroid()) ? 'undetermined' : 'denied';
    default:
      return 'granted';
  }
}

export async function requestPermission(): Promise<NotificationPermission> {
  if ((await getPermission()) === 'undetermined') {
    await notifee.requestPermission({badge: false, carPlay: false});
    await openInstallationDatabase().setItem(REQUESTED_KEY, 'true');
  }
  return getPermission();
}
