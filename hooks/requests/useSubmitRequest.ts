import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { readData } from '@/services/api/readData';
import { storeOwnRequest } from '@/services/requests/requestCache';
import { buildRequestFields, type RequestDraft } from '@/services/requests/requestDraft';
import type { RequestType } from '@/services/requests/types';
import { logError } from '@/utils/logError';

/** All calls of one mounted hook share an idempotency key, so they create at most one request. */
export function useSubmitRequest() {
  const { api, queryClient } = useSession();
  const showToast = useShowToast();
  const [idempotencyKey] = useState(randomUUID);

  return useMutation({
    mutationFn: ({ draft, type }: { draft: RequestDraft; type: RequestType }) => {
      const body = { ...buildRequestFields(draft, type), idempotencyKey };
      return readData(api.POST('/requests', { body }));
    },
    onSuccess: (request) => {
      storeOwnRequest(queryClient, request);
      notificationAsync(NotificationFeedbackType.Success).catch(logError);
      showToast({ kind: 'success', message: 'Request sent' });
    },
  });
}
