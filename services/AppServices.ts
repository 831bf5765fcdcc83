import { AppLock } from '@/services/lock/AppLock';
import type { NativeServices } from '@/services/native/NativeServices';
import { NotificationCenter } from '@/services/notifications/NotificationCenter';
import { NotificationFeed } from '@/services/notifications/NotificationFeed';
import { PushRegistrar } from '@/services/notifications/PushRegistrar';
import { purgeKeysAfterReinstall } from '@/services/servers/purgeKeysAfterReinstall';
import { ServerChecker } from '@/services/servers/ServerChecker';
import { ServerManager } from '@/services/servers/ServerManager';
import { type AppStores, loadAppStores } from '@/services/storage/appStores';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

/** The services that outlive a server switch. Background tasks use them without calling `start`. */
export interface AppServices extends AppStores {
  nativeServices: NativeServices;
  appLock: AppLock;
  notificationCenter: NotificationCenter;
  notificationFeed: NotificationFeed;
  pushRegistrar: PushRegistrar;
  serverChecker: ServerChecker;
  serverManager: ServerManager;
  /** Starts what the screens need, such as the session, without waiting for the network. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Aborts the remaining calls, and resolves once the stores can no longer change. */
  dispose(): Promise<void>;
}

export async function loadAppServices(nativeServices: NativeServices): Promise<AppServices> {
  const { keyValueStore, pushService } = nativeServices;
  await purgeKeysAfterReinstall(nativeServices);
  const stores = await loadAppStores(keyValueStore);
  const serverManager = new ServerManager(nativeServices, stores);
  await serverManager.finishInterruptedWipes();

  const appLock = new AppLock(nativeServices, stores.settingsStore);
  const notificationCenter = new NotificationCenter(nativeServices, stores, serverManager);
  const notificationFeed = new NotificationFeed(
    pushService,
    stores,
    serverManager,
    notificationCenter,
  );
  const pushRegistrar = new PushRegistrar(nativeServices, stores, serverManager.clients);
  const serverChecker = new ServerChecker(stores.profileStore, serverManager);
  const observers = { appLock, notificationCenter, notificationFeed, pushRegistrar, serverChecker };
  let stopObservers: (() => void) | undefined;

  return {
    ...stores,
    ...observers,
    nativeServices,
    serverManager,
    start() {
      stopObservers = combineSubscriptions(
        Object.values(observers).map((observer) => observer.start()),
      );
      return serverManager.start();
    },
    stop() {
      stopObservers?.();
      return serverManager.stop();
    },
    async dispose() {
      await serverManager.dispose();
      await pushRegistrar.waitUntilIdle();
    },
  };
}
