import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { isConnectionError } from '@/services/api/errors';
import type { AttachmentStore } from '@/services/attachments/AttachmentStore';
import { logError } from '@/utils/logError';

import { describeSendError } from './messageTexts';
import type { OutboxEntry, OutboxStore, OutgoingMessage } from './outboxStore';
import { getTimelineId } from './types';

const SEND_TIMEOUT_MS = 30_000;

/**
 * Sends messages, one at a time and in order within each timeline. An entry stays `sending` through
 * connection errors, and turns `failed` when it is refused or makes no progress for 30 s.
 */
export class Outbox {
  /** The sent fraction of each upload that has started, by file ID. */
  readonly progressStore = createStore<Record<string, number>>(() => ({}));
  /** The timeout of each `sending` entry, by idempotency key. */
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  /** The calls in flight, at most one for each timeline. */
  private readonly calls = new Map<string, { key: string; controller: AbortController }>();
  private isStopped = false;

  constructor(
    readonly store: OutboxStore,
    private readonly attachments: Pick<AttachmentStore, 'uploadFile' | 'deleteFiles'>,
    private readonly postMessage: (entry: OutboxEntry) => Promise<void>,
  ) {}

  enqueueMessage(message: OutgoingMessage): void {
    const entry: OutboxEntry = {
      ...message,
      idempotencyKey: randomUUID(),
      sentAt: new Date().toISOString(),
      state: 'sending',
      attachmentIds: [],
      errorMessage: null,
    };
    this.store.updateState((entries) => [...entries, entry]).catch(logError);
    this.flushEntries();
  }

  retryEntry(key: string): void {
    this.updateEntry(key, { state: 'sending', errorMessage: null });
    this.flushEntries();
  }

  /** Removes an entry that the user discarded or the server confirmed. */
  removeEntry(key: string): void {
    const entry = this.store.getState().find(({ idempotencyKey }) => idempotencyKey === key);
    if (!entry) return;
    this.cancelSend(key);
    this.store
      .updateState((entries) => entries.filter((otherEntry) => otherEntry !== entry))
      .then(() => this.attachments.deleteFiles(entry.files))
      .catch(logError);
  }

  /** Starts the next call of each timeline that has none in flight. */
  flushEntries(): void {
    if (this.isStopped) return;
    for (const entry of this.getSendingEntries()) {
      if (!this.timers.has(entry.idempotencyKey)) this.restartTimer(entry.idempotencyKey);
      if (!this.calls.has(getTimelineId(entry))) void this.processEntry(entry);
    }
  }

  /** Stops sending and leaves the entries as they are, for the next session. */
  stop(): void {
    this.isStopped = true;
    for (const key of this.timers.keys()) this.cancelSend(key);
  }

  private async processEntry(entry: OutboxEntry): Promise<void> {
    const key = entry.idempotencyKey;
    const controller = new AbortController();
    this.calls.set(getTimelineId(entry), { key, controller });
    try {
      await this.sendNextPart(entry, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) {
        // The session calls `flushEntries` when the server is reachable again.
        if (isConnectionError(error)) return;
        this.failEntry(key, { errorMessage: describeSendError(error), attachmentIds: [] });
      }
    } finally {
      this.calls.delete(getTimelineId(entry));
    }
    this.flushEntries();
  }

  /** Uploads the next file of `entry`, or posts the message when none is left. */
  private async sendNextPart(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const { idempotencyKey: key, attachmentIds } = entry;
    const file = entry.files[attachmentIds.length];
    if (!file) {
      await this.postMessage(entry);
      return this.removeEntry(key);
    }
    const onProgress = (fraction: number) => this.recordProgress(entry, file.id, fraction);
    const attachment = await this.attachments.uploadFile(file, { signal, onProgress });
    this.updateEntry(key, { attachmentIds: [...attachmentIds, attachment.id] });
  }

  private recordProgress(entry: OutboxEntry, fileId: string, fraction: number): void {
    this.progressStore.setState({ [fileId]: fraction });
    if (fraction === 0 || this.isStopped) return;
    // The entries that wait behind a slow upload must not time out either.
    this.getSendingEntries()
      .filter((queuedEntry) => getTimelineId(queuedEntry) === getTimelineId(entry))
      .forEach(({ idempotencyKey }) => this.restartTimer(idempotencyKey));
  }

  private restartTimer(key: string): void {
    clearTimeout(this.timers.get(key));
    const timer = setTimeout(() => this.failEntry(key), SEND_TIMEOUT_MS);
    this.timers.set(key, timer);
  }

  private failEntry(key: string, fields?: Partial<OutboxEntry>): void {
    this.cancelSend(key);
    this.updateEntry(key, { ...fields, state: 'failed' });
  }

  private cancelSend(key: string): void {
    clearTimeout(this.timers.get(key));
    this.timers.delete(key);
    [...this.calls.values()].find((call) => call.key === key)?.controller.abort();
  }

  private getSendingEntries(): OutboxEntry[] {
    return this.store.getState().filter(({ state }) => state === 'sending');
  }

  private updateEntry(key: string, fields: Partial<OutboxEntry>): void {
    const applyFields = (entry: OutboxEntry) =>
      entry.idempotencyKey === key ? { ...entry, ...fields } : entry;
    this.store.updateState((entries) => entries.map(applyFields)).catch(logError);
  }
}
