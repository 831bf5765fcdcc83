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
