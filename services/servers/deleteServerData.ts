import type { NativeServices } from '@/services/native/NativeServices';
import { dismissNotifications } from '@/services/notifications/dismissNotifications';
import { deleteStoredEntries } from '@/services/storage/EncryptedStorage';
import {
  ACTIVE_DEVICE_ID_KEY,
  getPushKeyAlias,
  getSecretKey,
  getSigningKeyAlias,
  SECRET_NAMES,
} from '@/services/storage/storageKeys';

import type { ServerProfile } from './profileStore';

/** Deletes everything that the phone holds for `profile`, keys first. Safe to repeat. */
export async function deleteServerData(
  profile: ServerProfile,
  { deviceKeys, files, keyValueStore, pushService, secureStore }: NativeServices,
): Promise<void> {
  await deviceKeys.deleteKey(getSigningKeyAlias(profile.id));
  await secureStore.removeItem(getPushKeyAlias(profile.deviceId));
  for (const name of SECRET_NAMES) {
    await secureStore.removeItem(getSecretKey(profile.id, name));
  }
  await deleteStoredEntries(keyValueStore, profile.id);
  await files.deleteServerFiles(profile.id);
  await dismissNotifications(pushService, ({ deviceId }) => deviceId === profile.deviceId);
  if ((await secureStore.getItem(ACTIVE_DEVICE_ID_KEY)) === profile.deviceId) {
    await pushService.setBadgeCount(0);
    await secureStore.removeItem(ACTIVE_DEVICE_ID_KEY);
  }
}
