import { EMPTY_BODY_DIGEST } from '@/services/api/RequestSigner';
import { refetchStaleQueries, refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Network } from '@/services/native/Network';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';
import { onForeground } from '@/utils/appState';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import type { ServerSession } from './ServerSession';

const SOCKET_HANDSHAKE = { method: 'POST', target: '/socket.io/', bodyDigest: EMPTY_BODY_DIGEST };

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
    // Events are not replayed, so whatever happened while disconnected is fetched.
    onConnect: () => refreshQueries(queryClient),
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

  function resumeSession() {
    realtime.reconnect();
    outbox.flushEntries();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  return combineSubscriptions([
    connection.onReconnect(resumeSession),
    onForeground(resumeSession),
    network.onChange(() => void connection.probeServer()),
  ]);
}
