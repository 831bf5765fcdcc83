import Constants from 'expo-constants';
import * as ExpoSecureStore from 'expo-secure-store';

import { isSharedSecretKey } from '@/services/storage/storageKeys';

import type { SecureStore } from '../SecureStore';

const APP_GROUP = `group.${Constants.expoConfig?.ios?.bundleIdentifier}`;

export const expoSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, getOptions(key)),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, getOptions(key)),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, getOptions(key)),
};

// `keychainService` and `requireAuthentication` would hide an item from the iOS extension.
function getOptions(key: string): ExpoSecureStore.SecureStoreOptions {
  return {
    // Background tasks read the items while the phone is locked; they never move to another phone.
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    ...(isSharedSecretKey(key) && { accessGroup: APP_GROUP }),
  };
}
