import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { AppServices } from '@/services/AppServices';
import type { NativeServices } from '@/services/native/NativeServices';
import { withAppServices } from '@/services/withAppServices';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { useRequiredContext } from './useRequiredContext';

const AppServicesContext = createContext<AppServices | null>(null);

// After a crash or a recreated Android activity, the new tree waits until the old one has stopped.
const mountQueue = new TaskQueue();

interface AppServicesProviderProps extends PropsWithChildren {
  nativeServices: NativeServices;
}

/** Starts the app's services, and renders `children` once the stored state is loaded. */
export function AppServicesProvider({ nativeServices, children }: AppServicesProviderProps) {
  const [appServices, setAppServices] = useState<AppServices | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    let reportUnmount: () => void;
    const unmount = new Promise<void>((resolve) => {
      reportUnmount = resolve;
    });

    async function runUntilUnmount(services: AppServices) {
      await services.start().then(() => setAppServices(services), showBoundary);
      await unmount;
      await services.stop().catch(logError);
    }

    mountQueue.enqueue(() => withAppServices(nativeServices, runUntilUnmount)).catch(showBoundary);
    return () => reportUnmount();
  }, [nativeServices, showBoundary]);

  return appServices && <AppServicesContext value={appServices}>{children}</AppServicesContext>;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useNativeServices(): NativeServices {
  return useAppServices().nativeServices;
}
