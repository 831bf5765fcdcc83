import type { NativeServices } from '@/services/native/NativeServices';

import { PROFILES_KEY } from './profileStore';

/**
 * Deletes the keys of a previous installation, which the iOS keychain keeps after an uninstall.
 * The saved profile list is the installation marker. A failed read rejects, and deletes nothing.
 */
export async function purgeKeysAfterReinstall(nativeServices: NativeServices): Promise<void> {
  const { deviceKeys, keyValueStore } = nativeServices;
  if ((await keyValueStore.getItem(PROFILES_KEY)) === null) await deviceKeys.deleteAllKeys();
}
