import { SwitchRow } from '@/components/ui';
import { useBiometricsEnrollment } from '@/hooks/lock/useBiometricsEnrollment';
import { useSetAppLock } from '@/hooks/lock/useSetAppLock';
import { useAppSettings } from '@/hooks/settings/useAppSettings';

const UNAVAILABLE_REASON = "Set up face or fingerprint unlock in your phone's settings first.";

export function AppLockRow() {
  const { appLock } = useAppSettings();
  const { data: isEnrolled } = useBiometricsEnrollment();
  const lockUpdate = useSetAppLock();
  // A lock that is on keeps working with the passcode, and can always be turned off.
  const isUnavailable = !appLock && isEnrolled === false;

  return (
    <SwitchRow
      icon="lock"
      title="App lock"
      subtitle={isUnavailable ? UNAVAILABLE_REASON : null}
      isOn={appLock}
      disabled={isUnavailable || lockUpdate.isPending}
      onChange={lockUpdate.mutate}
    />
  );
}
