import type { NativeServices } from '@/services/native/NativeServices';
import { TaskQueue } from '@/utils/TaskQueue';

import { type AppServices, loadAppServices } from './AppServices';

interface SharedInstance {
  queue: TaskQueue;
  referenceCount: number;
  services?: AppServices;
}

const instances = new WeakMap<NativeServices, SharedInstance>();

/**
 * Runs `task` with the app's services. The screens and the background tasks share one instance
 * while they overlap, so that no two copies of the stored state can diverge.
 */
export async function withAppServices(
  nativeServices: NativeServices,
  task: (services: AppServices) => Promise<void>,
): Promise<void> {
  const instance = instances.get(nativeServices) ?? { queue: new TaskQueue(), referenceCount: 0 };
  instances.set(nativeServices, instance);

  const services = await instance.queue.enqueue(async () => {
    instance.services ??= await loadAppServices(nativeServices);
    instance.referenceCount += 1;
    return instance.services;
  });
  try {
    await task(services);
  } finally {
    await instance.queue.enqueue(async () => {
      instance.referenceCount -= 1;
      if (instance.referenceCount > 0) return;
      instance.services = undefined;
      await services.dispose();
    });
  }
}
