import type { CDPSession, Page } from '@playwright/test';

export const PHONES = {
  small: { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

export type Phone = typeof PHONES.medium;

const LAYOUT_POLL_INTERVAL_MS = 350;
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function emulatePhone(page: Page, { insets, ...viewport }: Phone): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // A sheet reads the safe area only when the window is resized, so the insets must apply first.
  await waitForStableLayout(page);
  await page.setViewportSize(viewport);
  await waitForStableLayout(page);
}

/** Sheets and lists are animated by script, so Playwright cannot finish their animations. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async (intervalMs) => {
    const readLayout = () =>
      [...document.querySelectorAll('[dir]')].map((text) => text.getBoundingClientRect().y).join();
    let previousLayout;
    do {
      previousLayout = readLayout();
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), intervalMs));
    } while (readLayout() !== previousLayout);
  }, LAYOUT_POLL_INTERVAL_MS);
}

/** Enlarges the page's present and future text, because the browser build has no font scale. */
export function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    function isScalable({ parentElement, style }: HTMLElement) {
      // Icons, and the initials or emoji inside a circle, set `allowFontScaling={false}`.
      const isInCircle = parentElement?.offsetWidth === parentElement?.offsetHeight;
      return !isInCircle && style.fontFamily !== 'feather';
    }

    function scaleNewText() {
      const selector = ':is([dir], span, input, textarea):not([data-scaled])';
      const elements = [...document.querySelectorAll<HTMLElement>(selector)].filter(isScalable);
      // Children come first, so that none inherits a size that is already scaled.
      for (const element of elements.reverse()) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.scaled = 'true';
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }

    scaleNewText();
    new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
  }, fontScale);
}
