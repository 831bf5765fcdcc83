import { type ApiClient, createApiClient } from '@/services/api/createApiClient';
import { hasErrorCode } from '@/services/api/errors';
import type { NativeServices } from '@/services/native/NativeServices';

import type { ServerProfile } from './profileStore';

interface Entry {
  api: ApiClient;
  abortController: AbortController;
}

/** One API client per saved server, for work that does not depend on the open session. */
export class ServerClients {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly onRevoked: (serverId: string) => void,
  ) {}

  getClient(profile: ServerProfile): ApiClient {
    return this.getEntry(profile).api;
  }

  /** Aborts the server's current calls and all later ones. */
  abortCalls(profile: ServerProfile): void {
    this.getEntry(profile).abortController.abort();
  }

  private getEntry(profile: ServerProfile): Entry {
    const entry = this.entries.get(profile.id) ?? this.createEntry(profile);
    this.entries.set(profile.id, entry);
    return entry;
  }

  private createEntry(profile: ServerProfile): Entry {
    const abortController = new AbortController();
    const api = createApiClient(profile, this.nativeServices, {
      signal: abortController.signal,
      onError: (error) => {
        if (hasErrorCode(error, 'device_revoked')) this.onRevoked(profile.id);
      },
    });
    return { api, abortController };
  }
}
