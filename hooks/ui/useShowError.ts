import { useCallback } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { describeError } from '@/services/api/describeError';

/** Returns a function that shows a failure as a toast, in the user's words. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback(
    (error) => showToast({ kind: 'error', message: describeError(error) }),
    [showToast],
  );
}
