import { expect } from '@playwright/test';

import {
  decideDevice,
  findControl,
  findText,
  runSteps,
  typeMessage,
  waitForText,
} from './support/actions';
import { captureState } from './support/capture';
import { test } from './support/fixtures';

test('a notification opens its conversation', async ({ openApp }) => {
  const maya = await openApp('Maya Chen');
  const aylin = await openApp('Aylin Demir');

  await runSteps(aylin, /^Messages/, /^team-leads/, typeMessage('Reviews are due'), 'Send');
  await runSteps(maya, 'Open the simulated system', /Reviews are due/);

  await expect(maya.getByRole('heading', { name: 'team-leads' })).toBeVisible();
});

test('revoking a phone on one server leaves the other server usable', async ({ openApp }) => {
  const maya = await openApp('Maya Chen');
  await runSteps(maya, 'Settings', 'Add server', 'Test server', /^Maya Chen/);
  await runSteps(maya, /^Harbor Logistics · Test.*Good/);
  await captureState(maya, 'servers');

  await runSteps(maya, /^Harbor Logistics · Live/, waitForText(/^Good \w+, Maya/));
  await runSteps(maya, decideDevice('maya', 'revoke'), 'OK');

  await expect(findControl(maya, /^Harbor Logistics · Test/)).toBeVisible();
  await expect(findText(maya, 'Harbor Logistics · Live')).toBeHidden();
});
