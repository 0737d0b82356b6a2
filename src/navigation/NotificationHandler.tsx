import {useCurrentRoute} from '../hooks/notifications/useCurrentRoute';
import {useNotificationNavigation} from '../hooks/notifications/useNotificationNavigation';
import {usePermissionPrompt} from '../hooks/notifications/usePermissionPrompt';
import {usePushSubscription} from '../hooks/notifications/usePushSubscription';
import {useReminderSchedule} from '../hooks/notifications/useReminderSchedule';

/** Render it inside the NavigationContainer, so that a pressed notification opens beneath the lock. */
export function NotificationHandler(): null {
  const currentRoute = useCurrentRoute();
  usePushSubscription();
  useReminderSchedule();
  useNotificationNavigation(currentRoute);
  usePermissionPrompt(currentRoute);
  return null;
}
