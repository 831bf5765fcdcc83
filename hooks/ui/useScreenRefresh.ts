import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refetchStaleQueries } from '@/services/cache/cacheUpdates';

/**
 * Refetches the stale queries under `queryKeys` when the user returns to the calling screen.
 * Returns the function that refetches all of them, for a pull to refresh.
 */
export function useScreenRefresh(...queryKeys: QueryKey[]): () => Promise<unknown> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const handleFocus = useEffectEvent(() => refetchStaleQueries(queryClient, queryKeys));

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
