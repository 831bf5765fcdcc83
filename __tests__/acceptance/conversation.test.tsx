import { screen, waitFor } from '@testing-library/react-native';

import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';

import {
  MESSAGES_PATH,
  openConversation,
  openMessageMenu,
  sendText,
} from '../support/conversationScreen';
import { createDeferred } from '../support/createDeferred';
import { PHOTO_ASSET } from '../support/fixtures/attachments';
import { createUser, enrollUser } from '../support/realServer';
import { pressButton, TestPhone } from '../support/TestPhone';

let phone: TestPhone;
let colleagueApi: ApiClient;
let params: { path: { conversation_id: string } };

async function sendAsColleague(body: string) {
  await colleagueApi.POST(MESSAGES_PATH, {
    params,
    body: { idempotencyKey: crypto.randomUUID(), body },
  });
}

/** Returns the function that resumes the phone's uploads. */
function pauseUploads() {
  const resumption = createDeferred();
  phone.network.fetch = async (url, init) => {
    if (url.includes('/uploads')) await resumption.promise;
    return fetch(url, init);
  };
  return resumption.resolve;
}

beforeEach(async () => {
  const user = await createUser();
  colleagueApi = await enrollUser(await createUser({ displayName: 'Grace Hopper' }));
  const title = `dock-${crypto.randomUUID()}`;
  const channel = await readData(
    colleagueApi.POST('/conversations', { body: { kind: 'channel', title, memberIds: [user.id] } }),
  );
  params = { path: { conversation_id: channel.id } };
  await sendAsColleague('Who can take the late shift?');

  phone = new TestPhone();
  await enrollUser(user, phone);
  await phone.launchApp();
  await openConversation(title);
  await screen.findByText('Who can take the late shift?');
});

test('check 5: a photo appears as sending, then as sent with a thumbnail', async () => {
  const resumeUploads = pauseUploads();
  phone.mediaPicker.assets = [PHOTO_ASSET];
  await pressButton('Attach');
  await pressButton('Photo library');

  await pressButton('Send');
  expect(await screen.findByHintText('Sending')).toBeOnTheScreen();
  resumeUploads();

  expect(
    await screen.findByRole('button', { name: 'Photo dock.png', busy: false }),
  ).toBeOnTheScreen();
  expect(screen.queryByHintText('Sending')).not.toBeOnTheScreen();
});

test('check 6: a reply in a thread makes its root show 1 reply', async () => {
  await openMessageMenu('Who can take the late shift?');
  await pressButton('Reply in thread');
  await screen.findByRole('heading', { name: 'Thread' });

  await sendText('I can');
  await screen.findByText('1 reply');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^1 reply/ })).toBeOnTheScreen();
  expect(screen.queryByText('I can')).not.toBeOnTheScreen();
});

test('two users exchange messages live', async () => {
  await sendText('I can');
  await waitFor(async () => {
    const page = await readData(colleagueApi.GET(MESSAGES_PATH, { params }));
    expect(page.items[0]?.body).toBe('I can');
  });

  await sendAsColleague('Thank you!');

  expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
});
