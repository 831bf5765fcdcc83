import { useState } from 'react';

import { Dialog, TextField } from '@/components/ui';
import type { DecisionMutation } from '@/hooks/approvals/useDecideRequest';
import { formatDateRange, getDateRange } from '@/services/calendars/localDates';
import type { EmployeeRequest } from '@/services/requests/types';
import { countCharacters, getFirstName, joinDetails } from '@/utils/text';

const MAX_COMMENT_LENGTH = 500;

interface RejectDialogProps {
  request: EmployeeRequest;
  decision: DecisionMutation;
  onClose: () => void;
}

/** Stays open after a failure, so that the comment is kept for a retry. */
export function RejectDialog({ request, decision, onClose }: RejectDialogProps) {
  const [comment, setComment] = useState('');
  const isTooLong = countCharacters(comment) > MAX_COMMENT_LENGTH;
  const firstName = getFirstName(request.requester.displayName);

  return (
    <Dialog
      title={`Reject ${firstName}'s request?`}
      message={joinDetails(request.type.label, formatDateRange(getDateRange(request)))}
      confirmAction={{
        label: 'Reject request',
        variant: 'danger',
        disabled: isTooLong,
        isLoading: decision.isPending,
        onPress: () => decision.mutate({ action: 'reject', comment: comment.trim() }),
      }}
      onClose={onClose}
    >
      {/* Uncontrolled: a `value` would reach the portal one render late and move the cursor. */}
      <TextField
        label="Comment (optional)"
        placeholder={`Let ${firstName} know why`}
        multiline
        onChangeText={setComment}
        error={isTooLong ? `Keep the comment to ${MAX_COMMENT_LENGTH} characters.` : undefined}
      />
    </Dialog>
  );
}
