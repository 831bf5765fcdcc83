import { test as baseTest, expect, type Page } from '@playwright/test';

import { enrollAs } from './actions';
import { emulatePhone, PHONES } from './phones';
import { PORTS } from '../../servers';

const ALLOWED_HOSTS = [PORTS.preview, PORTS.live, PORTS.test].map((port) => `localhost:${port}`);

/** Opens the app on a new phone, enrolled as the demo user with `displayName` unless it is null. */
export type OpenApp = (
  displayName: string | null,
  preparePage?: (page: Page) => Promise<unknown>,
) => Promise<Page>;

/** A test that fails when one of its pages throws, or contacts a host outside `ALLOWED_HOSTS`. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const foreignUrls: string[] = [];
    const pageErrors: Error[] = [];

    function recordUrl(url: string) {
      const { host } = new URL(url);
      // A `blob:` or `data:` URL has no host.
      if (host !== '' && !ALLOWED_HOSTS.includes(host)) foreignUrls.push(url);
    }

    await provideFixture(async (displayName, preparePage) => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('request', (request) => recordUrl(request.url()));
      page.on('websocket', (socket) => recordUrl(socket.url()));
      page.on('pageerror', (error) => pageErrors.push(error));
      await emulatePhone(page, PHONES.medium);
      await preparePage?.(page);
      await page.goto(`/?serverPort=${PORTS.live}`);
      if (displayName !== null) await enrollAs(page, displayName);
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.close();
    }
    expect(foreignUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});
