import type { KeyValueStore } from '@/services/native/KeyValueStore';
import { loadPersistedStore, type PersistedStore } from '@/services/storage/PersistedStore';
import { isInstantAfter } from '@/utils/dates';

/** What the user has been notified of, so that the periodic check repeats none of it. */
interface NotificationCheckpoint {
  lastMessageAt: string;
  requestEventKeys: string[];
}

/** A server that may hold a push registration. It is kept until that server confirms its removal. */
export interface PushRegistration extends NotificationCheckpoint {
  serverId: string;
  registeredAt: string;
  usesGateway: boolean;
}

export type RegistrationStore = PersistedStore<PushRegistration[]>;

export function loadRegistrationStore(keyValueStore: KeyValueStore): Promise<RegistrationStore> {
  return loadPersistedStore<PushRegistration[]>(keyValueStore, 'push-registrations', []);
}

export function findRegistration(
  store: RegistrationStore,
  serverId: string,
): PushRegistration | undefined {
  return store.getState().find((registration) => registration.serverId === serverId);
}

export function addRegistration(store: RegistrationStore, serverId: string): Promise<void> {
  const now = new Date().toISOString();
  return store.updateState((registrations) => [
    ...registrations,
    { serverId, registeredAt: now, usesGateway: false, lastMessageAt: now, requestEventKeys: [] },
  ]);
}

export function updateRegistration(
  store: RegistrationStore,
  serverId: string,
  changes: Partial<PushRegistration>,
): Promise<void> {
  return store.updateState((registrations) =>
    registrations.map((saved) => (saved.serverId === serverId ? { ...saved, ...changes } : saved)),
  );
}

/** The socket and the periodic check report concurrently, so an earlier `sentAt` is ignored. */
export async function advanceLastMessageAt(
  store: RegistrationStore,
  serverId: string,
  sentAt: string,
): Promise<void> {
  const registration = findRegistration(store, serverId);
  if (registration && isInstantAfter(sentAt, registration.lastMessageAt)) {
    await updateRegistration(store, serverId, { lastMessageAt: sentAt });
  }
}

export function removeRegistration(store: RegistrationStore, serverId: string): Promise<void> {
  return store.updateState((registrations) =>
    registrations.filter((registration) => registration.serverId !== serverId),
  );
}
