import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import type { NativeServices } from '@/services/native/NativeServices';
import type { PushEnvelope } from '@/services/native/PushService';

import type { AppServices } from './AppServices';
import { withAppServices } from './withAppServices';

/** Call this at module scope of the entry file: the system runs these tasks without any screen. */
export function registerBackgroundTasks(nativeServices: NativeServices): void {
  const runTask = (task: (services: AppServices) => Promise<void>) =>
    withAppServices(nativeServices, task).catch(logUnexpectedError);

  nativeServices.pushService.onMessage((envelope) =>
    runTask((services) => handleRemotePush(services, envelope)),
  );
  nativeServices.backgroundScheduler.schedulePeriodicTask(() => runTask(runPeriodicCheck));
}

async function handleRemotePush(services: AppServices, envelope: PushEnvelope): Promise<void> {
  const preview = await services.notificationCenter.handleEnvelope(envelope);
  if (preview?.type !== 'revocation') return;
  // The wipe may have made another server the active one.
  await services.pushRegistrar.synchronizeServers();
  await services.notificationFeed.updateBadge();
}

async function runPeriodicCheck(services: AppServices): Promise<void> {
  // In parallel, so that an unreachable server cannot use up the time that the system grants.
  await Promise.all([
    services.serverChecker.checkServers().then(() => services.pushRegistrar.synchronizeServers()),
    services.notificationFeed.notifyOfMissedEvents().catch(logUnexpectedError),
    services.notificationFeed.updateBadge().catch(logUnexpectedError),
  ]);
}
