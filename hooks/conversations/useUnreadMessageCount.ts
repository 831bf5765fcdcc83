import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { countUnreadMessages, mergeLists } from '@/services/conversations/conversationList';
import { getConversationListOptions } from '@/services/conversations/conversationListOptions';

// A badge shows "99+" above this count, so further pages cannot change it.
const MAX_EXACT_COUNT = 99;

/** Counts from the cached rows, so that the badge always agrees with them. */
export function useUnreadMessageCount(): number {
  const { api } = useSession();
  const fullList = useInfiniteQuery(getConversationListOptions(api, 'all'));
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    ...getConversationListOptions(api, 'unread'),
    enabled: fullList.hasNextPage,
  });

  const count = countUnreadMessages(
    mergeLists(fullList.data, fullList.hasNextPage ? data : undefined),
  );
  const needsNextPage = count <= MAX_EXACT_COUNT && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, data]);

  return count;
}
