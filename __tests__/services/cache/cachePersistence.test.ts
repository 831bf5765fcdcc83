import type { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import {
  persistAlways,
  persistRecent,
  restoreAndPersistCache,
} from '@/services/cache/cachePersistence';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';

import { TestPhone } from '../../support/TestPhone';

let phone: TestPhone;
let queryClient: QueryClient;
let stopPersisting: () => void;

beforeEach(async () => {
  phone = new TestPhone();
  ({ queryClient, stopPersisting } = await openCache());
});

afterEach(() => {
  stopPersisting();
  queryClient.clear();
});

async function openCache() {
  const client = createQueryClient();
  const storage = await EncryptedStorage.open('server-1', phone);
  return { queryClient: client, stopPersisting: await restoreAndPersistCache(client, storage) };
}

async function cacheData(name: string, data: unknown, options: object = persistAlways) {
  await queryClient.fetchQuery({ ...options, queryKey: [name], queryFn: () => data });
}

async function restoreCache() {
  const restored = await openCache();
  restored.stopPersisting();
  return Object.fromEntries(restored.queryClient.getQueriesData({}));
}

/** Writes are throttled, so this waits until a query that was cached last has been stored. */
async function restoreAfterSave() {
  await cacheData('sentinel', true);
  return waitFor(async () => {
    const { sentinel, ...dataByName } = await restoreCache();
    expect(sentinel).toBe(true);
    return dataByName;
  });
}

test('restores only the queries that ask to be persisted', async () => {
  await cacheData('profile', 'Maya');
  await cacheData('search', 'results', {});

  expect(await restoreAfterSave()).toEqual({ profile: 'Maya' });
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
