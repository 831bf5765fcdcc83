import { InfiniteQueryObserver, type QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from '@/services/cache/createQueryClient';
import { dropLaterPages } from '@/services/cache/pagination';

const queryKey = ['list'];
let queryClient: QueryClient;
let closeList: () => void;

beforeEach(async () => {
  queryClient = createQueryClient();
  const options = {
    queryKey,
    queryFn: async ({ pageParam }: { pageParam: number }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
  };
  await queryClient.fetchInfiniteQuery({ ...options, pages: 10 });
  closeList = new InfiniteQueryObserver(queryClient, options).subscribe(jest.fn());
});

test('a list that is closed keeps only its first page', () => {
  closeList();

  expect(queryClient.getQueryData(queryKey)).toEqual({ pages: [1], pageParams: [1] });
});

test('a refetch in flight does not restore the dropped pages', async () => {
  void queryClient.refetchQueries();

  dropLaterPages(queryClient, queryKey);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(queryClient.getQueryData(queryKey)).toEqual({ pages: [1], pageParams: [1] });
});
