import { useState } from 'react';

import { IconButton } from '@/components/ui';
import type { DecisionMutation } from '@/hooks/approvals/useDecideRequest';
import type { EmployeeRequest } from '@/services/requests/types';
import { lowercaseInitial } from '@/utils/text';

import { RejectDialog } from './RejectDialog';

interface DecisionButtonsProps {
  request: EmployeeRequest;
  decision: DecisionMutation;
}

export function DecisionButtons({ request, decision }: DecisionButtonsProps) {
  const [isRejecting, setIsRejecting] = useState(false);
  const subject = `${request.requester.displayName}'s ${lowercaseInitial(request.type.label)}`;

  return (
    <>
      <IconButton
        icon="x"
        label={`Reject ${subject}`}
        color="danger"
        background="dangerTint"
        disabled={decision.isPending}
        onPress={() => setIsRejecting(true)}
      />
      <IconButton
        icon="check"
        label={`Approve ${subject}`}
        color="onAccent"
        background="success"
        disabled={decision.isPending}
        isLoading={decision.isPending && decision.variables.action === 'approve'}
        onPress={() => decision.mutate({ action: 'approve' })}
      />
      {isRejecting && (
        <RejectDialog request={request} decision={decision} onClose={() => setIsRejecting(false)} />
      )}
    </>
  );
}
