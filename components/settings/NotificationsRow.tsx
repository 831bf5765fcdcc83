import { Dialog, SwitchRow } from '@/components/ui';
import { useNativeServices } from '@/context/AppServicesContext';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission';
import { useAppSettings } from '@/hooks/settings/useAppSettings';
import { useUpdateAppSettings } from '@/hooks/settings/useUpdateAppSettings';
import { useShowError } from '@/hooks/ui/useShowError';

export function NotificationsRow() {
  const { pushService } = useNativeServices();
  const settings = useAppSettings();
  const settingsUpdate = useUpdateAppSettings();
  const permissionRequest = useRequestNotificationPermission();
  const showError = useShowError();
  const isDenied = useNotificationPermission().data === false;

  function setNotificationsOn(notificationsOn: boolean) {
    settingsUpdate.mutate({ notificationsOn });
    if (notificationsOn) permissionRequest.mutate();
  }

  function openSystemSettings() {
    permissionRequest.reset();
    pushService.openSystemSettings().catch(showError);
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        title="Notifications"
        subtitle={isDenied ? "Blocked in your phone's settings." : null}
        isOn={settings.notificationsOn && !isDenied}
        onChange={setNotificationsOn}
      />
      {permissionRequest.data === false && (
        <Dialog
          title="Allow notifications"
          message="Your phone blocks notifications from Staffroom. Allow them in its settings to hear about new messages and approvals."
          confirmAction={{ label: 'Open settings', onPress: openSystemSettings }}
          closeLabel="Not now"
          onClose={permissionRequest.reset}
        />
      )}
    </>
  );
}
