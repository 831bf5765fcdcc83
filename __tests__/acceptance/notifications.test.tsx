import { act, screen, waitFor } from '@testing-library/react-native';

import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { addDays } from '@/services/calendars/localDates';

import { setAppState } from '../support/appState';
import {
  closeApp,
  listNotificationTexts,
  pressNotification,
  saveSettings,
} from '../support/phoneState';
import { createMessageSender, ObservedPhone } from '../support/realNotifications';
import { buildDraft, submitRequest } from '../support/realRequests';
import { createUser, enrollUser, LIVE_HOST, type TestUser } from '../support/realServer';
import { pressButton, pressTab } from '../support/TestPhone';

const COMPOSER_LABEL = /^Message Grace/;

let phone: ObservedPhone;
let manager: TestUser;
let user: TestUser;
let api: ApiClient;
let sendMessage: Awaited<ReturnType<typeof createMessageSender>>;

beforeEach(async () => {
  phone = new ObservedPhone();
  manager = await createUser({ displayName: 'Mary Jackson' });
  user = await createUser({ managerId: manager.id });
  api = await enrollUser(user, phone);
  sendMessage = await createMessageSender(user);
  await phone.launchApp();
  await phone.waitUntilListening(LIVE_HOST);
});

async function waitForNotifications(expected: unknown[]) {
  await waitFor(() => expect(listNotificationTexts(phone)).toEqual(expected));
}

async function openConversation() {
  const message = await act(() => sendMessage('Hello'));
  await waitForNotifications(['Grace Hopper: Hello']);
  await pressTab('Messages');
  await pressButton(/^Grace Hopper/);
  await waitUntilRead();
  return message;
}

/** Requests a whole week, which holds a working day on any date. */
async function submitRemoteWork(requesterApi: ApiClient) {
  const { today } = await readData(requesterApi.GET('/calendar'));
  return submitRequest(requesterApi, 'remote', buildDraft(addDays(today, 1), addDays(today, 7)));
}

async function submitAsReport() {
  const report = await createUser({ displayName: 'Alan Turing', managerId: user.id });
  await submitRemoteWork(await enrollUser(report));
}

async function fetchUnreadCount() {
  const page = await readData(
    api.GET('/conversations', { params: { query: { filter: 'direct' } } }),
  );
  return page.items[0]?.unreadCount;
}

async function waitUntilRead() {
  await waitFor(async () => expect(await fetchUnreadCount()).toBe(0));
}

describe('while the app is open', () => {
  test("the server's encrypted preview is shown, and a press opens its conversation", async () => {
    await act(() => sendMessage('Lunch at noon? 🍜'));
    await waitForNotifications(['Grace Hopper: Lunch at noon? 🍜']);

    await pressNotification(phone);

    await waitUntilRead();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
  });

  test('opening a conversation dismisses its notifications', async () => {
    await openConversation();

    expect(listNotificationTexts(phone)).toEqual([]);
  });

  test('the open conversation notifies only of replies in its threads', async () => {
    const root = await openConversation();

    await act(() => sendMessage('On the screen'));
    await act(() => sendMessage('In a thread', root.id));

    await waitForNotifications(['Grace Hopper: In a thread']);
  });

  test('a press on a reply opens its thread', async () => {
    const root = await openConversation();
    await act(() => sendMessage('In a thread', root.id));

    await pressNotification(phone);

    await waitUntilRead();
    expect(screen.getByLabelText('Reply in thread')).toBeOnTheScreen();
  });

  test('a press on an approval opens its request', async () => {
    await act(submitAsReport);

    await pressNotification(phone);

    expect(await screen.findByRole('heading', { name: 'Request' })).toBeOnTheScreen();
  });

  test('the periodic check repeats nothing that the socket delivered', async () => {
    await act(() => sendMessage('Hello'));
    await act(submitAsReport);
    await waitFor(() => expect(listNotificationTexts(phone)).toHaveLength(2));

    await act(() => phone.backgroundScheduler.runTask());

    expect(listNotificationTexts(phone)).toHaveLength(2);
  });
});

describe('while the app is closed', () => {
  beforeEach(closeApp);

  test('the periodic check notifies once of the newest message and reply', async () => {
    const root = await sendMessage('First');
    await sendMessage('Second');
    await sendMessage('A reply', root.id);

    await phone.backgroundScheduler.runTask();
    await phone.backgroundScheduler.runTask();

    expect(listNotificationTexts(phone)).toEqual(['Grace Hopper: Second', 'Grace Hopper: A reply']);
  });

  test('the periodic check notifies once of a step to decide', async () => {
    await submitAsReport();

    await phone.backgroundScheduler.runTask();
    await phone.backgroundScheduler.runTask();

    expect(listNotificationTexts(phone)).toEqual([
      expect.stringMatching(/^Alan Turing needs your approval: Remote work/),
    ]);
  });

  test("the periodic check notifies of the outcome of the user's request", async () => {
    const params = { path: { request_id: (await submitRemoteWork(api)).id } };
    const managerApi = await enrollUser(manager);
    await managerApi.POST('/approvals/{request_id}/reject', { params, body: {} });

    await phone.backgroundScheduler.runTask();

    expect(listNotificationTexts(phone)).toEqual([
      expect.stringMatching(/^Your request was rejected: Remote work/),
    ]);
  });

  test('a press launches the app at its conversation', async () => {
    await sendMessage('Hello');
    await phone.backgroundScheduler.runTask();

    await pressNotification(phone);
    await phone.launchApp();

    await waitUntilRead();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
  });
});

describe('behind the lock', () => {
  beforeEach(async () => {
    await closeApp();
    await saveSettings(phone, { appLock: true });
    await phone.launchApp();
    await phone.waitUntilListening(LIVE_HOST);
  });

  test('a pressed notification opens its conversation only after the unlock', async () => {
    await act(() => sendMessage('Hello'));
    await pressNotification(phone);
    expect(screen.queryByLabelText(COMPOSER_LABEL, { includeHiddenElements: true })).toBeNull();

    await act(async () => phone.biometrics.answerPrompt('success'));

    await waitUntilRead();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
  });

  test('a message in the open conversation notifies and stays unread', async () => {
    await act(async () => phone.biometrics.answerPrompt('success'));
    await openConversation();
    await setAppState('background');
    phone.elapsedRealtimeMs += 90_000;
    await setAppState('active');

    await act(() => sendMessage('Still there?'));

    await waitForNotifications(['Grace Hopper: Still there?']);
    expect(await act(fetchUnreadCount)).toBe(1);
  });
});
