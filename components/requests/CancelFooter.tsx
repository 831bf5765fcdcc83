import { useState } from 'react';

import { Button, Dialog, ScreenFooter } from '@/components/ui';
import { useCancelRequest } from '@/hooks/requests/useCancelRequest';
import type { EmployeeRequest } from '@/services/requests/types';

export function CancelFooter({ request }: { request: EmployeeRequest }) {
  const cancellation = useCancelRequest(request.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <ScreenFooter>
      <Button label="Cancel request" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Cancel this request?"
          message={
            request.type.usesBalance
              ? 'It is withdrawn from your approvers, and the days return to your balance.'
              : 'It is withdrawn from your approvers.'
          }
          closeLabel="Keep it"
          confirmAction={{
            label: 'Yes, cancel',
            variant: 'danger',
            isLoading: cancellation.isPending,
            onPress: () => cancellation.mutate(undefined, { onSettled: closeDialog }),
          }}
          onClose={closeDialog}
        />
      )}
    </ScreenFooter>
  );
}
