import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import * as SessionContext from '@/context/SessionContext';
import { useMessageHistory } from '@/hooks/messages/useMessageHistory';
import { openServerSession } from '@/services/servers/openServerSession';

import { MESSAGES_PATH } from '../../support/conversationScreen';
import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';
import { StubServer } from '../../support/StubServer';

const TIMELINE = { conversationId: 'conversation-1', threadRootId: null };

test('paging through 10,000 messages keeps 300 of them in memory', async () => {
  const server = new StubServer();
  server.stubRoute('get', MESSAGES_PATH, ({ url }) => {
    const last = Number(url.searchParams.get('cursor') ?? 10_000);
    return buildMessagePage(buildMessageRange(last - 49, last), { nextCursor: String(last - 50) });
  });
  const { phone, profile } = await server.enrollPhone();
  const session = await openServerSession(profile, phone, jest.fn());
  jest.spyOn(SessionContext, 'useSession').mockReturnValue(session);
  const { result } = renderHook(() => useMessageHistory(TIMELINE), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    ),
  });
  const listMessages = () => result.current.historyQuery.data?.pages.flatMap((page) => page.items);
  await waitFor(() => expect(listMessages()).toHaveLength(50));
  const { loadOlderPage } = result.current;

  for (let pageCount = 1; pageCount < 200; pageCount++) {
    await act(loadOlderPage);
  }

  await waitFor(() => expect(listMessages()?.at(-1)?.body).toBe('Message 1'));
  expect(listMessages()).toHaveLength(300);
  await session.dispose();
});
