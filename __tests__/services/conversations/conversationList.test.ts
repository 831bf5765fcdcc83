import {
  countUnreadMessages,
  mergeLists,
  selectConversations,
} from '@/services/conversations/conversationList';
import type { Conversation } from '@/services/conversations/types';

import { buildConversation } from '../../support/fixtures/conversations';

function buildPages(...items: Conversation[]) {
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

test.each([
  ['jose', 'José Álvarez'],
  ['isil', 'Işıl Yılmaz'],
  ['İPEK', 'ipek'],
  ['lukasz', 'Łukasz Nowak'],
  ['strasse', 'Hafenstraße'],
  ['ОТЧЕТ', 'отчёты'],
  [' #oper', 'operations'],
])('searching for "%s" finds "%s"', (searchText, title) => {
  const conversations = [buildConversation({ title }), buildConversation({ title: 'lunch' })];

  expect(selectConversations(conversations, 'all', searchText)).toMatchObject([{ title }]);
});

test('only a search finds an archived channel', () => {
  const conversations = [buildConversation({ title: 'audit', isArchived: true })];

  expect(selectConversations(conversations, 'all', '')).toHaveLength(0);
  expect(selectConversations(conversations, 'all', 'audit')).toHaveLength(1);
});

test('the most recently active conversation is first', () => {
  const older = buildConversation({ id: 'older', lastActivityAt: '2020-01-06T08:00:00Z' });
  const newer = buildConversation({ id: 'newer', lastActivityAt: '2020-01-06T08:00:00.500000Z' });

  expect(selectConversations([older, newer], 'all', '')).toEqual([newer, older]);
});

test('merging keeps the newer copy of a conversation', () => {
  const newer = buildConversation({ revision: 2 });

  expect(mergeLists(buildPages(buildConversation({ revision: 1 })), buildPages(newer))).toEqual([
    newer,
  ]);
});

test('muted and archived conversations do not count as unread', () => {
  const conversations = [
    buildConversation({ unreadCount: 1 }),
    buildConversation({ unreadCount: 2, notificationLevel: 'none' }),
    buildConversation({ unreadCount: 4, isArchived: true }),
  ];

  expect(countUnreadMessages(conversations)).toBe(1);
});
