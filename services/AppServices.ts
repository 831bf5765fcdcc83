import type { NativeServices } from '@/services/native/NativeServices';
import { loadProfileStore, type ProfileStore } from '@/services/servers/profileStore';
import { ServerManager } from '@/services/servers/ServerManager';
import { loadSettingsStore, type SettingsStore } from '@/services/settings/settingsStore';

/** The services that outlive a server switch. */
export interface AppServices {
  nativeServices: NativeServices;
  profileStore: ProfileStore;
  serverManager: ServerManager;
  settingsStore: SettingsStore;
  stop(): Promise<void>;
}

/** Loads the stored state and opens the active server's session, without waiting for the network. */
export async function startAppServices(nativeServices: NativeServices): Promise<AppServices> {
  const [profileStore, settingsStore] = await Promise.all([
    loadProfileStore(nativeServices.keyValueStore),
    loadSettingsStore(nativeServices.keyValueStore),
  ]);
  const serverManager = new ServerManager(nativeServices, profileStore);
  await serverManager.start();

  return {
    nativeServices,
    profileStore,
    serverManager,
    settingsStore,
    stop: () => serverManager.stop(),
  };
}
