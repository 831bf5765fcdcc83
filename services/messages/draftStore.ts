import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { loadPersistedStore, type PersistedStore } from '@/services/storage/PersistedStore';

/** Unsent text by timeline ID. */
export type DraftStore = PersistedStore<Record<string, string>>;

export function loadDraftStore(storage: EncryptedStorage): Promise<DraftStore> {
  return loadPersistedStore(storage, 'drafts', {});
}

export function saveDraft(store: DraftStore, timelineId: string, text: string): Promise<void> {
  return store.updateState((drafts) => {
    const nextDrafts = { ...drafts, [timelineId]: text };
    if (text.trim() === '') delete nextDrafts[timelineId];
    return nextDrafts;
  });
}
