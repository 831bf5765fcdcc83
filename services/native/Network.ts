import type { RealtimeConnection, RealtimeOptions } from '@/services/realtime/RealtimeConnection';

export interface Network {
  /** Whether `http://` hosts are accepted. False in release builds. */
  allowsCleartext: boolean;
  fetch(url: string, init: RequestInit): Promise<Response>;
  connectRealtime(options: RealtimeOptions): RealtimeConnection;
  /** Calls `listener` when the phone joins or leaves a network. Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
}
