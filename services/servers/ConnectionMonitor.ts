import { createStore } from 'zustand/vanilla';

import { hasErrorCode, isConnectionError } from '@/services/api/errors';

export type ConnectionStatus = 'online' | 'offline' | 'deviceUnknown';

const PROBE_INTERVAL_MS = 3000;

/**
 * Tracks whether the server is reachable. Any call can report it offline, but only a probe reports
 * it online again, so that one failing endpoint cannot start a loop of refetches.
 */
export class ConnectionMonitor {
  readonly statusStore = createStore<ConnectionStatus>(() => 'online');
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly sendProbe: () => Promise<unknown>) {}

  /** Calls `listener` each time the server is reachable again. Returns the unsubscribe function. */
  onReconnect(listener: () => void): () => void {
    return this.statusStore.subscribe((status) => {
      if (status === 'online') listener();
    });
  }

  probeServer(): void {
    this.cancelScheduledProbe();
    this.sendProbe().then(
      () => this.statusStore.setState('online'),
      (error: unknown) => this.recordError(error),
    );
  }

  recordError(error: unknown): void {
    if (this.isStopped) return;
    if (hasErrorCode(error, 'device_unknown')) this.statusStore.setState('deviceUnknown');
    if (isConnectionError(error)) this.statusStore.setState('offline');
    if (this.statusStore.getState() === 'offline') {
      this.probeTimer ??= setTimeout(() => this.probeServer(), PROBE_INTERVAL_MS);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelScheduledProbe();
  }

  private cancelScheduledProbe(): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
  }
}
