import type { NativeServices } from '@/services/native/NativeServices';
import {
  getSecretKey,
  getSigningKeyAlias,
  getStoragePrefix,
  SECRET_NAMES,
} from '@/services/storage/storageKeys';

import type { ServerProfile } from './profileStore';

/** Deletes everything that the phone holds for `profile`, keys first. Safe to repeat. */
export async function deleteServerData(
  profile: ServerProfile,
  { deviceKeys, files, keyValueStore, secureStore }: NativeServices,
): Promise<void> {
  await deviceKeys.deleteKey(getSigningKeyAlias(profile.id));
  for (const name of SECRET_NAMES) {
    await secureStore.removeItem(getSecretKey(profile.id, name));
  }
  for (const key of await keyValueStore.getAllKeys()) {
    if (key.startsWith(getStoragePrefix(profile.id))) await keyValueStore.removeItem(key);
  }
  await files.deleteServerFiles(profile.id);
}
