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
    // For readable CPU profiles. In the other order, Expo would not read the directory after them.
    definePreviewServer('--no-minify --source-maps'),
  ],
});
