import { createStore } from 'zustand/vanilla';

import type { NativeServices } from '@/services/native/NativeServices';
import type { AppStores } from '@/services/storage/appStores';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { deleteServerData } from './deleteServerData';
import { openServerSession } from './openServerSession';
import {
  findDefaultProfile,
  findProfile,
  type ServerProfile,
  updateServerProfile,
} from './profileStore';
import { saveActiveServer } from './saveActiveServer';
import { ServerClients } from './ServerClients';
import type { ServerSession } from './ServerSession';
import { signRemovalReport } from './signRemovalReport';

/** Switches and removes the saved servers, one operation at a time, and owns the open session. */
export class ServerManager {
  readonly sessionStore = createStore<ServerSession | null>(() => null);
  readonly clients: ServerClients;
  private readonly queue = new TaskQueue();
  /** False in a background task, which changes the profiles but opens no session. */
  private isStarted = false;

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly stores: AppStores,
  ) {
    this.clients = new ServerClients(nativeServices, (serverId) => {
      this.handleRevocation(serverId).catch(logError);
    });
  }

  async finishInterruptedWipes(): Promise<void> {
    for (const profile of this.stores.profileStore.getState()) {
      // A wipe that fails again must not keep the user from the other servers.
      if (profile.status === 'revoked') await this.finishWipe(profile).catch(logError);
    }
  }

  /** Opens the active server's session. */
  start(): Promise<void> {
    return this.queue.enqueue(() => {
      this.isStarted = true;
      return this.selectDefaultServer();
    });
  }

  stop(): Promise<void> {
    return this.queue.enqueue(() => {
      this.isStarted = false;
      return this.replaceSession(null);
    });
  }

  /** Aborts the calls to every server, and waits for the queued operations. */
  async dispose(): Promise<void> {
    this.stores.profileStore.getState().forEach((profile) => this.clients.abortCalls(profile));
    await this.queue.waitUntilIdle();
  }

  /** Makes an approved server the active one. */
  activateServer(serverId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      const profile = findProfile(this.stores.profileStore, serverId);
      if (profile && profile.status !== 'revoked') await this.selectServer(profile);
    });
  }

  /** Wipes a server at the user's request, without waiting for that server. */
  async signOut(serverId: string): Promise<void> {
    const sendReport = await this.queue.enqueue(() => this.wipeServer(serverId, 'signOut'));
    void sendReport?.();
  }

  /** Wipes a server and then waits for the report, so that a background task does not end early. */
  async handleRevocation(serverId: string): Promise<void> {
    const sendReport = await this.queue.enqueue(() => this.wipeServer(serverId, 'revocation'));
    await sendReport?.();
  }

  /** Resolves to the function that reports the wipe to the server, if it could be signed. */
  private async wipeServer(serverId: string, wipeReason: ServerProfile['wipeReason']) {
    const profile = findProfile(this.stores.profileStore, serverId);
    if (!profile) return;
    // Marked first, so that an app that is killed halfway finishes at its next launch.
    const wipeMarker = { status: 'revoked', isActive: false, wipeReason } as const;
    await updateServerProfile(this.stores.profileStore, serverId, wipeMarker).catch(logError);

    const session = this.findSession(serverId);
    // The session's client is the most likely to know the server's clock.
    const api = session?.api ?? this.clients.getClient(profile);
    const { network } = this.nativeServices;
    const sendReport = await signRemovalReport(api, profile.host, network).catch(logError);

    this.clients.abortCalls(profile);
    if (session) await this.replaceSession(null);
    await this.finishWipe({ ...profile, ...wipeMarker });
    await this.selectDefaultServer();
    return sendReport;
  }

  private async finishWipe(profile: ServerProfile): Promise<void> {
    const { profileStore, revocationNoticeStore } = this.stores;
    await deleteServerData(profile, this.nativeServices);
    if (profile.wipeReason === 'revocation') {
      await revocationNoticeStore.updateState((names) => [...new Set([...names, profile.name])]);
    }
    await profileStore.updateState((profiles) => profiles.filter(({ id }) => id !== profile.id));
  }

  private findSession(serverId: string): ServerSession | null {
    const session = this.sessionStore.getState();
    return session?.serverId === serverId ? session : null;
  }

  private async selectDefaultServer(): Promise<void> {
    const profile = findDefaultProfile(this.stores.profileStore);
    if (profile) await this.selectServer(profile);
  }

  private async selectServer(profile: ServerProfile): Promise<void> {
    if (this.findSession(profile.id)) return;
    const onRevoked = () => this.handleRevocation(profile.id).catch(logError);
    // Opened first, so that the previous server stays active if this one's storage is unreadable.
    const session = this.isStarted
      ? await openServerSession(profile, this.nativeServices, onRevoked)
      : null;
    await Promise.all([
      saveActiveServer(profile, this.stores.profileStore, this.nativeServices.secureStore),
      this.replaceSession(session),
    ]);
  }

  private async replaceSession(session: ServerSession | null): Promise<void> {
    const previousSession = this.sessionStore.getState();
    this.sessionStore.setState(session, true);
    await previousSession?.dispose();
  }
}
