import { AxeBuilder } from '@axe-core/playwright';
import { type Page, test } from '@playwright/test';

import { expect } from './support/expect';
import { openPageState, PAGE_STATES } from './support/pageStates';

const DESKTOP_VIEWPORT = { width: 1280, height: 720 };
const PHONE_VIEWPORT = { width: 360, height: 780 };
// The rules whose result depends on the viewport or the color scheme.
const APPEARANCE_RULES = ['button-name', 'color-contrast', 'scrollable-region-focusable'];

// Shared, because a new browser context costs more than a test's own work.
let page: Page;

test.beforeAll(async ({ browser }) => {
  // Without `reducedMotion`, axe would measure contrast during a color transition.
  page = await browser.newPage({ reducedMotion: 'reduce' });
});

test.afterAll(() => page.close());

test.beforeEach(async () => {
  await page.context().clearCookies();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
});

async function listViolations(builder: AxeBuilder) {
  // The default mode opens a second page to merge the results of frames. The portal has none.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function createAxeBuilder() {
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

for (const [name, pageState] of Object.entries(PAGE_STATES)) {
  test(`${name} is accessible on a light desktop and a dark phone`, async () => {
    await openPageState(page, pageState);
    await expect(page).not.toHaveTitle(/Something went wrong/);
    expect(await listViolations(createAxeBuilder())).toEqual([]);

    await page.setViewportSize(PHONE_VIEWPORT);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listViolations(createAxeBuilder().withRules(APPEARANCE_RULES))).toEqual([]);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', PHONE_VIEWPORT.width);
  });
}
