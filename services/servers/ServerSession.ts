import type { QueryClient } from '@tanstack/react-query';

import { handleAbsenceUpdated, handleStatusesUpdated } from '@/services/absences/absenceCache';
import { type ApiClient, createApiClient } from '@/services/api/createApiClient';
import { hasErrorCode } from '@/services/api/errors';
import { digestText } from '@/services/api/RequestSigner';
import { AttachmentStore } from '@/services/attachments/AttachmentStore';
import { restoreAndPersistCache } from '@/services/cache/cachePersistence';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { ConversationCache } from '@/services/conversations/ConversationCache';
import { createOutbox } from '@/services/messages/createOutbox';
import { type DraftStore, loadDraftStore } from '@/services/messages/draftStore';
import { subscribeToMessageEvents } from '@/services/messages/messageCache';
import type { Outbox } from '@/services/messages/Outbox';
import { loadOutboxStore } from '@/services/messages/outboxStore';
import type { NativeServices } from '@/services/native/NativeServices';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';
import { handleRequestUpdated } from '@/services/requests/requestCache';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { onForeground } from '@/utils/appState';

import { ConnectionMonitor } from './ConnectionMonitor';
import type { ServerProfile } from './profileStore';

const SOCKET_HANDSHAKE = { method: 'POST', target: '/socket.io/', bodyDigest: digestText('') };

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

export async function openServerSession(
  profile: ServerProfile,
  nativeServices: NativeServices,
  onRevoked: () => void,
): Promise<ServerSession> {
  const storage = await EncryptedStorage.open(profile.id, nativeServices);
  const draftStore = await loadDraftStore(storage);
  const outboxStore = await loadOutboxStore(storage);
  const queryClient = createQueryClient();
  const stopPersistingCache = await restoreAndPersistCache(queryClient, storage);

  const abortController = new AbortController();
  const connection: ConnectionMonitor = new ConnectionMonitor(() => api.GET('/me'));
  const api = createApiClient(profile, nativeServices, {
    signal: abortController.signal,
    onError: (error) =>
      hasErrorCode(error, 'device_revoked') ? onRevoked() : connection.recordError(error),
  });

  const attachments = new AttachmentStore({
    server: profile,
    api,
    files: nativeServices.files,
    network: nativeServices.network,
    signal: abortController.signal,
  });
  attachments.deleteOrphanedFiles(outboxStore.getState().flatMap(({ files }) => files));
  const conversations = new ConversationCache(api, queryClient, profile.userId);
  const outbox = createOutbox(outboxStore, { api, attachments, conversations, queryClient });
  outbox.flushEntries();

  const realtime = nativeServices.network.connectRealtime({
    host: profile.host,
    createAuth: () => api.createHeaders(SOCKET_HANDSHAKE),
    // Events are not replayed, so whatever happened while disconnected is fetched.
    onConnect: () => refreshQueries(queryClient),
    // An API call finds the cause: it corrects the clock and the token, or reports a revocation.
    onFailure: () => connection.probeServer(),
  });

  function resynchronize() {
    realtime.reconnect();
    outbox.flushEntries();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  const subscriptions = [
    stopPersistingCache,
    realtime.on('device.revoked', onRevoked),
    conversations.subscribeToEvents(realtime),
    subscribeToMessageEvents(realtime, queryClient),
    realtime.on('message.created', ({ idempotencyKey }) => outbox.removeEntry(idempotencyKey)),
    realtime.on('request.updated', (event) =>
      handleRequestUpdated(queryClient, profile.userId, event),
    ),
    realtime.on('absence.updated', (event) => handleAbsenceUpdated(queryClient, event)),
    realtime.on('statuses.updated', (event) => handleStatusesUpdated(queryClient, event)),
    connection.onReconnect(resynchronize),
    onForeground(resynchronize),
    nativeServices.network.onChange(() => connection.probeServer()),
  ];

  return {
    serverId: profile.id,
    userId: profile.userId,
    api,
    attachments,
    connection,
    conversations,
    draftStore,
    outbox,
    queryClient,
    realtime,
    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connection.stop();
      outbox.stop();
      realtime.close();
      abortController.abort();
      queryClient.clear();
      await storage.close();
    },
  };
}
