import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/services/api/types';

/** What a list needs of an infinite query that selects its items with `flattenPages`. */
export type PagedQuery<Item> = Omit<UseInfiniteQueryResult, 'data' | 'refetch'> & {
  data: Item[] | undefined;
  refetch: () => Promise<unknown>;
};

/**
 * The `useInfiniteQuery` options of any `{items, nextCursor}` endpoint. Unless its `queryFn` reads
 * `signal`, a cancelled refetch goes on through every loaded page. The call in flight still ends.
 */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function isPaged(data: unknown): data is InfiniteData<{ previousCursor?: string | null }> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function keepFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** A refetch makes one call for each loaded page, so a list drops those that are out of view. */
export function dropLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!isPaged(query?.state.data) || query.state.data.pages.length < 2) return;
  query.setState({ data: keepFirstPage(query.state.data) });
  // A fetch in flight would restore the pages, so it starts again.
  void queryClient.refetchQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
