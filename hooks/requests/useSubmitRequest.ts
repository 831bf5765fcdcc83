import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useUploadFiles } from '@/hooks/attachments/useUploadFiles';
import { readData } from '@/services/api/readData';
import type { LocalFile } from '@/services/attachments/types';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import { findServerViolation } from '@/services/requests/draftValidation';
import { storeOwnRequest } from '@/services/requests/requestCache';
import { matchesRequestFields, type RequestFields } from '@/services/requests/requestDraft';
import { logError } from '@/utils/logError';

/** All calls of one mounted hook share an idempotency key, so they create at most one request. */
export function useSubmitRequest() {
  const { api, queryClient } = useSession();
  const showToast = useShowToast();
  const { uploadFiles, progressByFileId } = useUploadFiles();
  const [idempotencyKey] = useState(randomUUID);

  const submission = useMutation({
    mutationFn: async ({ fields, files }: { fields: RequestFields; files: LocalFile[] }) => {
      const body = { ...fields, idempotencyKey, attachmentIds: await uploadFiles(files) };
      return readData(api.POST('/requests', { body }));
    },
    onSuccess: (request, { fields, files }) => {
      storeOwnRequest(queryClient, request);
      notificationAsync(NotificationFeedbackType.Success).catch(logError);
      // After a lost response, the server returns the request that the first attempt stored.
      showToast(
        matchesRequestFields(request, fields) && request.attachments.length === files.length
          ? { kind: 'success', message: 'Request sent' }
          : { kind: 'info', message: 'This request was already sent, without your last changes.' },
      );
    },
    onError: (error) => {
      if (findServerViolation(error)) void refreshQueries(queryClient, queryKeys.requestForm);
    },
  });
  return { submission, progressByFileId };
}
