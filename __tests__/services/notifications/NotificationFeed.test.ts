import type { Conversation } from '@/services/conversations/types';

import { setAppState } from '../../support/appState';
import { buildConversation, buildMessage } from '../../support/fixtures/conversations';
import { CURRENT_USER, LEAVE_SETTINGS } from '../../support/fixtures/users';
import { listNotificationTexts, runServices, saveSettings } from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';

const FUTURE_INSTANT = '2999-01-01T00:00:00Z';

/** Message 1 mentions the user, and message 2 does not. */
function createServer(fields: Partial<Conversation> = {}, sentAt = FUTURE_INSTANT) {
  const conversation = buildConversation({
    kind: 'channel',
    title: 'operations',
    lastMessageAt: sentAt,
    lastReadSequenceNumber: 0,
    notificationLevel: 'all',
    ...fields,
  });
  const server = new StubServer();
  server.stubRoute('get', '/conversations', () => ({ items: [conversation], nextCursor: null }));
  server.stubRoute('get', '/conversations/{conversation_id}/messages', () => ({
    items: [
      buildMessage(2, { sentAt, body: 'Message 2' }),
      buildMessage(1, { sentAt, body: 'Message 1', mentions: [CURRENT_USER] }),
    ],
    nextCursor: null,
    previousCursor: null,
  }));
  return server;
}

/** The first run registers the phone, and the second checks for missed messages. */
async function runPeriodicCheck(server: StubServer) {
  const { phone } = await server.enrollPhone();
  await setAppState('background');
  await phone.backgroundScheduler.runTask();
  await phone.backgroundScheduler.runTask();
  return phone;
}

function createBadgeServer() {
  const server = new StubServer();
  server.stubRoute('get', '/conversations/unread-count', () => ({ totalUnreadCount: 7 }));
  server.stubRoute('get', '/approvals', () => ({ items: [], nextCursor: null, totalCount: 2 }));
  return server;
}

test.each([
  ['all', ['Omar Haddad in #operations: Message 2']],
  ['mentions', ['Omar Haddad in #operations: Message 1']],
  ['none', []],
] as const)('the check follows notificationLevel=%s', async (notificationLevel, expected) => {
  const phone = await runPeriodicCheck(createServer({ notificationLevel }));

  expect(listNotificationTexts(phone)).toEqual(expected);
});

test('the check skips messages that were read on another phone', async () => {
  const phone = await runPeriodicCheck(createServer({ lastReadSequenceNumber: 2 }));

  expect(listNotificationTexts(phone)).toEqual([]);
});

test('the check skips messages from before the registration', async () => {
  const phone = await runPeriodicCheck(createServer({}, '2000-01-01T00:00:00Z'));

  expect(listNotificationTexts(phone)).toEqual([]);
});

test('the check skips messages while notifications are paused for leave', async () => {
  const server = createServer();
  server.stubRoute('get', '/me/leave-settings', () => ({ ...LEAVE_SETTINGS, isPaused: true }));

  const phone = await runPeriodicCheck(server);

  expect(listNotificationTexts(phone)).toEqual([]);
});

test('the next check skips a message that the socket delivered during a check', async () => {
  const server = createServer();
  const { phone } = await server.enrollPhone();
  await phone.backgroundScheduler.runTask();
  const conversation = buildConversation({ lastMessageAt: FUTURE_INSTANT });
  server
    .stubRoute('get', '/conversations', () => ({ items: [conversation], nextCursor: null }))
    .mockImplementationOnce(() => {
      const message = buildMessage(2, { sentAt: FUTURE_INSTANT });
      server.realtime.emitServerEvent('message.created', message);
      return { items: [], nextCursor: null };
    });

  await runServices(phone, async () => {
    await phone.backgroundScheduler.runTask();
    await phone.backgroundScheduler.runTask();
  });

  expect(listNotificationTexts(phone)).toEqual([]);
});

test('the check leaves notifications to a gateway', async () => {
  const server = createServer();
  server.stubRoute('post', '/push/register', () => ({ usesGateway: true }));

  expect(listNotificationTexts(await runPeriodicCheck(server))).toEqual([]);
});

test('the badge counts unread messages and pending approvals', async () => {
  const phone = await runPeriodicCheck(createBadgeServer());

  expect(phone.pushService.badgeCount).toBe(9);
});

test('the badge is cleared while notifications are off', async () => {
  const phone = await runPeriodicCheck(createBadgeServer());
  await saveSettings(phone, { notificationsOn: false });

  await phone.backgroundScheduler.runTask();

  expect(phone.pushService.badgeCount).toBe(0);
});
