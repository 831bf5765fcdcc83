import { screen } from '@testing-library/react-native';

import { readData } from '@/services/api/readData';

import { createUser, enrollUser } from '../support/realServer';
import { pressTab, TestPhone } from '../support/TestPhone';

test('reading on one device clears the count on the other', async () => {
  const user = await createUser();
  const phone = new TestPhone();
  await enrollUser(user, phone);
  const secondDeviceApi = await enrollUser(user);
  const colleagueApi = await enrollUser(await createUser({ displayName: 'Grace Hopper' }));
  const dm = await readData(
    colleagueApi.POST('/conversations', { body: { kind: 'dm', memberIds: [user.id] } }),
  );
  const params = { path: { conversation_id: dm.id } };
  await phone.launchApp();
  await pressTab('Messages');
  const body = { idempotencyKey: crypto.randomUUID(), body: 'Lunch?' };
  await colleagueApi.POST('/conversations/{conversation_id}/messages', { params, body });
  await screen.findByRole('button', { name: /^Grace Hopper, 1 unread, Lunch/ });

  await secondDeviceApi.POST('/conversations/{conversation_id}/read', {
    params,
    body: { sequenceNumber: 1 },
  });

  expect(await screen.findByRole('button', { name: /^Grace Hopper, Lunch/ })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^Messages, \d+ new/ })).toBeNull();
});
