import { AESSealedData } from 'expo-crypto';

import { EncryptedStorage } from '@/services/storage/EncryptedStorage';

import { TestPhone } from '../../support/TestPhone';

let phone: TestPhone;
let storage: EncryptedStorage;

beforeEach(async () => {
  phone = new TestPhone();
  storage = await EncryptedStorage.open('server-1', phone);
});

test('reads a value back after reopening', async () => {
  await storage.setItem('draft', 'Grüße 👋');

  const reopenedStorage = await EncryptedStorage.open('server-1', phone);

  expect(await reopenedStorage.getItem('draft')).toBe('Grüße 👋');
});

test("passes no string to fromCombined, which Android's module rejects", async () => {
  const fromCombined = jest.spyOn(AESSealedData, 'fromCombined');
  await storage.setItem('draft', 'Hello');

  await storage.getItem('draft');

  expect(fromCombined).not.toHaveBeenCalledWith(expect.any(String));
});

test('discards the entries whose encryption key was lost', async () => {
  await storage.setItem('draft', 'Hello');
  phone.secureStore.entries.clear();

  const reopenedStorage = await EncryptedStorage.open('server-1', phone);

  expect(await reopenedStorage.getItem('draft')).toBeNull();
});

test('stores no plaintext', async () => {
  await storage.setItem('draft', 'confidential');

  const [storedValue = ''] = phone.keyValueStore.entries.values();

  expect(atob(storedValue)).not.toContain('confidential');
});

test('ignores a write after it is closed', async () => {
  await storage.close();

  await storage.setItem('draft', 'late');

  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
});
