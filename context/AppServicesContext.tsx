import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type AppServices, startAppServices } from '@/services/AppServices';
import type { NativeServices } from '@/services/native/NativeServices';
import { logError } from '@/utils/logError';

import { useRequiredContext } from './useRequiredContext';

const AppServicesContext = createContext<AppServices | null>(null);

interface AppServicesProviderProps extends PropsWithChildren {
  nativeServices: NativeServices;
}

/** Starts the app's services, and renders `children` once the stored state is loaded. */
export function AppServicesProvider({ nativeServices, children }: AppServicesProviderProps) {
  const [appServices, setAppServices] = useState<AppServices | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startAppServices(nativeServices);
    startup.then(setAppServices, showBoundary);
    return () => {
      startup.then((services) => services.stop()).catch(logError);
    };
  }, [nativeServices, showBoundary]);

  return appServices && <AppServicesContext value={appServices}>{children}</AppServicesContext>;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useNativeServices(): NativeServices {
  return useAppServices().nativeServices;
}
