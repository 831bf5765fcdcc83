import type { Query, QueryClient } from '@tanstack/react-query';

import { refreshQueries, updateQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import {
  type MessageHistory,
  selectNewerCopy,
  updateMessage,
  upsertMessage,
} from './messageHistory';
import type { Message, Timeline } from './types';

const MAX_LATEST_PAGE_LENGTH = 300;

/** Keeps the cached messages current. Returns the unsubscribe function. */
export function subscribeToMessageEvents(
  realtime: RealtimeConnection,
  queryClient: QueryClient,
): () => void {
  const handleMessage = (message: Message) => storeMessage(queryClient, message);
  return combineSubscriptions([
    realtime.on('message.created', handleMessage),
    realtime.on('message.updated', handleMessage),
    realtime.on('reaction.changed', handleMessage),
    realtime.on('conversation.updated', ({ conversationId, isMember }) => {
      if (isMember) void refreshQueries(queryClient, queryKeys.unreadThreads(conversationId));
      else queryClient.removeQueries({ queryKey: queryKeys.messages(conversationId) });
    }),
  ]);
}

/** Stores a message from an event or a response, unless a newer revision is cached. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  updateQueries<MessageHistory>(queryClient, queryKeys.timeline(message), (history) =>
    upsertMessage(history, message),
  );
  updateQueries<Message>(
    queryClient,
    queryKeys.threadRoot(message.conversationId, message.id),
    (cached) => selectNewerCopy(cached, message),
  );
  limitLatestPage(queryClient, message);
}

/** Applies an optimistic `update` to every cached copy of `message`. */
export function updateCachedMessage(
  queryClient: QueryClient,
  message: Message,
  update: (cached: Message) => Message,
): void {
  updateQueries<MessageHistory>(queryClient, queryKeys.timeline(message), (history) =>
    updateMessage(history, message.id, update),
  );
  updateQueries(queryClient, queryKeys.threadRoot(message.conversationId, message.id), update);
}

/** Keeps only the latest page of a closed `timeline`, so that it reopens there with one call. */
export function trimClosedTimeline(queryClient: QueryClient, timeline: Timeline): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ queryKey: queryKeys.timeline(timeline), type: 'inactive' })) {
    const firstPage = getFirstPage(query);
    if (firstPage?.previousCursor !== null) cache.remove(query);
    else query.setState({ data: { pages: [firstPage], pageParams: [null] } });
  }
}

/** Events lengthen the latest page, and only a fetch can give a shorter one its cursor. */
function limitLatestPage(queryClient: QueryClient, timeline: Timeline): void {
  const filters = {
    queryKey: queryKeys.timeline(timeline),
    predicate: (query: Query) => (getFirstPage(query)?.items.length ?? 0) > MAX_LATEST_PAGE_LENGTH,
  };
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  void queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

function getFirstPage(query: Query): MessageHistory['pages'][number] | undefined {
  return (query.state.data as MessageHistory | undefined)?.pages[0];
}
