import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ScreenFooter } from '@/components/ui';
import { useDecideRequest } from '@/hooks/approvals/useDecideRequest';
import type { EmployeeRequest } from '@/services/requests/types';

import { RejectDialog } from './RejectDialog';

export function DecisionFooter({ request }: { request: EmployeeRequest }) {
  const decision = useDecideRequest(request);
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <ScreenFooter style={styles.footer}>
      <Button
        label="Reject"
        icon="x"
        variant="danger"
        disabled={decision.isPending}
        onPress={() => setIsRejecting(true)}
        style={styles.button}
      />
      <Button
        label="Approve"
        icon="check"
        variant="success"
        disabled={decision.isPending}
        isLoading={decision.isPending && decision.variables.action === 'approve'}
        onPress={() => decision.mutate({ action: 'approve' })}
        style={styles.button}
      />
      {isRejecting && (
        <RejectDialog request={request} decision={decision} onClose={() => setIsRejecting(false)} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1 },
});
