import { EventEmitter } from 'node:events';

import { io, type Socket } from 'socket.io-client';

import { connectSocket } from '@/services/realtime/connectSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** `active` is Socket.IO's flag that it reconnects by itself. */
function connectFakeSocket({ active }: { active: boolean }) {
  const socket = Object.assign(new EventEmitter(), { active, connect: jest.fn() });
  jest.mocked(io).mockReturnValue(socket as unknown as Socket);
  const listeners = { onConnect: jest.fn(), onReady: jest.fn(), onFailure: jest.fn() };
  connectSocket({ host: 'https://acme.example', createAuth: jest.fn(), ...listeners });
  return { socket, ...listeners };
}

test.each([
  ['connect', 0],
  ['connection.ready', 1],
])('the event %s starts %d refetches', (eventName, expectedCount) => {
  const { socket, onReady } = connectFakeSocket({ active: true });

  socket.emit(eventName);

  expect(onReady).toHaveBeenCalledTimes(expectedCount);
});

test('a drop that Socket.IO retries is not reported', () => {
  const { socket, onFailure } = connectFakeSocket({ active: true });

  socket.emit('disconnect');

  expect(onFailure).not.toHaveBeenCalled();
});

test('a failed attempt to reconnect is reported', () => {
  const { socket, onFailure } = connectFakeSocket({ active: true });

  socket.emit('connect_error');

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test.each(['connect_error', 'disconnect'])('a %s by the server is retried', (eventName) => {
  const { socket } = connectFakeSocket({ active: false });

  socket.emit(eventName);
  jest.advanceTimersByTime(4500);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});
