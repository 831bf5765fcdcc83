import { defineConfig } from '@playwright/test';

import { defineDemoServer, getOrigin, PORTS } from './e2e/servers';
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
    {
      // http.server logs each request to stderr.
      command: `expo export --platform web dev && python3 -m http.server --bind 127.0.0.1 --directory dev/dist ${PORTS.preview} 2>/dev/null`,
      env: { EXPO_OFFLINE: '1' },
      url: getOrigin(PORTS.preview),
      timeout: 600_000,
    },
  ],
});
