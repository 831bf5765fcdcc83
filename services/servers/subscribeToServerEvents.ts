import { handleAbsenceUpdated, handleStatusesUpdated } from '@/services/absences/absenceCache';
import { subscribeToMessageEvents } from '@/services/messages/messageCache';
import { handleRequestsInvalidated, handleRequestUpdated } from '@/services/requests/requestCache';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import type { ServerSession } from './ServerSession';

/** Applies the realtime events to the session's cache and outbox. Returns the unsubscribe function. */
export function subscribeToServerEvents(session: ServerSession): () => void {
  const { conversations, outbox, queryClient, realtime, userId } = session;

  return combineSubscriptions([
    conversations.subscribeToEvents(realtime),
    subscribeToMessageEvents(realtime, queryClient),
    realtime.on('message.created', ({ idempotencyKey }) => outbox.removeEntry(idempotencyKey)),
    realtime.on('request.updated', (event) => handleRequestUpdated(queryClient, userId, event)),
    realtime.on('requests.invalidated', () => handleRequestsInvalidated(queryClient)),
    realtime.on('absence.updated', (event) => handleAbsenceUpdated(queryClient, event)),
    realtime.on('statuses.updated', (event) => handleStatusesUpdated(queryClient, event)),
  ]);
}
