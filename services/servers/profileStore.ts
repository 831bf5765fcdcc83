import type { DevicePublicKey } from '@/services/native/DeviceKeys';
import type { KeyValueStore } from '@/services/native/KeyValueStore';
import { loadPersistedStore, type PersistedStore } from '@/services/storage/PersistedStore';

/** A saved server. It holds no secret. */
export interface ServerProfile {
  id: string;
  name: string;
  /** An origin, such as `https://work.example.com`. */
  host: string;
  deviceId: string;
  userId: string;
  isActive: boolean;
  enrolledAt: string;
  /** `revoked` marks a profile whose wipe has started. */
  status: 'pending' | 'active' | 'revoked';
  /** Set when the wipe starts, so that an interrupted one still ends with the right notice. */
  wipeReason?: 'revocation' | 'signOut';
  /** Set on a pending profile that the company has refused. */
  isRejected?: boolean;
  deviceKey: DevicePublicKey;
  verificationCode: string;
}

export type ProfileStore = PersistedStore<ServerProfile[]>;

export const PROFILES_KEY = 'servers';

export function loadProfileStore(keyValueStore: KeyValueStore): Promise<ProfileStore> {
  return loadPersistedStore<ServerProfile[]>(keyValueStore, PROFILES_KEY, []);
}

export function findProfile(store: ProfileStore, serverId: string): ServerProfile | undefined {
  return store.getState().find((profile) => profile.id === serverId);
}

/** Returns the active server, or else the first that has approved this phone. */
export function findDefaultProfile(store: ProfileStore): ServerProfile | undefined {
  const approvedProfiles = store.getState().filter(({ status }) => status === 'active');
  return approvedProfiles.find(({ isActive }) => isActive) ?? approvedProfiles[0];
}

export function updateServerProfile(
  store: ProfileStore,
  serverId: string,
  changes: Partial<ServerProfile>,
): Promise<void> {
  return store.updateState((profiles) =>
    profiles.map((profile) => (profile.id === serverId ? { ...profile, ...changes } : profile)),
  );
}
