import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { cursorPagination } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import { trimClosedTimeline } from '@/services/messages/messageCache';
import type { Timeline } from '@/services/messages/types';

// Scrolling further drops the page at the opposite end.
const MAX_PAGE_COUNT = 6;

/**
 * Pages `timeline` from its latest message, or from the sequence number `around`.
 * The next page is older and the previous page is newer.
 */
export function useMessageHistory(timeline: Timeline, around?: number) {
  const { api, queryClient } = useSession();
  const { conversationId, threadRootId } = timeline;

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
    queryKey: queryKeys.messageHistory(timeline, around),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    getPreviousPageParam: (page) => page.previousCursor,
    maxPages: MAX_PAGE_COUNT,
  });

  useEffect(
    () => () => trimClosedTimeline(queryClient, { conversationId, threadRootId }),
    [queryClient, conversationId, threadRootId],
  );

  return historyQuery;
}
