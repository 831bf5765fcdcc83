import { useInitialPermissionRequest } from '@/hooks/notifications/useInitialPermissionRequest';
import { useNotificationNavigation } from '@/hooks/notifications/useNotificationNavigation';

/** A component of its own, so that these hooks never re-render the navigator. */
export function NotificationEffects() {
  useInitialPermissionRequest();
  useNotificationNavigation();
  return null;
}
