import { infiniteQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { persistAlways } from '@/services/cache/cachePersistence';
import { cursorPagination } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

import type { ConversationFilter } from './types';

// The lists from which the tab's badge is counted.
const PERSISTED_FILTERS: ConversationFilter[] = ['all', 'unread'];

export function getConversationListOptions(api: ApiClient, filter: ConversationFilter, query = '') {
  const isPersisted = query === '' && PERSISTED_FILTERS.includes(filter);
  return infiniteQueryOptions({
    ...cursorPagination,
    // Each event updates every cached list, so one that is no longer shown is dropped at once.
    ...(isPersisted ? persistAlways : { gcTime: 0 }),
    queryKey: queryKeys.conversationList(filter, query),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/conversations', { params: { query: { filter, query, cursor } }, signal })),
  });
}
