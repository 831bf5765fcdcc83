import type { ServerProfile } from '@/services/servers/profileStore';
import type { AppStores } from '@/services/storage/appStores';

/** Returns the only server that may notify: the active one, while notifications are on. */
export function findNotifyingProfile(stores: AppStores): ServerProfile | undefined {
  if (!stores.settingsStore.getState().notificationsOn) return undefined;
  return stores.profileStore.getState().find(({ isActive }) => isActive);
}
