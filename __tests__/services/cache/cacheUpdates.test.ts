import { QueryClient } from '@tanstack/react-query';

import { updateQueries } from '@/services/cache/cacheUpdates';

test('a response in flight does not overwrite a newer update', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const pendingFetch = queryClient.fetchQuery({
    queryKey: ['names'],
    queryFn: async () => ['old'],
  });

  updateQueries<string[]>(queryClient, ['names'], (names) => [...new Set([...names, 'new'])]);
  await pendingFetch;

  expect(queryClient.getQueryData(['names'])).toEqual(['old', 'new']);
});
