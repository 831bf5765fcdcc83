import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Refetches the stale queries under `queryKeys` when the user returns to the calling screen. */
export function useRefetchOnFocus(...queryKeys: QueryKey[]): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const refetchQueries = useEffectEvent(() => {
    for (const queryKey of queryKeys) {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }
  });

  useEffect(() => navigation.addListener('focus', () => refetchQueries()), [navigation]);
}
