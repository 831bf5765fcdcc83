import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import { useShowToast } from '@/context/ToastContext';
import { useShowError } from '@/hooks/ui/useShowError';

export function useCopyText() {
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: () => showToast({ kind: 'success', message: 'Copied' }),
    onError: useShowError(),
  });
}
