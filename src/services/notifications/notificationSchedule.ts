import {
  listReminders,
  type ReminderSources,
} from '../../domain/notifications/reminders';
import type {ScheduledNotification} from '../../models/notification';
import {
  buildReminderNotification,
  type ContentOptions,
} from './notificationContent';

export function buildSchedule(
  sources: ReminderSources,
  options: ContentOptions,
): ScheduledNotification[] {
  return listReminders(sources, Date.now()).map(reminder =>
    buildReminderNotification(reminder, options),
  );
}
