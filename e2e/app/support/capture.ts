import { expect, type Page } from '@playwright/test';

import { emulatePhone, type Phone, PHONES } from './phones';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

const CONTROL_SELECTOR =
  'input, textarea, select, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]';

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

/** Saves a light and a dark screenshot on each of `phones`, and checks the page's controls. */
export async function captureState(
  page: Page,
  name: string,
  phones: Phone[] = [PHONES.medium, PHONES.small],
): Promise<void> {
  for (const phone of phones) {
    await emulatePhone(page, phone);
    expect.soft(await listControlFaults(page), name).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
      );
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
