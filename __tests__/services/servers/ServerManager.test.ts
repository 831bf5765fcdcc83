import { waitFor } from '@testing-library/react-native';

import type { AppServices } from '@/services/AppServices';
import type { ServerProfile } from '@/services/servers/profileStore';

import { createDeferred } from '../../support/createDeferred';
import { addServer, listServerEntries, readProfiles, runServices } from '../../support/phoneState';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import type { TestPhone } from '../../support/TestPhone';

let server: StubServer;
let phone: TestPhone;
let profile: ServerProfile;
let otherProfile: ServerProfile;

beforeEach(async () => {
  server = new StubServer();
  ({ phone, profile } = await server.enrollPhone());
  otherProfile = await addServer(server, phone);
  for (const { id } of [profile, otherProfile]) {
    phone.files.writeFile(
      { serverId: id, directory: 'downloads', path: 'photo.jpg' },
      Uint8Array.of(1),
    );
  }
});

function getSession({ serverManager }: AppServices) {
  return serverManager.sessionStore.getState()!;
}

const REVOCATION_SIGNALS = {
  'the 401': async (services: AppServices) => {
    server.stubRoute('get', '/users', () => createErrorResponse(401, 'device_revoked'));
    await expect(getSession(services).api.GET('/users')).rejects.toThrow();
  },
  'the push': () => phone.pushService.emitScript('revocation'),
  'the realtime event': async () =>
    server.realtime.emitServerEvent('device.revoked', { deviceId: 'device-1' }),
};

test.each(Object.entries(REVOCATION_SIGNALS))('%s wipes the server', (_name, sendSignal) =>
  runServices(phone, async (services) => {
    await phone.keyValueStore.setItem(`server.${profile.id}.cache`, 'sealed');

    await sendSignal(services);

    await waitFor(() => expect(listServerEntries(phone, profile)).toEqual([]));
    expect(services.revocationNoticeStore.getState()).toEqual(['Acme']);
  }),
);

test.each([
  'device_pending',
  'device_rejected',
  'device_unknown',
  'signature_invalid',
  'clock_skew',
  'nonce_reused',
  'token_invalid',
] as const)('a 401 with code=%s wipes nothing', async (code) => {
  server.stubRoute('get', '/users', () =>
    createErrorResponse(401, code, { serverTime: '2040-01-01' }),
  );

  await runServices(phone, async (services) => {
    await expect(getSession(services).api.GET('/users')).rejects.toMatchObject({ code });
  });

  expect(await readProfiles(phone)).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

test('a wipe leaves the other server intact and opens it', () =>
  runServices(phone, async (services) => {
    const otherEntries = listServerEntries(phone, otherProfile);

    await services.serverManager.handleRevocation(profile.id);

    expect(listServerEntries(phone, otherProfile)).toEqual(expect.arrayContaining(otherEntries));
    expect(getSession(services).serverId).toBe(otherProfile.id);
  }));

test.each([
  ['handleRevocation', ['Acme']],
  ['signOut', []],
] as const)('an interrupted %s completes at the next launch', async (operation, expectedNotice) => {
  await runServices(phone, async ({ serverManager }) => {
    jest.spyOn(phone.files, 'deleteServerFiles').mockRejectedValueOnce(new Error('Killed'));
    await expect(serverManager[operation](profile.id)).rejects.toThrow('Killed');
  });

  await runServices(phone, async ({ revocationNoticeStore }) => {
    expect(listServerEntries(phone, profile)).toEqual([]);
    expect(revocationNoticeStore.getState()).toEqual(expectedNotice);
  });
});

test('a token that arrives after the wipe is not stored', async () => {
  const response = createDeferred<{ accessToken: string; expiresAt: string }>();
  const startSession = server.stubRoute('post', '/session', () => response.promise);

  await runServices(phone, async (services) => {
    const call = getSession(services).api.GET('/users');
    await waitFor(() => expect(startSession).toHaveBeenCalledTimes(3));
    await services.serverManager.handleRevocation(profile.id);
    response.resolve({ accessToken: 'late', expiresAt: '2999-01-01' });
    await expect(call).rejects.toThrow('The call was aborted');
  });

  expect(listServerEntries(phone, profile)).toEqual([]);
});

test('a pushed revocation is reported to the server, after the wipe', async () => {
  let wasKeyStored = true;
  const report = server.stubRoute('delete', '/device', () => {
    wasKeyStored = phone.secureStore.entries.has(`signing-key.${profile.id}`);
    return createErrorResponse(401, 'device_revoked');
  });

  await runServices(phone, () => phone.pushService.emitScript('revocation'));

  expect(report.mock.lastCall?.[0].headers).toHaveProperty('X-Signature');
  expect(wasKeyStored).toBe(false);
});

test('a sign-out does not wait for the server', () =>
  runServices(phone, async ({ serverManager }) => {
    const response = createDeferred<null>();
    server.stubRoute('delete', '/device', () => response.promise);

    await serverManager.signOut(profile.id);

    expect(await readProfiles(phone)).toMatchObject([{ id: otherProfile.id }]);
    response.resolve(null);
  }));

test('a switch tells the iOS extension which device is active', async () => {
  await runServices(phone, ({ serverManager }) => serverManager.activateServer(otherProfile.id));

  expect(await phone.secureStore.getItem('active-device-id')).toBe('device-2');
});

test('a wipe in the background activates the other server without opening a socket', async () => {
  await runServices(phone, async () => undefined);
  const connectRealtime = jest.spyOn(phone.network, 'connectRealtime');

  await phone.pushService.emitScript('revocation');

  expect(await readProfiles(phone)).toMatchObject([{ id: otherProfile.id, isActive: true }]);
  expect(connectRealtime).not.toHaveBeenCalled();
});
