import { useStore } from 'zustand';

import { Dialog, Text } from '@/components/ui';
import { useAppServices } from '@/context/AppServicesContext';
import { DEVICE_REMOVED_MESSAGE } from '@/services/api/describeError';

export function RevocationDialog() {
  const { revokedServerNameStore } = useAppServices().serverManager;
  const serverName = useStore(revokedServerNameStore);

  if (serverName === null) return null;
  return (
    <Dialog
      title="Device removed"
      message={DEVICE_REMOVED_MESSAGE}
      closeLabel="OK"
      onClose={() => revokedServerNameStore.setState(null)}
    >
      <Text variant="preview" color="secondary">
        Everything from {serverName} has been erased from this phone.
      </Text>
    </Dialog>
  );
}
