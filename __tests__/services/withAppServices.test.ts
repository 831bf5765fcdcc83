import { updateServerProfile } from '@/services/servers/profileStore';
import { withAppServices } from '@/services/withAppServices';

import { createDeferred } from '../support/createDeferred';
import { runServices } from '../support/phoneState';
import { StubServer } from '../support/StubServer';

test('an app that starts during a background task sees its later changes', async () => {
  const { phone, profile } = await new StubServer().enrollPhone();
  const appStart = createDeferred();
  const backgroundTask = withAppServices(phone, async ({ profileStore }) => {
    await appStart.promise;
    await updateServerProfile(profileStore, profile.id, { verificationCode: '999000' });
  });

  await runServices(phone, async ({ profileStore }) => {
    appStart.resolve();
    await backgroundTask;

    expect(profileStore.getState()).toMatchObject([{ verificationCode: '999000' }]);
  });
});

test("the end of a background task does not abort the running app's calls", async () => {
  const { phone, profile } = await new StubServer().enrollPhone();
  const fetchSpy = jest.spyOn(phone.network, 'fetch');

  await runServices(phone, async ({ serverManager }) => {
    await phone.backgroundScheduler.runTask();
    await serverManager.clients.getClient(profile).GET('/users');

    expect(fetchSpy.mock.lastCall?.[1].signal?.aborted).toBe(false);
  });
});

test('the first launch after a reinstall deletes the keys that the keychain kept', async () => {
  const { phone } = await new StubServer().enrollPhone();
  phone.keyValueStore.entries.clear();

  await withAppServices(phone, async () => undefined);

  expect(await phone.secureStore.getAllKeys()).toEqual([]);
});

test('a failure to read the storage deletes no key', async () => {
  const { phone } = await new StubServer().enrollPhone();
  jest.spyOn(phone.keyValueStore, 'getItem').mockRejectedValue(new Error('Storage is locked'));

  await expect(withAppServices(phone, async () => undefined)).rejects.toThrow('Storage is locked');

  expect(await phone.secureStore.getAllKeys()).toHaveLength(2);
});
