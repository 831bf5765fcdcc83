import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import * as ApprovalRowModule from '@/components/approvals/ApprovalRow';
import * as ColleagueRowModule from '@/components/colleagues/ColleagueRow';

import { createDeferred } from '../support/createDeferred';
import { buildConversation, OMAR } from '../support/fixtures/conversations';
import { buildApproval } from '../support/fixtures/requests';
import { emitRequestUpdated } from '../support/requestStubs';
import { StubServer } from '../support/StubServer';
import { fillField, pressButton, pressTab } from '../support/TestPhone';

const renderApproval = jest.spyOn(ApprovalRowModule, 'ApprovalRow');
const renderColleague = jest.spyOn(ColleagueRowModule, 'ColleagueRow');
let server: StubServer;

beforeEach(() => {
  server = new StubServer();
});

function respondWithTwoPages<Item>(firstItem: Item, secondItem: Item) {
  return ({ url }: { url: URL }) =>
    url.searchParams.has('cursor')
      ? { items: [secondItem], nextCursor: null, totalCount: 2 }
      : { items: [firstItem], nextCursor: 'second', totalCount: 2 };
}

async function openBothApprovalPages() {
  const responder = respondWithTwoPages(buildApproval('Omar'), buildApproval('Lena'));
  server.stubRoute('get', '/approvals', responder);
  await server.launchApp();
  await pressButton('See all: Waiting for you');
  await screen.findByText(/^Lena/);
}

test('after the approvals list is closed, Home refetches only its first page', async () => {
  await openBothApprovalPages();
  await pressButton('Back');
  const responder = respondWithTwoPages(buildApproval('Tom'), buildApproval('Lena'));
  const getApprovals = server.stubRoute('get', '/approvals', responder);

  await emitRequestUpdated(server, buildApproval('Tom'));
  await screen.findByText(/^Tom/);

  expect(getApprovals).toHaveBeenCalledTimes(1);
});

test('a refetch of the approvals that an event restarts fetches no further page', async () => {
  await openBothApprovalPages();
  const responder = respondWithTwoPages(buildApproval('Omar'), buildApproval('Tom'));
  const firstResponse = createDeferred();
  const getApprovals = server.stubRoute('get', '/approvals', (call) =>
    firstResponse.promise.then(() => responder(call)),
  );

  await emitRequestUpdated(server, buildApproval('Lena'));
  await emitRequestUpdated(server, buildApproval('Tom'));
  firstResponse.resolve();
  await screen.findByText(/^Tom/);

  const cursors = getApprovals.mock.calls.map(([{ url }]) => url.searchParams.get('cursor'));
  expect(cursors).toEqual([null, null, 'second']);
});

test('a refetch of the approvals re-renders only the row that changed', async () => {
  await openBothApprovalPages();
  const responder = respondWithTwoPages(buildApproval('Omar'), buildApproval('Tom'));
  server.stubRoute('get', '/approvals', responder);
  renderApproval.mockClear();

  await emitRequestUpdated(server, buildApproval('Tom'));
  await screen.findByText(/^Tom/);

  expect(renderApproval).toHaveBeenCalledTimes(1);
});

test('the conversation list drops its later pages when it is scrolled back to its top', async () => {
  const getConversations = server.stubRoute(
    'get',
    '/conversations',
    respondWithTwoPages(buildConversation(), buildConversation({ id: 'old', title: 'lunch' })),
  );
  await server.launchApp();
  await pressTab('Messages');
  await screen.findByText('lunch');
  getConversations.mockReturnValue(new Promise(jest.fn()));

  await act(async () => screen.UNSAFE_getByType(FlashList).props.onStartReached());

  await waitFor(() => expect(screen.queryByText('lunch')).not.toBeOnTheScreen());
  expect(screen.getByText('operations')).toBeOnTheScreen();
});

test('a keystroke in the conversation search fetches no page of the full list', async () => {
  const items = Array.from({ length: 50 }, (_, index) =>
    buildConversation({ id: `conversation-${index}`, title: `topic-${index}` }),
  );
  const getConversations = server.stubRoute('get', '/conversations', ({ url }) =>
    url.search === '?filter=all&query='
      ? { items, nextCursor: 'second' }
      : { items: [], nextCursor: null },
  );
  const listQueries = () => getConversations.mock.calls.map(([{ url }]) => url.search).join();
  await server.launchApp();
  await pressTab('Messages');
  await screen.findByText('topic-0');

  await fillField('Search', '49');
  await waitFor(() => expect(listQueries()).toContain('query=49'));

  expect(listQueries()).not.toContain('cursor=');
});

test('a keystroke in the colleague search re-renders no row', async () => {
  server.stubRoute('get', '/users', () => ({ items: [OMAR], nextCursor: null }));
  await server.launchApp();
  await pressTab('Messages');
  await pressButton('New message');
  await screen.findByText('Omar Haddad');
  renderColleague.mockClear();

  await fillField('Search colleagues', 'o');

  expect(renderColleague).not.toHaveBeenCalled();
});
