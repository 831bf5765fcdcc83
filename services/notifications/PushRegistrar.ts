import { Platform } from 'react-native';

import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { readData } from '@/services/api/readData';
import type { NativeServices } from '@/services/native/NativeServices';
import { findProfile, type ServerProfile } from '@/services/servers/profileStore';
import type { ServerClients } from '@/services/servers/ServerClients';
import type { AppStores } from '@/services/storage/appStores';
import { onForeground } from '@/utils/appState';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { dismissNotifications } from './dismissNotifications';
import { findNotifyingProfile } from './findNotifyingProfile';
import { loadPushKey } from './pushKey';
import {
  addRegistration,
  findRegistration,
  removeRegistration,
  updateRegistration,
} from './registrationStore';

const RETRY_INTERVAL_MS = 15_000;

/** Keeps the active server registered for pushes while notifications are on, and no other. */
export class PushRegistrar {
  // One queue per server, so that an unreachable server delays no other.
  private readonly queues = new Map<string, TaskQueue>();
  private readonly failedServerIds = new Set<string>();

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly stores: AppStores,
    private readonly clients: ServerClients,
  ) {}

  /** Follows the profiles and the setting, and retries failures. Returns the stop function. */
  start(): () => void {
    const synchronizeAll = () => void this.synchronizeServers();
    const retryFailures = () => void this.synchronizeServers([...this.failedServerIds]);
    const retryTimer = setInterval(retryFailures, RETRY_INTERVAL_MS);
    synchronizeAll();

    return combineSubscriptions([
      this.stores.profileStore.subscribe(synchronizeAll),
      this.stores.settingsStore.subscribe((settings, previousSettings) => {
        if (settings.notificationsOn !== previousSettings.notificationsOn) synchronizeAll();
      }),
      // The system may have replaced the token in the meantime.
      onForeground(synchronizeAll),
      this.nativeServices.network.onChange(retryFailures),
      () => clearInterval(retryTimer),
    ]);
  }

  async synchronizeServers(serverIds = this.listServerIds()): Promise<void> {
    await Promise.all(serverIds.map((serverId) => this.synchronizeServer(serverId)));
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([...this.queues.values()].map((queue) => queue.waitUntilIdle()));
  }

  private listServerIds(): string[] {
    const savedIds = this.stores.profileStore.getState().map(({ id }) => id);
    const registeredIds = this.stores.registrationStore.getState().map(({ serverId }) => serverId);
    return [...new Set([...savedIds, ...registeredIds])];
  }

  private async synchronizeServer(serverId: string): Promise<void> {
    const queue = this.queues.get(serverId) ?? new TaskQueue();
    this.queues.set(serverId, queue);
    this.failedServerIds.delete(serverId);
    try {
      await queue.enqueue(() => {
        const profile = findNotifyingProfile(this.stores);
        return profile?.id === serverId
          ? this.registerServer(profile)
          : this.unregisterServer(serverId);
      });
    } catch (error) {
      this.failedServerIds.add(serverId);
      logUnexpectedError(error);
    }
  }

  private async registerServer(profile: ServerProfile): Promise<void> {
    const { pushService, secureStore } = this.nativeServices;
    const { registrationStore } = this.stores;
    const { publicKey, authSecret } = await loadPushKey(secureStore, profile.deviceId);
    // Saved before the call, because the server may register a device whose response is lost.
    if (!findRegistration(registrationStore, profile.id)) {
      await addRegistration(registrationStore, profile.id);
    }

    const token = await pushService.fetchToken();
    await pushService.register(token);

    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const body = { token, platform, publicKey, authSecret } as const;
    const api = this.clients.getClient(profile);
    const { usesGateway } = await readData(api.POST('/push/register', { body }));
    await updateRegistration(registrationStore, profile.id, { usesGateway });
  }

  private async unregisterServer(serverId: string): Promise<void> {
    const { pushService } = this.nativeServices;
    const { profileStore, registrationStore } = this.stores;
    if (!findRegistration(registrationStore, serverId)) return;

    if (!findNotifyingProfile(this.stores)) pushService.unregister().catch(logError);
    const profile = findProfile(profileStore, serverId);
    if (profile?.status === 'active') {
      await dismissNotifications(pushService, ({ deviceId }) => deviceId === profile.deviceId);
      await this.clients.getClient(profile).POST('/push/unregister');
    }
    await removeRegistration(registrationStore, serverId);
  }
}
