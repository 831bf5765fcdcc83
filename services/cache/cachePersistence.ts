import { type ManagedTimerId, type QueryClient, timeoutManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { onAppStateChange } from '@/utils/appState';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import { logError } from '@/utils/logError';

import { selectStoredContent, serializeCache } from './cacheSerialization';

/** Increment when a persisted response changes shape, to discard the stored cache. */
const CACHE_VERSION = '1';
const STORAGE_KEY = 'cache';
const RECENT_QUERY_GC_TIME_MS = 24 * 60 * 60 * 1000;
// A save serializes and encrypts the whole cache, so the changes of this period share one.
const SAVE_DELAY_MS = 5000;

/** Query options that keep the data for offline use. For queries with a fixed set of keys. */
export const persistAlways = { gcTime: Infinity, meta: { persistPriority: 2 } };

/** Query options that keep the most recently fetched data, as far as the size limit allows. */
export const persistRecent = { gcTime: RECENT_QUERY_GC_TIME_MS, meta: { persistPriority: 1 } };

/**
 * Restores the stored cache, and saves it after a change and when the app leaves the foreground.
 * Resolves to the function that saves it a last time.
 */
export async function restoreAndPersistCache(
  queryClient: QueryClient,
  storage: EncryptedStorage,
): Promise<() => Promise<void>> {
  const options = createPersistOptions(queryClient, storage);
  let saveTimer: ManagedTimerId | undefined;

  function scheduleSave() {
    saveTimer ??= timeoutManager.setTimeout(saveCache, SAVE_DELAY_MS);
  }

  function saveCache() {
    timeoutManager.clearTimeout(saveTimer);
    saveTimer = undefined;
    return persistQueryClientSave(options);
  }

  // An unreadable cache is discarded by the persister; the data is then fetched again.
  await persistQueryClientRestore(options).catch(logError);
  const unsubscribe = combineSubscriptions([
    subscribeToStoredContent(queryClient, scheduleSave),
    onAppStateChange((state) => {
      if (state === 'background') void saveCache();
    }),
  ]);
  return () => {
    unsubscribe();
    return saveCache();
  };
}

function createPersistOptions(
  queryClient: QueryClient,
  storage: EncryptedStorage,
): PersistQueryClientOptions {
  return {
    queryClient,
    // TanStack's storage persister waits on the wall clock, so setting it back would delay a wipe.
    persister: {
      persistClient: (client) =>
        storage.setItem(STORAGE_KEY, serializeCache(client)).catch(logError),
      async restoreClient() {
        const json = await storage.getItem(STORAGE_KEY);
        return json === null ? undefined : JSON.parse(json);
      },
      removeClient: () => storage.removeItem(STORAGE_KEY),
    },
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => selectStoredContent(query) !== undefined },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

/** Compares by identity, which a refetch with an equal response keeps. */
function subscribeToStoredContent(queryClient: QueryClient, listener: () => void): () => void {
  const cache = queryClient.getQueryCache();
  const contents = new WeakMap(cache.getAll().map((query) => [query, selectStoredContent(query)]));

  return cache.subscribe(({ type, query }) => {
    const content = type === 'removed' ? undefined : selectStoredContent(query);
    if (content === contents.get(query)) return;
    contents.set(query, content);
    listener();
  });
}
