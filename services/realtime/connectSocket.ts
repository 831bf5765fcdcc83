import { io } from 'socket.io-client';

import { addJitter } from '@/utils/addJitter';

import type { RealtimeConnection, RealtimeOptions } from './RealtimeConnection';

const MAX_BACKOFF_MS = 30_000;
const HANDSHAKE_RETRY_DELAY_MS = 3000;

export function connectSocket(options: RealtimeOptions): RealtimeConnection {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(options.host, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_BACKOFF_MS,
    auth: sendHandshake,
  });

  async function sendHandshake(sendAuth: (auth: object) => void): Promise<void> {
    const { engine } = socket.io;
    // When signing fails, the server rejects the unsigned handshake and `handleFailure` retries.
    const auth = await options.createAuth().catch(() => ({}));
    // A newer transport sends its own handshake, and a second one would close the socket.
    if (socket.io.engine === engine) sendAuth(auth);
  }

  function handleFailure() {
    options.onFailure();
    // Socket.IO retries after a transport failure, but not after the server refuses a handshake.
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), addJitter(HANDSHAKE_RETRY_DELAY_MS));
    }
  }

  socket.on('connect', options.onConnect);
  socket.on('connection.ready', options.onReady);
  socket.on('connect_error', handleFailure);
  socket.on('disconnect', () => {
    // After a drop, Socket.IO reconnects by itself. Reporting the drop would make every phone call
    // a restarting server at the same moment.
    if (!socket.active) handleFailure();
  });

  return {
    on(eventName, listener) {
      socket.on<string>(eventName, listener);
      return () => socket.off<string>(eventName, listener);
    },
    emit(eventName, payload) {
      if (socket.connected) socket.emit(eventName, payload);
    },
    reconnect() {
      if (!socket.connected) socket.disconnect().connect();
    },
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
