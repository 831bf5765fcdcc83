import { useOptionalSession } from '@/context/SessionContext';
import type { ServerProfile } from '@/services/servers/profileStore';

import { useServerProfiles } from './useServerProfiles';

export function useActiveProfile(): ServerProfile | undefined {
  const session = useOptionalSession();
  return useServerProfiles().find((profile) => profile.id === session?.serverId);
}
