import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { stubStatuses } from '../../support/absenceStubs';
import { buildStatus } from '../../support/fixtures/absences';
import { OMAR } from '../../support/fixtures/conversations';
import { CURRENT_USER, LEAVE_SETTINGS } from '../../support/fixtures/users';
import { OFFLINE_MESSAGE } from '../../support/requestStubs';
import { StubServer } from '../../support/StubServer';
import { pressButton, pressTab } from '../../support/TestPhone';

const PAUSED_TEXT = 'Paused now, until your leave ends';

async function openSettingsDuringLeave(savedSettings = LEAVE_SETTINGS) {
  const server = new StubServer();
  const patchSettings = server.stubRoute('patch', '/me/leave-settings', () => {
    server.stubRoute('get', '/me/leave-settings', () => savedSettings);
    return savedSettings;
  });
  server.stubRoute('get', '/users', () => ({ items: [OMAR], nextCursor: null }));
  stubStatuses(server, [buildStatus({ userId: CURRENT_USER.id, endsAt: '2999-01-01T00:00Z' })]);
  await server.launchApp();
  await pressTab('Settings');
  await screen.findByText(PAUSED_TEXT);
  return { server, patchSettings };
}

function getPauseSwitch() {
  return screen.getByRole('switch', { name: 'Pause notifications' });
}

test('the switch ends a pause that is in effect', async () => {
  const savedSettings = { ...LEAVE_SETTINGS, pausesNotifications: false };
  const { patchSettings } = await openSettingsDuringLeave(savedSettings);

  await userEvent.press(getPauseSwitch());

  await screen.findByRole('switch', {
    name: 'Pause notifications',
    checked: false,
    disabled: false,
  });
  expect(screen.queryByText(PAUSED_TEXT)).toBeNull();
  expect(patchSettings.mock.lastCall?.[0].body).toEqual({ pausesNotifications: false });
});

test('a failed save restores the switch and says why', async () => {
  const { server } = await openSettingsDuringLeave();
  server.isReachable = false;

  await userEvent.press(getPauseSwitch());

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(await screen.findByText(PAUSED_TEXT)).toBeOnTheScreen();
});

test('a colleague replaces the manager as the delegate', async () => {
  const { patchSettings } = await openSettingsDuringLeave({
    ...LEAVE_SETTINGS,
    chosenDelegate: OMAR,
  });
  await pressButton(/Jonas Berg/);

  await pressButton(/Omar Haddad/);

  const delegateRow = await screen.findByRole('button', { name: /Delegate/ });
  await waitFor(() => expect(delegateRow).toHaveTextContent(/Omar Haddad/));
  expect(patchSettings.mock.lastCall?.[0].body).toEqual({ delegateId: OMAR.id });
});

test('choosing the manager clears the delegate', async () => {
  const { patchSettings } = await openSettingsDuringLeave();
  await pressButton(/Delegate/);

  await userEvent.press(await screen.findByRole('radio', { name: /Your manager/ }));

  await screen.findByText(PAUSED_TEXT);
  expect(patchSettings.mock.lastCall?.[0].body).toEqual({ delegateId: null });
});
