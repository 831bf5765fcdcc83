import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Page } from '@/services/api/types';

/** What a list needs of an infinite query that selects its items with `flattenPages`. */
export type PagedQuery<Item> = Omit<UseInfiniteQueryResult, 'data' | 'refetch'> & {
  data: Item[] | undefined;
  refetch: () => Promise<unknown>;
};

/** The `useInfiniteQuery` options of any `{items, nextCursor}` endpoint. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
