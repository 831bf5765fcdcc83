import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { emulatePhone, type Phone, PHONES } from './phones';

// Sheets and lists are animated by script, so Playwright cannot finish their animations.
const ANIMATION_DURATION_MS = 700;
const CONTROL_SELECTOR =
  'input, textarea, select, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]';

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Checks the page's controls, and saves a light and a dark screenshot for each of `phones`. */
export async function captureState(
  page: Page,
  name: string,
  phones: Phone[] = [PHONES.medium, PHONES.small],
): Promise<void> {
  expect.soft(await listControlFaults(page), `controls of ${name}`).toEqual([]);
  for (const phone of phones) {
    await emulatePhone(page, phone);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
      await page.screenshot({ path: `screenshots/app/${name}-${phone.width}-${colorScheme}.png` });
    }
  }
}

/** Describes each visible control that has no label or too small a touch target. */
function listControlFaults(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility({ opacityProperty: true }))
        .filter((control) => !control.closest('[aria-hidden=true]'))
        .flatMap(({ ariaLabel, innerText, offsetWidth, offsetHeight, outerHTML }) => {
          // An icon is a private-use character, which is no label.
          const label = ariaLabel ?? innerText.replace(/\p{Private_Use}/gu, '').trim();
          if (label === '') return [`No label: ${outerHTML}`];
          const isTooSmall = Math.min(offsetWidth, offsetHeight) < minSize;
          return isTooSmall ? [`${offsetWidth}×${offsetHeight} dp: ${label}`] : [];
        }),
    MIN_TOUCH_SIZE,
  );
}
