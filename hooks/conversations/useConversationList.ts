import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/context/SessionContext';
import { useSearchQuery } from '@/hooks/ui/useSearchQuery';
import type { PagedQuery } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import { mergeLists, selectConversations } from '@/services/conversations/conversationList';
import { getConversationListOptions } from '@/services/conversations/conversationListOptions';
import type { Conversation, ConversationFilter } from '@/services/conversations/types';

/** Filters the cached conversations at once, also offline, and adds the server's other matches. */
export function useConversationList(
  filter: ConversationFilter,
  searchText: string,
): PagedQuery<Conversation> {
  const { api, queryClient } = useSession();
  const query = useSearchQuery(searchText);
  const fullList = useInfiniteQuery(getConversationListOptions(api, 'all'));
  const matchList = useInfiniteQuery(getConversationListOptions(api, filter, query));

  const conversations = useMemo(
    () => selectConversations(mergeLists(fullList.data, matchList.data), filter, searchText),
    [fullList.data, matchList.data, filter, searchText],
  );
  const isSearching = matchList.isPending || query !== searchText.trim();
  const isCacheComplete = fullList.data !== undefined && !fullList.hasNextPage;

  return {
    ...matchList,
    data: fullList.data || matchList.data ? conversations : undefined,
    // While the user types, the short list of matches would page through every conversation.
    hasNextPage: matchList.hasNextPage && !isSearching,
    isPending: conversations.length === 0 && isSearching && !isCacheComplete,
    refetch: () => queryClient.invalidateQueries({ queryKey: queryKeys.conversationLists }),
  };
}
