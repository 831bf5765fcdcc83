import { buildRows, findFirstUnread } from '@/services/messages/timelineRows';

import { buildMessage } from '../../support/fixtures/conversations';
import { MAYA, OWN_AUTHOR_FIELDS } from '../../support/fixtures/timelines';

const DELETED_AT = '2020-03-03T12:00:00Z';
const READ_POSITION = {
  userId: MAYA.id,
  lastReadSequenceNumber: 1,
  openedAtMs: Date.parse('2020-06-01T12:00:00Z'),
};

test.each([
  ['the same author after 4 minutes', { sentAt: '2020-03-02T09:04:00' }, false],
  ['the same author after 5 minutes', { sentAt: '2020-03-02T09:05:00' }, true],
  ['another author', { sentAt: '2020-03-02T09:01:00', ...OWN_AUTHOR_FIELDS }, true],
])('buildRows groups a message by %s', (_, fields, expectedStartsGroup) => {
  const first = buildMessage(1, { sentAt: '2020-03-02T09:00:00' });

  const rows = buildRows([first, buildMessage(2, fields)]);

  expect(rows[1]?.startsGroup).toBe(expectedStartsGroup);
});

test('buildRows starts a day at local midnight', () => {
  const timestamps = ['2020-03-02T23:58:00', '2020-03-02T23:59:00', '2020-03-03T00:00:00'];

  const rows = buildRows(timestamps.map((sentAt, index) => buildMessage(index, { sentAt })));

  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test('buildRows keeps a deleted message only if it has replies', () => {
  const root = buildMessage(1, { deletedAt: DELETED_AT, replyCount: 2 });

  const rows = buildRows([root, buildMessage(2, { deletedAt: DELETED_AT })]);

  expect(rows.map(({ item }) => item)).toEqual([root]);
});

test('findFirstUnread skips read, own and deleted messages', () => {
  const messages = [
    buildMessage(1),
    buildMessage(2, OWN_AUTHOR_FIELDS),
    buildMessage(3, { deletedAt: DELETED_AT }),
    buildMessage(4),
  ];

  expect(findFirstUnread(messages, READ_POSITION)?.body).toBe('Message 4');
});

test('findFirstUnread skips a message that arrived after the timeline opened', () => {
  const messages = [buildMessage(2, { sentAt: '2020-06-01T12:00:01Z' })];

  expect(findFirstUnread(messages, READ_POSITION)).toBeUndefined();
});
