import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useContext, useState } from 'react';
import { useStore } from 'zustand';

import { createQueryClient } from '@/services/cache/createQueryClient';
import type { ServerSession } from '@/services/servers/ServerSession';

import { useAppServices } from './AppServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<ServerSession | null>(null);

/** Provides the active session. A switch remounts `children`, so no component state carries over. */
export function SessionProvider({ children }: PropsWithChildren) {
  const session = useStore(useAppServices().serverManager.sessionStore);
  const [onboardingQueryClient] = useState(createQueryClient);

  return (
    <SessionContext key={session?.serverId} value={session}>
      <QueryClientProvider client={session?.queryClient ?? onboardingQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): ServerSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Returns null while no server is active. */
export function useOptionalSession(): ServerSession | null {
  return useContext(SessionContext);
}
