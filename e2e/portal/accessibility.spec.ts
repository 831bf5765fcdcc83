import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { openPageState, PAGE_STATES } from './support/pageStates';

// Without it, axe would measure contrast in the middle of a color transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, pageState] of Object.entries(PAGE_STATES)) {
  test(`${name} is accessible on a light desktop and a dark phone`, async ({ page }) => {
    await openPageState(page, pageState);
    await expect(page).not.toHaveTitle(/Something went wrong/);
    expect(await listViolations(page)).toEqual([]);

    await page.setViewportSize({ width: 360, height: 780 });
    await page.emulateMedia({ colorScheme: 'dark' });

    expect(await listViolations(page)).toEqual([]);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 360);
  });
}
