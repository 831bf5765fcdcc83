import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { hasErrorCode } from '@/services/api/errors';
import { readData } from '@/services/api/readData';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import { refreshOwnRequests, storeOwnRequest } from '@/services/requests/requestCache';

export function useCancelRequest(requestId: string) {
  const { api, queryClient } = useSession();
  const showToast = useShowToast();
  const showError = useShowError();
  const params = { path: { request_id: requestId } };

  return useMutation({
    mutationFn: () => readData(api.POST('/requests/{request_id}/cancel', { params })),
    onSuccess: (request) => {
      storeOwnRequest(queryClient, request);
      showToast({ kind: 'success', message: 'Request cancelled' });
    },
    onError: (error) => {
      showError(error);
      if (!hasErrorCode(error, 'already_decided')) return;
      void refreshQueries(queryClient, queryKeys.request(requestId));
      refreshOwnRequests(queryClient);
    },
  });
}
