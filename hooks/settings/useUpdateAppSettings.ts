import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppServicesContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { type AppSettings, updateSettings } from '@/services/settings/settingsStore';

export function useUpdateAppSettings() {
  const { settingsStore } = useAppServices();
  return useMutation({
    mutationFn: (changes: Partial<AppSettings>) => updateSettings(settingsStore, changes),
    onError: useShowError(),
  });
}
