import type { SecureStore } from '@/services/native/SecureStore';
import { ACTIVE_DEVICE_ID_KEY } from '@/services/storage/storageKeys';

import type { ProfileStore, ServerProfile } from './profileStore';

/** Records `profile` as the only active server, for the app and for the iOS extension. */
export async function saveActiveServer(
  profile: ServerProfile,
  profileStore: ProfileStore,
  secureStore: SecureStore,
): Promise<void> {
  if (!profile.isActive) {
    await profileStore.updateState((profiles) =>
      profiles.map((saved) =>
        saved.id === profile.id
          ? { ...saved, status: 'active', isActive: true }
          : { ...saved, isActive: false },
      ),
    );
  }
  await secureStore.setItem(ACTIVE_DEVICE_ID_KEY, profile.deviceId);
}
