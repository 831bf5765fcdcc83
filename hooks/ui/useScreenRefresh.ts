import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import { useRefetchOnFocus } from './useRefetchOnFocus';

/** Refetches a screen's queries on focus, and returns the function for its pull to refresh. */
export function useScreenRefresh(...queryKeys: QueryKey[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  useRefetchOnFocus(...queryKeys);
  return () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
