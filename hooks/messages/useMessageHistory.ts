import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { updateQueries } from '@/services/cache/cacheUpdates';
import { cursorPagination } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import { trimClosedTimeline } from '@/services/messages/messageCache';
import {
  evictFarthestPage,
  type MessageHistory,
  type PageDirection,
} from '@/services/messages/messageHistory';
import type { Timeline } from '@/services/messages/types';

/**
 * Pages `timeline` from its latest message, or from the sequence number `around`.
 * The next page is older and the previous page is newer.
 */
export function useMessageHistory(timeline: Timeline, around?: number) {
  const { api, queryClient } = useSession();
  const { conversationId, threadRootId } = timeline;
  const queryKey = queryKeys.messageHistory(timeline, around);

  function fetchPage(cursor: string | null) {
    const query = { cursor, around };
    return readData(
      threadRootId === null
        ? api.GET('/conversations/{conversation_id}/messages', {
            params: { path: { conversation_id: conversationId }, query },
          })
        : api.GET('/messages/{message_id}/replies', {
            params: { path: { message_id: threadRootId }, query },
          }),
    );
  }

  const historyQuery = useInfiniteQuery({
    ...(around === undefined ? persistRecent : { gcTime: 0 }),
    ...cursorPagination,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    getPreviousPageParam: (page) => page.previousCursor,
  });

  useEffect(
    () => () => trimClosedTimeline(queryClient, { conversationId, threadRootId }),
    [queryClient, conversationId, threadRootId],
  );

  async function loadPage(direction: PageDirection) {
    if (historyQuery.isFetchingNextPage || historyQuery.isFetchingPreviousPage) return;
    // Fetching a page cancels a refetch in flight, which would lose the missed messages.
    while (queryClient.isFetching({ queryKey }))
      await historyQuery.refetch({ cancelRefetch: false });
    // Not `maxPages`: FlashList loses its position when one update adds and removes as many rows.
    updateQueries<MessageHistory>(queryClient, queryKey, (history) =>
      evictFarthestPage(history, direction),
    );
    await (direction === 'older' ? historyQuery.fetchNextPage() : historyQuery.fetchPreviousPage());
  }

  return {
    historyQuery,
    loadOlderPage: () => loadPage('older'),
    loadNewerPage: () => loadPage('newer'),
  };
}
