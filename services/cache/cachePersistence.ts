import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { logError } from '@/utils/logError';

/** Increment when a persisted response changes shape, to discard the stored cache. */
const CACHE_VERSION = '1';
// Android limits one AsyncStorage entry to about 2 MB, and all entries to 6 MB.
const MAX_CACHE_BYTES = 600_000;
const RECENT_QUERY_GC_TIME_MS = 24 * 60 * 60 * 1000;

/** Query options that keep the data for offline use. For queries with a fixed set of keys. */
export const persistAlways = { gcTime: Infinity, meta: { persistPriority: 2 } };

/** Query options that keep the most recently fetched data, as far as the size limit allows. */
export const persistRecent = { gcTime: RECENT_QUERY_GC_TIME_MS, meta: { persistPriority: 1 } };

type PersistedQuery = DehydratedState['queries'][number];

/** Restores the stored cache and saves later changes. Resolves to the function that stops saving. */
export async function restoreAndPersistCache(
  queryClient: QueryClient,
  storage: EncryptedStorage,
): Promise<() => void> {
  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'cache', serialize: serializeCache }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persistPriority && state.data),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  // An unreadable cache is discarded by the persister; the data is then fetched again.
  await restoration.catch(logError);
  return stopSaving;
}

function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalBytes = 0;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    const queryBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps only the first page of a paged query, and drops the error of a failed refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  let { data } = query.state;
  if (isPaged(data)) {
    data = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  }
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(second.meta?.persistPriority) - Number(first.meta?.persistPriority) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}
