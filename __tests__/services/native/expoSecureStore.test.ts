import { setItemAsync } from 'expo-secure-store';

import appConfig from '@/app.json';
import { expoSecureStore } from '@/services/native/expo/expoSecureStore';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

const [APP_GROUP] = appConfig.expo.ios.entitlements['com.apple.security.application-groups'];

test.each([
  ['push-key.device-1', APP_GROUP],
  ['active-device-id', APP_GROUP],
  ['storage-key.server-1', undefined],
])('stores key=%s with accessGroup=%s', async (key, accessGroup) => {
  await expoSecureStore.setItem(key, 'secret');

  expect(setItemAsync).toHaveBeenLastCalledWith(key, 'secret', {
    keychainAccessible: 'afterFirstUnlock',
    accessGroup,
  });
});
