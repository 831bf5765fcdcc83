import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@/services/api/createApiClient';
import type { NativeServices } from '@/services/native/NativeServices';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { deleteServerData } from './deleteServerData';
import { findProfile, type ProfileStore, type ServerProfile, updateProfile } from './profileStore';
import { openServerSession, type ServerSession } from './ServerSession';

/** Switches and removes the saved servers, one operation at a time, and owns the open session. */
export class ServerManager {
  readonly sessionStore = createStore<ServerSession | null>(() => null);
  /** The name of the server that revoked this device, until the user dismisses the notice. */
  readonly revokedServerNameStore = createStore<string | null>(() => null);
  private readonly queue = new TaskQueue();

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly profileStore: ProfileStore,
  ) {}

  /** Finishes any interrupted wipe, then opens the active server's session. */
  start(): Promise<void> {
    return this.queue.enqueue(async () => {
      for (const profile of this.profileStore.getState()) {
        if (profile.status === 'revoked') await this.wipeServer(profile);
      }
      await this.openDefaultSession();
    });
  }

  stop(): Promise<void> {
    return this.queue.enqueue(() => this.replaceSession(null));
  }

  /** Makes an approved server the active one. */
  activateServer(serverId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      const profile = findProfile(this.profileStore, serverId);
      if (profile && !this.hasSession(serverId)) await this.openSession(profile);
    });
  }

  /** Removes a server at the user's request. An unreachable server does not prevent the wipe. */
  async signOut(profile: ServerProfile): Promise<void> {
    // Queued first, so that the `device_revoked` responses after the sign-out show no notice.
    await this.queue.enqueue(async () => {
      await createApiClient(profile, this.nativeServices).DELETE('/device').catch(logError);
      await this.wipeServer(profile);
      await this.openDefaultSession();
    });
  }

  handleRevocation(serverId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      const profile = findProfile(this.profileStore, serverId);
      if (!profile) return;
      await this.wipeServer(profile);
      this.revokedServerNameStore.setState(profile.name);
      await this.openDefaultSession();
    });
  }

  private async wipeServer(profile: ServerProfile): Promise<void> {
    // Marked first, so that an app that is killed halfway finishes at its next launch.
    await updateProfile(this.profileStore, profile.id, { status: 'revoked', isActive: false });
    if (this.hasSession(profile.id)) await this.replaceSession(null);
    await deleteServerData(profile, this.nativeServices);
    await this.profileStore.updateState((saved) => saved.filter(({ id }) => id !== profile.id));
  }

  private hasSession(serverId: string): boolean {
    return this.sessionStore.getState()?.serverId === serverId;
  }

  private async openDefaultSession(): Promise<void> {
    const approved = this.profileStore.getState().filter(({ status }) => status === 'active');
    const profile = approved.find(({ isActive }) => isActive) ?? approved[0];
    if (profile && !this.hasSession(profile.id)) await this.openSession(profile);
  }

  private async openSession(profile: ServerProfile): Promise<void> {
    await this.profileStore.updateState((profiles) =>
      profiles.map((saved) =>
        saved.id === profile.id
          ? { ...saved, status: 'active', isActive: true }
          : { ...saved, isActive: false },
      ),
    );
    const onRevoked = () => this.handleRevocation(profile.id).catch(logError);
    await this.replaceSession(await openServerSession(profile, this.nativeServices, onRevoked));
  }

  private async replaceSession(session: ServerSession | null): Promise<void> {
    const previousSession = this.sessionStore.getState();
    this.sessionStore.setState(session, true);
    await previousSession?.dispose();
  }
}
