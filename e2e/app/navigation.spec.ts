import { expect } from '@playwright/test';

import { findControl, runSteps, scrollToText } from './support/actions';
import { test } from './support/fixtures';
import { emulatePhone, PHONES } from './support/phones';

test('pressing the selected tab scrolls its list to the top', async ({ openApp }) => {
  const maya = await openApp('Maya Chen', (page) => emulatePhone(page, PHONES.small));
  await runSteps(maya, /^Messages/, scrollToText('lunch'));
  await expect(findControl(maya, /^operations/)).not.toBeInViewport();

  await runSteps(maya, /^Messages/);

  await expect(findControl(maya, /^operations/)).toBeInViewport();
});
