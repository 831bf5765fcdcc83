import { expect } from '@playwright/test';

import { fillField, findControl, findText, runSteps, waitForText } from './support/actions';
import { captureState } from './support/capture';
import { test } from './support/fixtures';

test('a request passes its manager and HR while all three phones stay open', async ({
  openApp,
}) => {
  const maya = await openApp('Maya Chen');
  const aylin = await openApp('Aylin Demir');
  const omar = await openApp('Omar Haddad');
  const approveLabel = "Approve Omar Haddad's unpaid leave";

  await runSteps(omar, 'New request', /^Leave/, /^Unpaid leave/);
  // Four months ahead, the demo company has no request that would overlap.
  await runSteps(omar, ...Array(4).fill('Next month'), /day 9 /, /day 13 /);
  await runSteps(omar, fillField('Reason', 'Moving house'), 'Submit request');
  await runSteps(omar, waitForText('Waiting for Maya Chen'));
  await runSteps(maya, approveLabel);
  await runSteps(omar, waitForText('Waiting for Aylin Demir'));
  await runSteps(aylin, approveLabel);

  await expect(findText(omar, 'Aylin Demir approved')).toBeVisible();
  await expect(findControl(maya, approveLabel)).toBeHidden();
  await captureState(omar, 'request-approved');
});

test('approved duty appears in an open direct message', async ({ openApp }) => {
  const maya = await openApp('Maya Chen');
  const omar = await openApp('Omar Haddad');
  await runSteps(omar, /^Messages/, 'New message', fillField('Search colleagues', 'lena'), /^Lena/);

  await runSteps(maya, "Approve Lena Fischer's field work");

  await expect(findText(omar, /^Field$/)).toBeVisible();
});
