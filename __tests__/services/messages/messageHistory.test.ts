import { flattenPages } from '@/services/cache/pagination';
import { type MessageHistory, upsertMessage } from '@/services/messages/messageHistory';

import { buildMessage } from '../../support/fixtures/conversations';
import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';

function buildHistory(...pages: MessageHistory['pages']): MessageHistory {
  return { pages, pageParams: pages.map(() => null) };
}

function listBodies(history: MessageHistory) {
  return flattenPages(history).map(({ body }) => body);
}

test('upsertMessage orders messages whose events arrive out of order', () => {
  const history = buildHistory(buildMessagePage([buildMessage(1), buildMessage(3)]));

  const result = upsertMessage(history, buildMessage(2));

  expect(listBodies(result)).toEqual(['Message 3', 'Message 2', 'Message 1']);
});

test('upsertMessage replaces a message on an older page', () => {
  const history = buildHistory(
    buildMessagePage([buildMessage(2)], { nextCursor: 'older' }),
    buildMessagePage([buildMessage(1)]),
  );

  const result = upsertMessage(history, buildMessage(1, { revision: 3, body: 'Edited' }));

  expect(listBodies(result)).toEqual(['Message 2', 'Edited']);
});

test('upsertMessage keeps a cached message that has a higher revision', () => {
  const edited = buildMessage(1, { revision: 2, body: 'Edited' });

  const result = upsertMessage(buildHistory(buildMessagePage([edited])), buildMessage(1));

  expect(listBodies(result)).toEqual(['Edited']);
});

test('upsertMessage ignores a message that is older than the loaded pages', () => {
  const history = buildHistory(buildMessagePage(buildMessageRange(8, 9), { nextCursor: 'older' }));

  expect(upsertMessage(history, buildMessage(2))).toBe(history);
});

test('upsertMessage ignores a new message while newer pages are not loaded', () => {
  const history = buildHistory(
    buildMessagePage(buildMessageRange(1, 2), { previousCursor: 'newer' }),
  );

  expect(upsertMessage(history, buildMessage(90))).toBe(history);
});
