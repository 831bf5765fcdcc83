import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies `update` to each cached query under `queryKey`. A response in flight may predate the
 * change, so `update` is applied to it as well and must be idempotent.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ queryKey })) {
    const applyUpdate = () => {
      const data = query.state.data as Data | undefined;
      // `setState` keeps a stale query stale, which `setQueryData` would mark as fresh.
      if (data !== undefined) query.setState({ data: update(data) });
    };

    applyUpdate();
    if (query.state.fetchStatus === 'idle') continue;
    const unsubscribe = cache.subscribe((event) => {
      if (event.query !== query || query.state.fetchStatus !== 'idle') return;
      unsubscribe();
      applyUpdate();
    });
  }
}

/** Refetches the mounted queries under `queryKeys` that are stale and not being fetched. */
export function refetchStaleQueries(queryClient: QueryClient, queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    const filters = { queryKey, type: 'active', stale: true } as const;
    void queryClient.refetchQueries(filters, { cancelRefetch: false });
  }
}

/** Refetches the queries under `queryKey`, discarding responses in flight, which may be outdated. */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  // Invalidation restarts a refetch by itself, but not a query's first fetch.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}
