import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {once} from 'es-toolkit/function/once';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {escape} from 'es-toolkit/string/escape';
import {t} from 'i18next';
import {Platform} from 'react-native';
import {
  notificationTargetSchema,
  type LocalNotification,
  type ScheduledNotification,
} from '../../models/notification';
import {logWarning} from '../../services/logger';
import {parseStoredValue} from '../../services/storage/parseStoredValue';
import type {NotificationGateway} from '../NotificationGateway';
import {createPressBuffer} from '../pressBuffer';
import {getPermission, requestPermission} from './notificationPermission';

const pressBuffer = createPressBuffer();

/** Notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Also creates the Android channel of `category`, if it does not exist. */
async function prepareNotification({
  id,
  category,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: category,
    name: t(`categories.${category}.label`, {ns: 'notifications'}),
    // An offer has a deadline, so it appears over the current screen.
    importance:
      category === 'waitlist'
        ? AndroidImportance.HIGH
        : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {target: JSON.stringify(target)},
    android: {
      channelId: category,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      visibility: AndroidVisibility.PRIVATE,
    },
    ios: {sound: 'default', threadId: category},
  };
}

async function scheduleNotification(
  notification: ScheduledNotification,
): Promise<void> {
  const content = await prepareNotification(notification);
  // Notifee throws for a timestamp that has passed since the schedule was built.
  if (notification.triggerAt > Date.now()) {
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.triggerAt,
      // An inexact alarm needs no permission, and this type also fires in Doze mode.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
}

// Calls run one at a time, so that an older schedule cannot add to a newer one.
const replaceSchedule = limitAsync(
  async (notifications: ScheduledNotification[]) => {
    await notifee.cancelTriggerNotifications();
    for (const notification of notifications) {
      await scheduleNotification(notification);
    }
  },
  1,
);

function emitPress(notification: Notification | undefined): void {
  const json = notification?.data?.target;
  const target =
    typeof json === 'string' &&
    parseStoredValue('data.target', json, notificationTargetSchema);
  if (target) {
    pressBuffer.emitPress(target);
  }
}

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    emitPress(detail.notification);
  }
}

const emitLaunchPress = once(() =>
  notifee
    .getInitialNotification()
    .then(initial => emitPress(initial?.notification))
    .catch(error => logWarning('getInitialNotification failed', error)),
);

/** Call it at startup: Notifee sends events before React renders, and without React on Android. */
export function registerNotifeeHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

export const notificationGateway: NotificationGateway = {
  getPermission,
  requestPermission,
  replaceSchedule,

  async displayNotification(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  async cancelAllNotifications() {
    pressBuffer.clearPress();
    await replaceSchedule([]);
    await notifee.cancelDisplayedNotifications();
  },

  onPress(listener) {
    // iOS sends an event for the press that launched the app; Android has to be queried.
    if (Platform.OS === 'android') {
      emitLaunchPress();
    }
    return pressBuffer.onPress(listener);
  },
};
