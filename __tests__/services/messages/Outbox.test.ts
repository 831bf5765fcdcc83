import { MemoryKeyValueStore } from '@/dev/MemoryKeyValueStore';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { LocalFile } from '@/services/attachments/types';
import { Outbox } from '@/services/messages/Outbox';
import type { OutboxEntry } from '@/services/messages/outboxStore';
import { loadPersistedStore } from '@/services/storage/PersistedStore';

import { buildAttachment } from '../../support/fixtures/attachments';
import { MAYA } from '../../support/fixtures/timelines';

const FILE = buildAttachment({ id: 'file-1' });
const attachments = { uploadFile: jest.fn(), deleteFiles: jest.fn() };
const postMessage = jest.fn();
let storage: MemoryKeyValueStore;
let outbox: Outbox;

async function openOutbox() {
  const store = await loadPersistedStore<OutboxEntry[]>(storage, 'outbox', []);
  outbox = new Outbox(store, attachments, postMessage);
}

async function enqueueMessage(body: string, files: LocalFile[] = [], conversationId = 'first') {
  outbox.enqueueMessage({ conversationId, threadRootId: null, author: MAYA, body, files });
  const key = String(outbox.store.getState().at(-1)?.idempotencyKey);
  await jest.advanceTimersByTimeAsync(0);
  return key;
}

async function flushEntries() {
  outbox.flushEntries();
  await jest.advanceTimersByTimeAsync(0);
}

function stubPendingUploads() {
  attachments.uploadFile.mockImplementation(
    (_, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new NetworkError()));
      }),
  );
}

const listStates = () => outbox.store.getState().map(({ state }) => state);
const listPostedBodies = () => postMessage.mock.calls.map(([entry]) => entry.body);
const getUploadOptions = () => attachments.uploadFile.mock.lastCall[1];

beforeEach(async () => {
  jest.useFakeTimers();
  postMessage.mockReset();
  attachments.deleteFiles.mockReset();
  attachments.uploadFile.mockReset().mockResolvedValue(buildAttachment({ id: 'attachment-1' }));
  storage = new MemoryKeyValueStore();
  await openOutbox();
});

afterEach(() => jest.useRealTimers());

test.each([
  [29_999, 'sending'],
  [30_000, 'failed'],
])('after %i ms offline an entry is %s', async (elapsedMs, expectedState) => {
  postMessage.mockRejectedValue(new NetworkError());
  await enqueueMessage('Hello');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(listStates()).toEqual([expectedState]);
});

test('a message waits for the previous one in its timeline, but not in another', async () => {
  stubPendingUploads();

  await enqueueMessage('Photo', [FILE]);
  await enqueueMessage('Same conversation');
  await enqueueMessage('Other conversation', [], 'second');

  expect(listPostedBodies()).toEqual(['Other conversation']);
});

test('entries are sent in order after a restart', async () => {
  postMessage.mockRejectedValue(new NetworkError());
  for (const body of ['One', 'Two', 'Three']) await enqueueMessage(body);
  outbox.stop();
  postMessage.mockReset();

  await openOutbox();
  await flushEntries();

  expect(listPostedBodies()).toEqual(['One', 'Two', 'Three']);
});

test('upload progress extends the timeout of its entry and of those behind it', async () => {
  stubPendingUploads();
  await enqueueMessage('Photo', [FILE]);
  await enqueueMessage('Caption');

  await jest.advanceTimersByTimeAsync(20_000);
  getUploadOptions().onProgress(0.5);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(listStates()).toEqual(['sending', 'sending']);
});

test('an upload is aborted and fails after 30 s without progress', async () => {
  stubPendingUploads();
  await enqueueMessage('Photo', [FILE]);

  getUploadOptions().onProgress(0.5);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listStates()).toEqual(['failed']);
  expect(getUploadOptions().signal.aborted).toBe(true);
});

test('a retry reuses the idempotency key and the uploaded files', async () => {
  postMessage.mockRejectedValueOnce(new NetworkError());
  const key = await enqueueMessage('Photo', [FILE]);
  await jest.advanceTimersByTimeAsync(30_000);

  outbox.retryEntry(key);

  expect(attachments.uploadFile).toHaveBeenCalledTimes(1);
  expect(postMessage.mock.calls[1]).toMatchObject([
    { idempotencyKey: key, attachmentIds: ['attachment-1'] },
  ]);
});

test('a refused entry does not block the next one', async () => {
  const body = {
    code: 'validation_failed',
    message: '',
    details: { reason: 'image_corrupt' },
  } as const;
  attachments.uploadFile.mockRejectedValue(new ApiError(422, body));

  await Promise.all([enqueueMessage('Photo', [FILE]), enqueueMessage('Caption')]);

  expect(listPostedBodies()).toEqual(['Caption']);
});

test('discarding an entry during its upload deletes its files and posts nothing', async () => {
  stubPendingUploads();
  const key = await enqueueMessage('Photo', [FILE]);

  outbox.removeEntry(key);
  await flushEntries();

  expect(attachments.deleteFiles).toHaveBeenCalledWith([FILE]);
  expect(postMessage).not.toHaveBeenCalled();
});
