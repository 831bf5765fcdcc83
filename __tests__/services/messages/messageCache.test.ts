import { createQueryClient } from '@/services/cache/createQueryClient';
import { queryKeys } from '@/services/cache/queryKeys';
import { storeMessage, trimClosedTimeline } from '@/services/messages/messageCache';

import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';

const TIMELINE = { conversationId: 'conversation-1', threadRootId: null };
const QUERY_KEY = queryKeys.messageHistory(TIMELINE);
const queryClient = createQueryClient();

afterEach(() => queryClient.clear());

test('a closed timeline keeps only its latest page', () => {
  const latestPage = buildMessagePage(buildMessageRange(51, 100), { nextCursor: 'older' });
  const olderPage = buildMessagePage(buildMessageRange(1, 50));
  queryClient.setQueryData(QUERY_KEY, {
    pages: [latestPage, olderPage],
    pageParams: ['newer', 'older'],
  });

  trimClosedTimeline(queryClient, TIMELINE);

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ pages: [latestPage], pageParams: [null] });
});

test('a timeline that is closed far from its latest page is removed', () => {
  const page = buildMessagePage(buildMessageRange(1, 50), { previousCursor: 'newer' });
  queryClient.setQueryData(QUERY_KEY, { pages: [page], pageParams: ['older'] });

  trimClosedTimeline(queryClient, TIMELINE);

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test('a closed timeline is removed once events have added more than 300 messages', () => {
  queryClient.setQueryData(QUERY_KEY, { pages: [buildMessagePage([])], pageParams: [null] });

  buildMessageRange(1, 301).forEach((message) => storeMessage(queryClient, message));

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});
