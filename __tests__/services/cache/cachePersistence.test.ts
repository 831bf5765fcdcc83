import type { QueryClient } from '@tanstack/react-query';

import {
  persistAlways,
  persistRecent,
  restoreAndPersistCache,
} from '@/services/cache/cachePersistence';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';

import { setAppState } from '../../support/appState';
import { advanceTime, installFakeTimeouts } from '../../support/fakeTimeouts';
import { TestPhone } from '../../support/TestPhone';

const SAVE_DELAY_MS = 5000;

const setItem = jest.spyOn(EncryptedStorage.prototype, 'setItem');
let phone: TestPhone;
let queryClient: QueryClient;
let stopPersisting: () => Promise<void>;

beforeEach(async () => {
  phone = new TestPhone();
  ({ queryClient, stopPersisting } = await openCache());
  installFakeTimeouts();
  setItem.mockClear();
});

afterEach(async () => {
  await stopPersisting();
  queryClient.clear();
});

async function openCache() {
  const client = createQueryClient();
  const storage = await EncryptedStorage.open('server-1', phone);
  return { queryClient: client, stopPersisting: await restoreAndPersistCache(client, storage) };
}

async function cacheData(name: string, data: unknown, options: object = persistAlways) {
  await queryClient.fetchQuery({ ...options, staleTime: 0, queryKey: [name], queryFn: () => data });
}

async function cacheSavedData(name: string, data: unknown) {
  await cacheData(name, data);
  await stopPersisting();
  ({ queryClient, stopPersisting } = await openCache());
  setItem.mockClear();
}

async function restoreAfterSave() {
  await stopPersisting();
  const restored = await openCache();
  await restored.stopPersisting();
  return Object.fromEntries(restored.queryClient.getQueriesData({}));
}

test('restores only the queries that ask to be persisted', async () => {
  await cacheData('profile', 'Maya');
  await cacheData('search', 'results', {});

  expect(await restoreAfterSave()).toEqual({ profile: 'Maya' });
});

test('the last save does not wait for a clock that was set back', async () => {
  await cacheData('profile', 'Maya');
  await advanceTime(SAVE_DELAY_MS);
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);

  await stopPersisting();

  getTime.mockRestore();
  expect(setItem).toHaveBeenCalledTimes(2);
});

test('restores only the first page of a paged query', async () => {
  await cacheData('list', { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  expect(await restoreAfterSave()).toEqual({ list: { pages: ['first'], pageParams: [null] } });
});

test('at the size limit, drops a recent query before a fixed one', async () => {
  await cacheData('fixed', 'a'.repeat(400_000));
  await cacheData('recent', 'b'.repeat(400_000), persistRecent);

  expect(Object.keys(await restoreAfterSave())).toEqual(['fixed']);
});

test('the size limit counts bytes, not characters', async () => {
  await cacheData('messages', '测'.repeat(250_000));

  expect(await restoreAfterSave()).toEqual({});
});

test('a history whose latest page was evicted is not restored', async () => {
  await cacheData('history', { pages: [{ previousCursor: 'newer' }], pageParams: ['older'] });

  expect(await restoreAfterSave()).toEqual({});
});

test('100 changes within four seconds share one save', async () => {
  for (let count = 1; count <= 100; count++) {
    await cacheData('unread', count);
    jest.advanceTimersByTime(40);
  }
  await advanceTime(SAVE_DELAY_MS);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test.each([
  ['an equal response', { pages: [{ items: [1] }], pageParams: [null] }],
  ['a further page', { pages: [{ items: [1] }, { items: [2] }], pageParams: [null, 'cursor'] }],
])('%s causes no save', async (_description, data) => {
  await cacheSavedData('list', { pages: [{ items: [1] }], pageParams: [null] });

  await cacheData('list', data);
  await advanceTime(SAVE_DELAY_MS);

  expect(setItem).not.toHaveBeenCalled();
});

test('a query that is not persisted causes no save', async () => {
  await cacheData('search', 'results', {});
  await advanceTime(SAVE_DELAY_MS);

  expect(setItem).not.toHaveBeenCalled();
});

test('removing a persisted query causes a save', async () => {
  await cacheSavedData('messages', 'Hello');

  queryClient.removeQueries();
  await advanceTime(SAVE_DELAY_MS);

  expect(setItem).toHaveBeenCalledWith('cache', expect.not.stringContaining('Hello'));
});

test('leaving the foreground saves at once', async () => {
  await cacheData('profile', 'Maya');

  await setAppState('background');

  expect(setItem).toHaveBeenCalledWith('cache', expect.stringContaining('Maya'));
});
