import { waitFor } from '@testing-library/react-native';

import { readData } from '@/services/api/readData';
import { connectSocket } from '@/services/realtime/connectSocket';

import { createUser, enrollUser, type TestUser } from './realServer';
import { TestPhone } from './TestPhone';

/** A phone that records its sockets and push registrations, so that a test can wait for them. */
export class ObservedPhone extends TestPhone {
  readonly connectedHosts = new Set<string>();
  readonly registeredHosts = new Set<string>();

  constructor() {
    super();
    this.network.fetch = async (url, init) => {
      const response = await fetch(url, init);
      const { origin, pathname } = new URL(url);
      if (response.ok && pathname === '/push/register') this.registeredHosts.add(origin);
      if (response.ok && pathname === '/push/unregister') this.registeredHosts.delete(origin);
      if (pathname === '/device') this.registeredHosts.delete(origin);
      return response;
    };
    this.network.connectRealtime = (options) => {
      const onConnect = () => {
        this.connectedHosts.add(options.host);
        options.onConnect();
      };
      const connection = connectSocket({ ...options, onConnect });
      const close = () => {
        this.connectedHosts.delete(options.host);
        connection.close();
      };
      return { ...connection, close };
    };
  }

  /** Waits until `host` is the only server with a socket and a push registration. */
  async waitUntilListening(host: string) {
    await waitFor(() => {
      expect([...this.connectedHosts]).toEqual([host]);
      expect([...this.registeredHosts]).toEqual([host]);
    });
  }
}

/** Creates Grace Hopper with a DM to `user`, and returns the function that sends in it as her. */
export async function createMessageSender(user: TestUser) {
  const api = await enrollUser(await createUser({ host: user.host, displayName: 'Grace Hopper' }));
  const { id } = await readData(
    api.POST('/conversations', { body: { kind: 'dm', memberIds: [user.id] } }),
  );

  return (body: string, threadRootId?: string) =>
    readData(
      api.POST('/conversations/{conversation_id}/messages', {
        params: { path: { conversation_id: id } },
        body: { idempotencyKey: crypto.randomUUID(), body, threadRootId },
      }),
    );
}
