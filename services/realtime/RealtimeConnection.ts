import type { RequestHeaders } from '@/services/api/RequestSigner';
import type { ServerEvents } from '@/services/api/types';

interface ClientEvents {
  typing: { conversationId: string; threadRootId?: string | null };
}

export interface RealtimeOptions {
  host: string;
  /** Signs the handshake. Called for each connection attempt. */
  createAuth: () => Promise<RequestHeaders>;
  /** Called on each connection, including a reconnection. */
  onConnect: () => void;
  /** Called after each connection, once the server has the capacity for a refetch. */
  onReady: () => void;
  /** Called when an attempt to connect fails, or the server ends the connection. */
  onFailure: () => void;
}

/** A connection to one server that reconnects until it is closed. */
export interface RealtimeConnection {
  /** Returns the unsubscribe function. */
  on<Name extends keyof ServerEvents>(
    eventName: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void;
  /** Sends an event, or drops it while disconnected. */
  emit<Name extends keyof ClientEvents>(eventName: Name, payload: ClientEvents[Name]): void;
  /** Skips the current backoff delay. */
  reconnect(): void;
  close(): void;
}
