import { act, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import type { AuthenticationResult } from '@/services/native/Biometrics';

import { setAppState } from '../../support/appState';
import { saveSettings } from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab, type TestPhone } from '../../support/TestPhone';

const LOCK_TITLE = 'Staffroom is locked';
const GREETING = /^Good \w+/;

let phone: TestPhone;

beforeEach(async () => {
  ({ phone } = await new StubServer().enrollPhone());
  await saveSettings(phone, { appLock: true });
});

async function answerPrompt(result: AuthenticationResult) {
  await act(async () => phone.biometrics.answerPrompt(result));
}

async function launchAndUnlock() {
  await phone.launchApp();
  await answerPrompt('success');
}

async function leaveApp(durationMs: number, state: AppStateStatus = 'background') {
  await setAppState(state);
  phone.elapsedRealtimeMs += durationMs;
  await setAppState('active');
}

test('the app launches locked, with its content hidden', async () => {
  await phone.launchApp();

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByText(GREETING)).toBeNull();
  expect(phone.screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
});

test('a launch in the background prompts only once the app is opened', async () => {
  await setAppState('background');
  await phone.launchApp();
  expect(phone.biometrics.promptStore.getState()).toBeNull();

  await setAppState('active');

  expect(phone.biometrics.promptStore.getState()?.message).toBe('Unlock Staffroom');
});

test('a cancelled prompt can be retried', async () => {
  await phone.launchApp();
  await answerPrompt('failure');

  await pressButton('Unlock');
  await answerPrompt('success');

  expect(screen.getByText(GREETING)).toBeVisible();
});

test("cancelling Android's passcode screen does not open it again", async () => {
  await phone.launchApp();

  await setAppState('background');
  await answerPrompt('failure');
  await setAppState('active');

  expect(phone.biometrics.promptStore.getState()).toBeNull();
});

test('leaving just before a prompt succeeds starts the timeout', async () => {
  await phone.launchApp();
  await setAppState('background');
  await answerPrompt('success');

  phone.elapsedRealtimeMs += 90_000;
  await setAppState('active');

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('leaving a locked app briefly does not unlock it', async () => {
  await phone.launchApp();
  await answerPrompt('failure');

  await leaveApp(1000);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('a phone without a passcode stays locked and says why', async () => {
  await phone.launchApp();

  await answerPrompt('noPasscode');

  expect(screen.getByText(/^This phone has no passcode/)).toBeVisible();
});

test.each([
  ['background', 59_999, GREETING],
  ['background', 60_000, LOCK_TITLE],
  ['inactive', 600_000, GREETING],
] as const)('after state=%s for %d ms the app shows %s', async (state, durationMs, expected) => {
  await launchAndUnlock();

  await leaveApp(durationMs, state);

  expect(screen.getByText(expected)).toBeVisible();
});

test('the timeout follows lockTimeoutSec', async () => {
  await saveSettings(phone, { lockTimeoutSec: 5 });
  await launchAndUnlock();

  await leaveApp(5000);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('the content is hidden as soon as the app is in the background', async () => {
  await launchAndUnlock();

  await setAppState('background');

  expect(screen.queryByText(GREETING)).toBeNull();
});

test('the lock hides an open dialog', async () => {
  await launchAndUnlock();
  await pressTab('Settings');
  await pressButton(/Sign out and remove server/);
  const dialogTitle = await screen.findByText('Sign out of this server?');

  await leaveApp(90_000);

  expect(dialogTitle).not.toBeVisible();
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('the screen and its typed text are kept behind the lock', async () => {
  await launchAndUnlock();
  await pressTab('Settings');
  await pressButton(/Add server/);
  await pressButton('Type code');
  await fillField('Enrollment code', 'ABCDE');

  await leaveApp(90_000);
  await answerPrompt('success');

  expect(screen.getByLabelText('Enrollment code')).toHaveDisplayValue('ABCDE');
});
