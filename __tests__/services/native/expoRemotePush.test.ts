import { getDevicePushTokenAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { expoRemotePush } from '@/services/native/expo/expoRemotePush';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  registerTaskAsync: async () => null,
  setNotificationHandler: jest.fn(),
}));
jest.useFakeTimers();

const ENVELOPE = { deviceId: 'device-1', ciphertext: 'AAAA' };

test.each([
  ['android', ENVELOPE],
  ['ios', { body: ENVELOPE }],
] as const)("the task finds the envelope in %s's payload", async (platform, data) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const handler = jest.fn();
  expoRemotePush.onMessage(handler);
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;

  await runTask({ data: { data }, error: null, executionInfo: { eventId: 'event-1', taskName } });

  expect(handler).toHaveBeenCalledWith(ENVELOPE);
});

test('a build without push configuration gets a null token', async () => {
  jest.mocked(getDevicePushTokenAsync).mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await expoRemotePush.fetchToken()).toBeNull();
});

test('a phone that cannot reach APNs gets a null token after 5 s', async () => {
  jest.mocked(getDevicePushTokenAsync).mockReturnValue(new Promise(() => undefined));
  const token = expoRemotePush.fetchToken();

  await jest.advanceTimersByTimeAsync(5000);

  expect(await token).toBeNull();
});
