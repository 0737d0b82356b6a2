import {useCurrentRoute} from '../hooks/notifications/useCurrentRoute';
import {useNotificationNavigation} from '../hooks/notifications/useNotificationNavigation';
import {usePushSubscription} from '../hooks/notifications/usePushSubscription';

/** Render it inside the NavigationContainer, so that a pressed notification opens beneath the lock. */
export function NotificationHandler(): null {
  const currentRoute = useCurrentRoute();
  usePushSubscription();
  useNotificationNavigation(currentRoute);
  return null;
}
