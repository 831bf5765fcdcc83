import { defineConfig } from '@playwright/test';

import { definePreviewServer, definePythonServer, getOrigin, PORTS } from './e2e/servers';
import portalConfig from './playwright.config';

export default defineConfig({
  ...portalConfig,
  testDir: 'e2e/benchmark',
  timeout: 900_000,
  projects: [
    {
      name: 'benchmark',
      testMatch: 'scenario.ts',
      use: { baseURL: getOrigin(PORTS.preview), actionTimeout: 60_000, locale: 'en-GB' },
    },
  ],
  webServer: [
    definePythonServer('-m gevent.monkey --module benchmarks.app_server', PORTS.live),
    // Keeps the function names for the CPU profiles.
    definePreviewServer('--no-minify'),
  ],
});
