import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import type { ConnectionStatus } from '@/services/servers/ConnectionMonitor';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useSession().connection.statusStore);
}
