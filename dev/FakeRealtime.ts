import type { ServerEvents } from '@/services/api/types';
import type { RealtimeConnection, RealtimeOptions } from '@/services/realtime/RealtimeConnection';

type Listener = (payload: never) => void;

/** An in-process emitter with the server's event names. */
export class FakeRealtime {
  readonly sentEvents: { eventName: string; payload: unknown }[] = [];
  private listeners = new Set<{ eventName: string; listener: Listener }>();
  private options: RealtimeOptions | null = null;

  connect(options: RealtimeOptions): RealtimeConnection {
    const listeners: typeof this.listeners = new Set();
    this.listeners = listeners;
    this.options = options;
    return {
      on(eventName, listener) {
        const subscription = { eventName, listener };
        listeners.add(subscription);
        return () => listeners.delete(subscription);
      },
      emit: (eventName, payload) => this.sentEvents.push({ eventName, payload }),
      reconnect: () => undefined,
      close: () => listeners.clear(),
    };
  }

  /** Delivers a server event to the newest connection. */
  emitServerEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    for (const { eventName, listener } of this.listeners) {
      if (eventName === name) listener(payload as never);
    }
  }

  simulateFailure(): void {
    this.options?.onFailure();
  }

  simulateReconnection(): void {
    this.options?.onConnect();
    this.options?.onReady();
  }
}
