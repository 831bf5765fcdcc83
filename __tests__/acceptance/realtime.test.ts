import { waitFor } from '@testing-library/react-native';

import { EMPTY_BODY_DIGEST } from '@/services/api/RequestSigner';
import { connectSocket } from '@/services/realtime/connectSocket';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';

import { createDeferred } from '../support/createDeferred';
import { createMessageSender } from '../support/realNotifications';
import { createUser, enrollUser } from '../support/realServer';

const HANDSHAKE = { method: 'POST', target: '/socket.io/', bodyDigest: EMPTY_BODY_DIGEST };

let connection: RealtimeConnection;

afterEach(() => connection.close());

test('a socket that reconnects while its handshake is being signed receives events', async () => {
  const user = await createUser();
  const api = await enrollUser(user);
  const sendMessage = await createMessageSender(user);
  const signing = createDeferred();
  const createAuth = jest.fn(() => signing.promise.then(() => api.createHeaders(HANDSHAKE)));
  const [onReady, onFailure, onMessage] = [jest.fn(), jest.fn(), jest.fn()];
  connection = connectSocket({
    host: user.host,
    createAuth,
    onConnect: jest.fn(),
    onReady,
    onFailure,
  });
  connection.on('message.created', onMessage);
  await waitFor(() => expect(createAuth).toHaveBeenCalledTimes(1));

  connection.reconnect();
  await waitFor(() => expect(createAuth).toHaveBeenCalledTimes(2));
  signing.resolve();
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  await sendMessage('Hello');

  await waitFor(() => expect(onMessage).toHaveBeenCalled());
  expect(onFailure).not.toHaveBeenCalled();
});
