import { useStore } from 'zustand';

import { Dialog, Text } from '@/components/ui';
import { useAppServices } from '@/context/AppServicesContext';
import { DEVICE_REMOVED_MESSAGE } from '@/services/api/describeError';
import { logError } from '@/utils/logError';

export function RevocationDialog() {
  const { revocationNoticeStore } = useAppServices();
  const serverNames = useStore(revocationNoticeStore);

  if (serverNames.length === 0) return null;
  return (
    <Dialog
      title="Device removed"
      message={DEVICE_REMOVED_MESSAGE}
      closeLabel="OK"
      onClose={() => revocationNoticeStore.updateState(() => []).catch(logError)}
    >
      <Text variant="preview" color="secondary">
        Everything from {serverNames.join(' and ')} has been erased from this phone.
      </Text>
    </Dialog>
  );
}
