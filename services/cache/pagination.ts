import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/services/api/types';

/** The `useInfiniteQuery` options of any `{items, nextCursor}` endpoint. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
