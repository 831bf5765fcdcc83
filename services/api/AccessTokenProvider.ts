import type { SecureStore } from '@/services/native/SecureStore';

import type { Schemas } from './types';

type Session = Schemas['SessionResponse'];

const EXPIRY_MARGIN_MS = 30_000;

interface Options {
  secureStore: SecureStore;
  storageKey: string;
  startSession: () => Promise<Session>;
  /** Once aborted, no token is stored, so that none outlasts a wipe. */
  signal?: AbortSignal;
}

/** Keeps one server's access token current. Concurrent calls share one renewal. */
export class AccessTokenProvider {
  /** Undefined until the secure store has been read. */
  private session: Session | null | undefined;
  private pendingToken: Promise<string> | null = null;

  constructor(private readonly options: Options) {}

  getToken(serverTimeMs: number): Promise<string> {
    this.pendingToken ??= this.loadToken(serverTimeMs).finally(() => {
      this.pendingToken = null;
    });
    return this.pendingToken;
  }

  discardToken(): void {
    this.session = null;
  }

  private async loadToken(serverTimeMs: number): Promise<string> {
    const { secureStore, storageKey, startSession } = this.options;
    if (this.session === undefined) {
      this.session = JSON.parse((await secureStore.getItem(storageKey)) ?? 'null');
    }
    if (this.session && Date.parse(this.session.expiresAt) - serverTimeMs > EXPIRY_MARGIN_MS) {
      return this.session.accessToken;
    }

    const session = await startSession();
    this.session = session;
    await this.saveSession(session);
    return session.accessToken;
  }

  private async saveSession(session: Session): Promise<void> {
    const { secureStore, storageKey, signal } = this.options;
    if (signal?.aborted) return;
    await secureStore.setItem(storageKey, JSON.stringify(session));
    // A wipe that started during the write may have passed this key already.
    if (signal?.aborted) await secureStore.removeItem(storageKey);
  }
}
