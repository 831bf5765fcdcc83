import { createApiClient } from '@/services/api/createApiClient';
import { hasErrorCode } from '@/services/api/errors';
import { AttachmentStore } from '@/services/attachments/AttachmentStore';
import { ConversationCache } from '@/services/conversations/ConversationCache';
import { createOutbox } from '@/services/messages/createOutbox';
import type { NativeServices } from '@/services/native/NativeServices';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import { ConnectionMonitor } from './ConnectionMonitor';
import { openSessionStorage } from './openSessionStorage';
import type { ServerProfile } from './profileStore';
import type { ServerSession } from './ServerSession';
import { connectSessionSocket, subscribeToConnectivity } from './sessionConnectivity';
import { subscribeToServerEvents } from './subscribeToServerEvents';

export async function openServerSession(
  profile: ServerProfile,
  nativeServices: NativeServices,
  onRevoked: () => void,
): Promise<ServerSession> {
  const { files, network } = nativeServices;
  const { draftStore, outboxStore, queryClient, closeStorage } = await openSessionStorage(
    profile.id,
    nativeServices,
  );

  const abortController = new AbortController();
  const { signal } = abortController;
  const connection: ConnectionMonitor = new ConnectionMonitor(() => api.GET('/me'));
  const api = createApiClient(profile, nativeServices, {
    signal,
    onError: (error) =>
      hasErrorCode(error, 'device_revoked') ? onRevoked() : connection.recordError(error),
  });

  const attachments = new AttachmentStore({ server: profile, api, files, network, signal });
  attachments.deleteOrphanedFiles(outboxStore.getState().flatMap((entry) => entry.files));
  const conversations = new ConversationCache(api, queryClient, profile.userId);
  const outbox = createOutbox(outboxStore, { api, attachments, conversations, queryClient });
  const realtime = connectSessionSocket(profile.host, network, { api, connection, queryClient });

  const session: ServerSession = {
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
    dispose() {
      unsubscribe();
      connection.stop();
      outbox.stop();
      realtime.close();
      abortController.abort();
      return closeStorage();
    },
  };
  const unsubscribe = combineSubscriptions([
    realtime.on('device.revoked', onRevoked),
    subscribeToServerEvents(session),
    subscribeToConnectivity(session, network),
  ]);
  outbox.flushEntries();
  return session;
}
