import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/findChromium';
import { defineDemoServer, getOrigin, PORTS } from './e2e/servers';

export default defineConfig({
  testDir: 'e2e/portal',
  forbidOnly: true,
  reporter: 'list',
  // The tests share one server and its demo company.
  workers: 1,
  timeout: 60_000,
  use: { baseURL: getOrigin(PORTS.portal), launchOptions: { executablePath: findChromium() } },
  projects: [{ name: 'portal', testMatch: '*.spec.ts' }],
  webServer: defineDemoServer('live', PORTS.portal),
});
