import { defineConfig } from '@playwright/test';

import { defineDemoServer, definePreviewServer, getOrigin, PORTS } from './e2e/servers';
import portalConfig from './playwright.config';

const appProject = {
  testDir: 'e2e/app',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getOrigin(PORTS.preview),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },
};

export default defineConfig({
  ...portalConfig,
  workers: 2,
  projects: [
    { name: 'portal', testMatch: 'screenshots.ts', workers: 1 },
    {
      ...appProject,
      name: 'app',
      testMatch: 'screenshots.ts',
      fullyParallel: true,
      teardown: 'workday',
    },
    // Runs after `app`, because it changes the demo company.
    { ...appProject, name: 'workday', testMatch: '*.spec.ts', workers: 1 },
  ],
  webServer: [
    defineDemoServer('live', PORTS.portal),
    defineDemoServer('live', PORTS.live),
    defineDemoServer('test', PORTS.test),
    definePreviewServer(),
  ],
});
