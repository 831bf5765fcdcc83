import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import type { AttachmentStore } from '@/services/attachments/AttachmentStore';
import type { ConversationCache } from '@/services/conversations/ConversationCache';

import { storeMessage } from './messageCache';
import { Outbox } from './Outbox';
import type { OutboxEntry, OutboxStore } from './outboxStore';

interface OutboxDependencies {
  api: ApiClient;
  attachments: AttachmentStore;
  conversations: ConversationCache;
  queryClient: QueryClient;
}

/** Creates an outbox that posts through `api` and caches each response. */
export function createOutbox(
  store: OutboxStore,
  { api, attachments, conversations, queryClient }: OutboxDependencies,
): Outbox {
  async function postMessage(entry: OutboxEntry): Promise<void> {
    const { conversationId, idempotencyKey, body, threadRootId, attachmentIds } = entry;
    const message = await readData(
      api.POST('/conversations/{conversation_id}/messages', {
        params: { path: { conversation_id: conversationId } },
        body: { idempotencyKey, body, threadRootId, attachmentIds },
      }),
    );
    storeMessage(queryClient, message);
    conversations.storeMessage(message);
  }

  return new Outbox(store, attachments, postMessage);
}
