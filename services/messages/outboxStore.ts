import type { UserSummary } from '@/services/api/types';
import type { LocalFile } from '@/services/attachments/types';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { loadPersistedStore, type PersistedStore } from '@/services/storage/PersistedStore';

import type { Timeline } from './types';

export interface OutgoingMessage extends Timeline {
  author: UserSummary;
  body: string;
  files: LocalFile[];
}

/** A message that the server has not confirmed yet. */
export interface OutboxEntry extends OutgoingMessage {
  idempotencyKey: string;
  sentAt: string;
  state: 'sending' | 'failed';
  /** The IDs of the leading `files` that are uploaded already. */
  attachmentIds: string[];
  /** Why the message was refused, in the user's words. Null after a timeout. */
  errorMessage: string | null;
}

/** The entries of every timeline, oldest first. */
export type OutboxStore = PersistedStore<OutboxEntry[]>;

export function loadOutboxStore(storage: EncryptedStorage): Promise<OutboxStore> {
  return loadPersistedStore<OutboxEntry[]>(storage, 'outbox', []);
}
