import { useStore } from 'zustand';

import { useAppServices } from '@/context/AppServicesContext';
import type { ServerProfile } from '@/services/servers/profileStore';

/** Returns the saved servers, without any that is being wiped. */
export function useServerProfiles(): ServerProfile[] {
  const profiles = useStore(useAppServices().profileStore);
  return profiles.filter((profile) => profile.status !== 'revoked');
}
