import { hasErrorCode } from '@/services/api/errors';
import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { readData } from '@/services/api/readData';
import { onForeground } from '@/utils/appState';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import {
  findProfile,
  type ProfileStore,
  type ServerProfile,
  updateServerProfile,
} from './profileStore';
import type { ServerManager } from './ServerManager';

const APPROVAL_POLL_INTERVAL_MS = 5000;

/** Asks the saved servers, active or not, for a revocation, an approval or a new company name. */
export class ServerChecker {
  constructor(
    private readonly profileStore: ProfileStore,
    private readonly serverManager: ServerManager,
  ) {}

  /** Checks whenever a session opens or the app returns. Returns the stop function. */
  start(): () => void {
    const pollTimer = setInterval(() => {
      void this.checkServers(this.profileStore.getState().filter(isAwaitingDecision));
    }, APPROVAL_POLL_INTERVAL_MS);

    return combineSubscriptions([
      this.serverManager.sessionStore.subscribe((session) => {
        if (session) void this.checkServers();
      }),
      onForeground(() => void this.checkServers()),
      () => clearInterval(pollTimer),
    ]);
  }

  async checkServers(profiles = this.profileStore.getState()): Promise<void> {
    await Promise.all(
      profiles.map((profile) => this.checkServer(profile).catch(logUnexpectedError)),
    );
  }

  private async checkServer(profile: ServerProfile): Promise<void> {
    try {
      if (profile.status === 'active') await this.refreshName(profile);
      if (isAwaitingDecision(profile)) await this.refreshDecision(profile);
    } catch (error) {
      if (hasErrorCode(error, 'device_revoked')) {
        await this.serverManager.handleRevocation(profile.id);
      } else if (hasErrorCode(error, 'device_unknown') && this.hasReplacement(profile)) {
        await this.serverManager.signOut(profile.id);
      } else {
        throw error;
      }
    }
  }

  private async refreshName(profile: ServerProfile): Promise<void> {
    const api = this.serverManager.clients.getClient(profile);
    const { serverName: name } = await readData(api.GET('/me'));
    if (name !== profile.name) await updateServerProfile(this.profileStore, profile.id, { name });
  }

  private async refreshDecision(profile: ServerProfile): Promise<void> {
    const api = this.serverManager.clients.getClient(profile);
    const { status } = await readData(api.GET('/enroll/status'));
    // The user may have cancelled the enrollment during the call.
    const isStillPending = findProfile(this.profileStore, profile.id)?.status === 'pending';
    if (status === 'pending' || !isStillPending) return;
    const changes = status === 'active' ? { status } : { isRejected: true };
    await updateServerProfile(this.profileStore, profile.id, changes);
  }

  /** Returns whether the same host has approved a later enrollment of this phone. */
  private hasReplacement(profile: ServerProfile): boolean {
    const newestProfile = this.profileStore
      .getState()
      .filter(({ host, status }) => host === profile.host && status === 'active')
      .at(-1);
    return newestProfile !== undefined && newestProfile.id !== profile.id;
  }
}

function isAwaitingDecision({ status, isRejected }: ServerProfile): boolean {
  return status === 'pending' && !isRejected;
}
