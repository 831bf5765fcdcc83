import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildSentMessage,
  COMPOSER_LABEL,
  createChannelServer,
  emitEvent,
  launchIntoConversation,
  MESSAGES_PATH,
  sendText,
} from '../../support/conversationScreen';
import { advanceTime, installFakeTimeouts } from '../../support/fakeTimeouts';
import { PHOTO_ASSET } from '../../support/fixtures/attachments';
import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';
import { createErrorResponse } from '../../support/StubServer';
import { fillField, pressButton } from '../../support/TestPhone';

const RETRY_LABEL = 'Not sent. Tap to retry';

/** Sends "Hello", loses the response, and lets the entry time out. */
async function sendWithLostResponse() {
  // The sent message directly follows this one, so that no gap makes the app refetch the history.
  const { server, postMessage } = createChannelServer(buildMessageRange(999, 999));
  postMessage.mockRejectedValue(new TypeError('Network request failed') as never);
  await launchIntoConversation(server);
  installFakeTimeouts();
  await sendText('Hello');
  await waitFor(() => expect(postMessage).toHaveBeenCalled());
  await advanceTime(30_000);
  await screen.findByText(RETRY_LABEL);
  return {
    server,
    postMessage,
    storedMessage: buildSentMessage(postMessage.mock.lastCall?.[0].body),
  };
}

async function expectOneSentMessage(body: string) {
  await waitFor(() => {
    expect(screen.queryByText(RETRY_LABEL)).not.toBeOnTheScreen();
    expect(screen.queryByHintText('Sending')).not.toBeOnTheScreen();
  });
  expect(screen.getAllByText(body)).toHaveLength(1);
}

test('a failed message becomes sent when its event arrives', async () => {
  const { server, storedMessage } = await sendWithLostResponse();

  await emitEvent(server, 'message.created', storedMessage);

  await expectOneSentMessage('Hello');
});

test('a failed message becomes sent when a refetch contains it', async () => {
  const { server, storedMessage } = await sendWithLostResponse();
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage([storedMessage]));

  await act(async () => server.realtime.simulateReconnection());

  await expectOneSentMessage('Hello');
});

test('a retry after a lost response leaves exactly one message', async () => {
  const { postMessage } = await sendWithLostResponse();
  postMessage.mockImplementation(({ body }) => buildSentMessage(body));

  await pressButton(RETRY_LABEL);

  await expectOneSentMessage('Hello');
});

test('a failed message can be discarded', async () => {
  await sendWithLostResponse();

  await pressButton('Options');
  await pressButton('Discard');

  expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
});

test('messages written offline are sent in order after a restart', async () => {
  const { server, postMessage } = createChannelServer(buildMessageRange(1, 1));
  const phone = await launchIntoConversation(server);
  server.isReachable = false;
  await sendText('One');
  await sendText('Two');
  screen.unmount();

  server.isReachable = true;
  await phone.launchApp();

  await waitFor(() => expect(postMessage).toHaveBeenCalledTimes(2));
  expect(postMessage.mock.calls.map(([call]) => call.body)).toMatchObject([
    { body: 'One' },
    { body: 'Two' },
  ]);
});

test.each([
  [403, 'forbidden', 'channel_archived', 'This channel is archived.'],
  [422, 'validation_failed', 'thread_root_invalid', 'This thread is no longer available.'],
  [
    422,
    'validation_failed',
    'attachment_unavailable',
    'A file is no longer available. Attach it again.',
  ],
] as const)(
  'a message refused with %i %s %s says why and keeps its text',
  async (status, code, reason, expectedText) => {
    const { server, postMessage } = createChannelServer([]);
    postMessage.mockReturnValue(createErrorResponse(status, code, { reason }));
    await launchIntoConversation(server);

    await sendText('Hello');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  },
);

test('a refused photo says why and keeps its caption', async () => {
  const { server } = createChannelServer([]);
  server.stubRoute('post', '/uploads', () =>
    createErrorResponse(422, 'validation_failed', { reason: 'image_corrupt' }),
  );
  const phone = await launchIntoConversation(server);
  phone.mediaPicker.assets = [PHOTO_ASSET];
  await pressButton('Attach');
  await pressButton('Photo library');
  await screen.findByLabelText('Remove dock.png');

  await sendText('Dock 4');

  expect(await screen.findByText(/is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Dock 4')).toBeOnTheScreen();
});

test.each([
  [
    '10,001 characters',
    'a'.repeat(10_001),
    'A message can have up to 10,000 characters. Remove 1 character.',
  ],
  ['a NUL character', 'a\0b', "This text contains an invisible character that can't be sent."],
])('a text with %s stays in the composer with an explanation', async (_, text, expectedError) => {
  await launchIntoConversation(createChannelServer([]).server);

  await fillField(COMPOSER_LABEL, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(text);
});

test('a text of only whitespace cannot be sent', async () => {
  await launchIntoConversation(createChannelServer([]).server);

  await fillField(COMPOSER_LABEL, ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
