import { useEffect } from 'react';

import { useOptionalSession } from '@/context/SessionContext';
import { useIsAppVisible } from '@/hooks/lock/useIsAppVisible';
import { useAppSettings } from '@/hooks/settings/useAppSettings';

import { useRequestNotificationPermission } from './useRequestNotificationPermission';

/** Asks for the permission once, when the first server has approved this phone. */
export function useInitialPermissionRequest(): void {
  const { notificationsOn, hasRequestedNotificationPermission } = useAppSettings();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const hasSession = useOptionalSession() !== null;
  const isAppVisible = useIsAppVisible();
  const isRequestDue = hasSession && notificationsOn && !hasRequestedNotificationPermission;

  useEffect(() => {
    if (isRequestDue && isAppVisible) requestPermission();
  }, [isRequestDue, isAppVisible, requestPermission]);
}
