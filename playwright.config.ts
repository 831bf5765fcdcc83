import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/findChromium';

const port = process.env.PORTAL_TEST_PORT ?? '8020';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e/portal',
  forbidOnly: true,
  reporter: 'list',
  // The tests share one server and its demo company.
  workers: 1,
  timeout: 60_000,
  use: { baseURL, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: 'portal', testMatch: '*.spec.ts' },
    { name: 'portal-screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `poetry -C server run python -m dev serve live --temporary --port ${port}`,
    url: `${baseURL}/health`,
    // Lets the server drop its temporary database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
