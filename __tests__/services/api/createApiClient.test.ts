import { type ApiClient, createApiClient } from '@/services/api/createApiClient';
import { NetworkError } from '@/services/api/errors';

import { CURRENT_USER } from '../../support/fixtures/users';
import { createErrorResponse, StubServer } from '../../support/StubServer';

let server: StubServer;
let api: ApiClient;

beforeEach(async () => {
  server = new StubServer();
  const { phone, profile } = await server.enrollPhone();
  api = createApiClient(profile, phone);
});

function stubSession() {
  return server.stubRoute('post', '/session', () => ({
    accessToken: 'token',
    expiresAt: '2999-01-01',
  }));
}

test('concurrent calls share one new session', async () => {
  const startSession = stubSession();

  await Promise.all([api.GET('/me'), api.GET('/me')]);

  expect(startSession).toHaveBeenCalledTimes(1);
});

test('renews the session after token_invalid', async () => {
  const startSession = stubSession();
  server
    .stubRoute('get', '/me', () => CURRENT_USER)
    .mockReturnValueOnce(createErrorResponse(401, 'token_invalid'));

  await api.GET('/me');

  expect(startSession).toHaveBeenCalledTimes(2);
});

test("signs again with the server's time after clock_skew", async () => {
  const serverTime = '2040-01-01T00:00:00Z';
  const getProfile = server
    .stubRoute('get', '/me', () => CURRENT_USER)
    .mockReturnValueOnce(createErrorResponse(401, 'clock_skew', { serverTime }));

  await api.GET('/me');

  expect(getProfile.mock.lastCall?.[0].headers['X-Timestamp']).toMatch(/^22089888\d\d$/);
});

test('retries a correctable refusal only once', async () => {
  const getProfile = server.stubRoute('get', '/me', () => createErrorResponse(401, 'nonce_reused'));

  await expect(api.GET('/me')).rejects.toMatchObject({ code: 'nonce_reused' });
  expect(getProfile).toHaveBeenCalledTimes(2);
});

test.each([200, 502])('treats an HTML response with status=%d as no connection', async (status) => {
  server.stubRoute('get', '/me', () => new Response('<html>', { status }));

  await expect(api.GET('/me')).rejects.toBeInstanceOf(NetworkError);
});

test('treats a truncated body as no connection', async () => {
  const headers = { 'Content-Type': 'application/json' };
  server.stubRoute('get', '/me', () => new Response('{"id": "user-', { headers }));

  await expect(api.GET('/me')).rejects.toBeInstanceOf(NetworkError);
});

test('escapes the characters that an HTTP stack would rewrite', async () => {
  const listUsers = server.stubRoute('get', '/users', () => ({ items: [], nextCursor: null }));

  await api.GET('/users', { params: { query: { query: "O'Né (x)", cursor: null } } });

  expect(listUsers.mock.lastCall?.[0].url.search).toBe('?query=O%27N%C3%A9+%28x%29');
});
