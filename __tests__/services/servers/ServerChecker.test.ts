import { waitFor } from '@testing-library/react-native';

import type { ErrorCode } from '@/services/api/types';

import { setAppState } from '../../support/appState';
import { CURRENT_USER } from '../../support/fixtures/users';
import { addServer, readProfiles, runServices } from '../../support/phoneState';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import type { TestPhone } from '../../support/TestPhone';

let server: StubServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new StubServer();
  ({ phone } = await server.enrollPhone());
});

function stubDeviceError(deviceId: string, code: ErrorCode) {
  server.stubRoute('get', '/me', ({ headers }) =>
    headers['X-Device-Id'] === deviceId ? createErrorResponse(401, code) : CURRENT_USER,
  );
}

async function listDeviceIds() {
  return (await readProfiles(phone)).map(({ deviceId }) => deviceId);
}

test('a return to the foreground finds the revocation of an inactive server', async () => {
  await addServer(server, phone);

  await runServices(phone, async ({ serverChecker }) => {
    await serverChecker.checkServers();
    await setAppState('background');
    stubDeviceError('device-2', 'device_revoked');
    await setAppState('active');

    await waitFor(async () => expect(await listDeviceIds()).toEqual(['device-1']));
  });
});

test.each(['device_pending', 'device_rejected', 'signature_invalid', 'token_invalid'] as const)(
  'a check that gets a 401 with code=%s wipes nothing',
  async (code) => {
    stubDeviceError('device-1', code);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await phone.backgroundScheduler.runTask();

    expect(await listDeviceIds()).toEqual(['device-1']);
  },
);

test('a renamed company updates the saved name', async () => {
  server.stubRoute('get', '/me', () => ({ ...CURRENT_USER, serverName: 'Acme Freight' }));

  await phone.backgroundScheduler.runTask();

  expect(await readProfiles(phone)).toMatchObject([{ name: 'Acme Freight' }]);
});

test.each([
  ['active', { status: 'active', isActive: false }],
  ['rejected', { status: 'pending', isRejected: true }],
] as const)('a waiting server records the decision status=%s', async (status, expected) => {
  await addServer(server, phone, { status: 'pending' });
  server.stubRoute('get', '/enroll/status', () => ({ status }));

  await phone.backgroundScheduler.runTask();

  expect((await readProfiles(phone))[1]).toMatchObject(expected);
});

test('a new enrollment replaces the profile that its host no longer knows', async () => {
  await addServer(server, phone, { host: 'https://acme.example' });
  stubDeviceError('device-1', 'device_unknown');

  await phone.backgroundScheduler.runTask();

  expect(await listDeviceIds()).toEqual(['device-2']);
});

test('an enrollment on another host replaces no profile', async () => {
  await addServer(server, phone);
  stubDeviceError('device-1', 'device_unknown');

  await phone.backgroundScheduler.runTask();

  expect(await listDeviceIds()).toEqual(['device-1', 'device-2']);
});
