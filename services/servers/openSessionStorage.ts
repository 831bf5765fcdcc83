import { restoreAndPersistCache } from '@/services/cache/cachePersistence';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { loadDraftStore } from '@/services/messages/draftStore';
import { loadOutboxStore } from '@/services/messages/outboxStore';
import type { NativeServices } from '@/services/native/NativeServices';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/** Loads one server's drafts, outbox and query cache, and saves their changes until it is closed. */
export async function openSessionStorage(serverId: string, nativeServices: NativeServices) {
  const storage = await EncryptedStorage.open(serverId, nativeServices);
  const draftStore = await loadDraftStore(storage);
  const outboxStore = await loadOutboxStore(storage);
  const queryClient = createQueryClient();
  const stopPersistingCache = await restoreAndPersistCache(queryClient, storage);

  async function closeStorage(): Promise<void> {
    const lastSave = stopPersistingCache();
    queryClient.clear();
    await lastSave;
    await storage.close();
  }

  return { draftStore, outboxStore, queryClient, closeStorage };
}
