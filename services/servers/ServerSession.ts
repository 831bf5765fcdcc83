import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/createApiClient';
import type { AttachmentStore } from '@/services/attachments/AttachmentStore';
import type { ConversationCache } from '@/services/conversations/ConversationCache';
import type { DraftStore } from '@/services/messages/draftStore';
import type { Outbox } from '@/services/messages/Outbox';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';

import type { ConnectionMonitor } from './ConnectionMonitor';

/**
 * Everything that belongs to the active server. A switch disposes the session and opens another,
 * so a late response can never reach a different server's cache.
 */
export interface ServerSession {
  serverId: string;
  userId: string;
  api: ApiClient;
  attachments: AttachmentStore;
  connection: ConnectionMonitor;
  conversations: ConversationCache;
  draftStore: DraftStore;
  outbox: Outbox;
  queryClient: QueryClient;
  realtime: RealtimeConnection;
  /** Aborts the calls, closes the socket, and resolves once no further write can be stored. */
  dispose(): Promise<void>;
}
