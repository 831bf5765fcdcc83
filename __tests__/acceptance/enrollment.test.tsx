import { screen, waitFor } from '@testing-library/react-native';

import { issueEnrollmentCode } from '@/dev/devServer';

import { applyDeviceAction, createUser, LIVE_HOST, type TestUser } from '../support/realServer';
import { fillField, pressButton, TestPhone } from '../support/TestPhone';

const EMPTY_TEXT = 'No servers yet. Add one with an enrollment code.';
const WAITING_TEXT = 'Waiting for company approval';

let phone: TestPhone;
let user: TestUser;

beforeEach(async () => {
  user = await createUser();
  phone = new TestPhone();
  await phone.launchApp();
});

async function scanValidCode() {
  const code = await issueEnrollmentCode(LIVE_HOST, user.email);
  await pressButton('Add server');
  await phone.scanQrCode(JSON.stringify({ host: LIVE_HOST, code }));
  await screen.findByText(WAITING_TEXT);
}

async function submitTypedCode(code: string) {
  await pressButton('Add server');
  await pressButton('Type code');
  await fillField('Server address', LIVE_HOST);
  await fillField('Enrollment code', code);
  await pressButton('Submit');
}

test('check 1: a fresh install shows the empty server list', () => {
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen();
});

test('check 2: a scanned phone reaches Home within 10 s of its approval', async () => {
  await scanValidCode();

  await applyDeviceAction(user, 'approve');

  expect(await screen.findByText(/^Good \w+, Ada$/, {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('check 3: an expired code shows its error and saves no server', async () => {
  await submitTypedCode(await issueEnrollmentCode(LIVE_HOST, user.email, { isExpired: true }));

  expect(await screen.findByText('Code expired or already used')).toBeOnTheScreen();
  await phone.restartApp();
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('leaving after a refused code deletes the device key', async () => {
  await submitTypedCode('WRONGCODE2');
  await screen.findByText('Code expired or already used');

  await pressButton('Close');

  await waitFor(() => expect(phone.secureStore.entries.size).toBe(0));
});

test('the waiting state survives a restart', async () => {
  await scanValidCode();

  await phone.restartApp();

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

test('a rejected phone is told so', async () => {
  await scanValidCode();

  await applyDeviceAction(user, 'reject');

  expect(await screen.findByText('This phone was not approved')).toBeOnTheScreen();
});

test('cancelling a pending enrollment removes the server', async () => {
  await scanValidCode();

  await pressButton('Cancel');

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a retry after a lost response enrolls with the same code', async () => {
  jest.spyOn(phone.network, 'fetch').mockImplementationOnce(async (url, init) => {
    await fetch(url, init);
    throw new TypeError('Network request failed');
  });
  await submitTypedCode(await issueEnrollmentCode(LIVE_HOST, user.email));
  await screen.findByText("Can't reach this server. Check the address and your connection.");

  await pressButton('Submit');

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

test('a foreign QR code shows its error', async () => {
  await pressButton('Add server');

  await phone.scanQrCode('https://menu.example');

  expect(screen.getByText("This QR code isn't a Staffroom enrollment code.")).toBeOnTheScreen();
});

test('without camera permission only manual entry is offered', async () => {
  phone.hasCameraPermission = false;

  await pressButton('Add server');

  expect(await screen.findByLabelText('Enrollment code')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan QR code' })).toBeNull();
});
