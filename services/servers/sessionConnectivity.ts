import type { QueryFilters } from '@tanstack/react-query';

import { EMPTY_BODY_DIGEST } from '@/services/api/RequestSigner';
import { refetchStaleQueries, refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Network } from '@/services/native/Network';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';
import { onForeground } from '@/utils/appState';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import type { ServerSession } from './ServerSession';

const SOCKET_HANDSHAKE = { method: 'POST', target: '/socket.io/', bodyDigest: EMPTY_BODY_DIGEST };

const FAILED_QUERIES: QueryFilters = { predicate: ({ state }) => state.status === 'error' };

const MESSAGING_QUERY_KEYS = [
  queryKeys.conversationLists,
  queryKeys.allConversations,
  queryKeys.allMessages,
];

export function connectSessionSocket(
  host: string,
  network: Network,
  { api, connection, queryClient }: Pick<ServerSession, 'api' | 'connection' | 'queryClient'>,
): RealtimeConnection {
  return network.connectRealtime({
    host,
    createAuth: () => api.createHeaders(SOCKET_HANDSHAKE),
    onConnect: () => connection.probeIfOffline(),
    // Events are not replayed, so whatever happened while disconnected is fetched.
    onReady: () => void refreshQueries(queryClient),
    async onFailure() {
      // The probe finds the cause: it corrects the clock and the token, or reports a revocation.
      const isReachable = await connection.probeServer();
      // While only the socket fails, as behind a proxy that blocks it, each attempt polls instead.
      if (isReachable) refetchStaleQueries(queryClient, MESSAGING_QUERY_KEYS);
    },
  });
}

/** Resumes the session when the app or the network returns. Returns the unsubscribe function. */
export function subscribeToConnectivity(session: ServerSession, network: Network): () => void {
  const { connection, outbox, queryClient, realtime } = session;

  function resumeSession(filters?: QueryFilters) {
    realtime.reconnect();
    outbox.flushEntries();
    void queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }

  return combineSubscriptions([
    // Only the failed queries: refetching all of them after each 503 would sustain an overload.
    connection.onReconnect(() => resumeSession(FAILED_QUERIES)),
    onForeground(() => {
      connection.probeIfOffline();
      resumeSession();
    }),
    network.onChange(() => void connection.probeServer()),
  ]);
}
