import { test } from '@playwright/test';

import { openPageState, PAGE_STATES } from './support/pageStates';

const VIEWPORTS = { wide: { width: 1360, height: 860 }, narrow: { width: 360, height: 780 } };

for (const [name, pageState] of Object.entries(PAGE_STATES)) {
  test(`capture ${name}`, async ({ page }) => {
    await openPageState(page, pageState);

    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        const path = `screenshots/portal/${name}-${viewportName}-${colorScheme}.png`;
        await page.screenshot({ path, fullPage: true, animations: 'disabled' });
      }
    }
  });
}
