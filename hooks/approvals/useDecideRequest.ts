import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import { DECISION_MUTATION_KEY, storeDecidedRequest } from '@/services/approvals/approvalCache';
import type { Decision } from '@/services/approvals/types';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import type { EmployeeRequest } from '@/services/requests/types';
import { logError } from '@/utils/logError';
import { getFirstName, lowercaseInitial } from '@/utils/text';

export type DecisionMutation = ReturnType<typeof useDecideRequest>;

/** `animateExit` runs after the server accepts the decision, before the lists drop the request. */
export function useDecideRequest(request: EmployeeRequest, animateExit?: () => Promise<void>) {
  const { api, queryClient } = useSession();
  const showToast = useShowToast();
  const showError = useShowError();

  return useMutation({
    mutationKey: DECISION_MUTATION_KEY,
    mutationFn: ({ action, comment }: Decision) =>
      readData(
        api.POST(`/approvals/{request_id}/${action}`, {
          params: { path: { request_id: request.id } },
          // With `stepOrder`, a late tap gets a 409 and never decides the next step.
          body: { comment, stepOrder: request.ownStep?.order },
        }),
      ),
    onSuccess: async (decidedRequest, decision) => {
      notificationAsync(NotificationFeedbackType.Success).catch(logError);
      showToast({ kind: 'success', message: describeDecision(request, decision) });
      await animateExit?.();
      storeDecidedRequest(queryClient, decidedRequest);
    },
    onError: (error) => {
      notificationAsync(NotificationFeedbackType.Error).catch(logError);
      showError(error);
    },
    onSettled: () => {
      void refreshQueries(queryClient, queryKeys.approvals);
      void refreshQueries(queryClient, queryKeys.request(request.id));
    },
  });
}

function describeDecision({ requester, type }: EmployeeRequest, { action }: Decision): string {
  const verb = action === 'approve' ? 'Approved' : 'Rejected';
  return `${verb} ${getFirstName(requester.displayName)}'s ${lowercaseInitial(type.label)}`;
}
