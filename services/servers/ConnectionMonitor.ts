import { createStore } from 'zustand/vanilla';

import { hasErrorCode, isConnectionError } from '@/services/api/errors';
import { addJitter } from '@/utils/addJitter';

export type ConnectionStatus = 'online' | 'offline' | 'deviceUnknown';

const MIN_PROBE_DELAY_MS = 3000;
const MAX_PROBE_DELAY_MS = 24_000;

/**
 * Tracks whether the server is reachable. Any call can report it offline, but only a probe reports
 * it online again, which limits how often the session refetches.
 */
export class ConnectionMonitor {
  readonly statusStore = createStore<ConnectionStatus>(() => 'online');
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private probeDelayMs = MIN_PROBE_DELAY_MS;
  private isStopped = false;

  constructor(private readonly sendProbe: () => Promise<unknown>) {}

  /** Calls `listener` each time the server is reachable again. Returns the unsubscribe function. */
  onReconnect(listener: () => void): () => void {
    return this.statusStore.subscribe((status) => {
      if (status === 'online') listener();
    });
  }

  /** Resolves to whether the probe succeeded. */
  async probeServer(): Promise<boolean> {
    this.cancelScheduledProbe();
    try {
      await this.sendProbe();
    } catch (error) {
      this.recordOutage(error);
      return false;
    }
    this.probeDelayMs = MIN_PROBE_DELAY_MS;
    this.statusStore.setState('online');
    return true;
  }

  /** Skips the current backoff delay. */
  probeIfOffline(): void {
    if (this.statusStore.getState() === 'offline') void this.probeServer();
  }

  recordError(error: unknown): void {
    if (isConnectionError(error) || hasErrorCode(error, 'device_unknown')) this.recordOutage(error);
    // The probe tells a failing server from one failing endpoint.
    if (hasErrorCode(error, 'internal_error')) this.scheduleProbe();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelScheduledProbe();
  }

  private recordOutage(error: unknown): void {
    const status = hasErrorCode(error, 'device_unknown') ? 'deviceUnknown' : 'offline';
    this.statusStore.setState(status);
    if (status === 'offline') this.scheduleProbe();
  }

  private scheduleProbe(): void {
    if (this.isStopped || this.probeTimer) return;
    this.probeTimer = setTimeout(() => void this.probeServer(), addJitter(this.probeDelayMs));
    this.probeDelayMs = Math.min(2 * this.probeDelayMs, MAX_PROBE_DELAY_MS);
  }

  private cancelScheduledProbe(): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
  }
}
