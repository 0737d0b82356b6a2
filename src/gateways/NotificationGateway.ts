import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../models/notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Schedules `notifications` and cancels every other scheduled one. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Cancels displayed and scheduled notifications, and a press that no listener has received. */
  cancelAllNotifications(): Promise<void>;
  /**
   * `listener` also receives the last press from before the subscription, such as the one
   * that launched the app. Returns the unsubscribe function.
   */
  onPress(listener: (target: NotificationTarget) => void): () => void;
}
