import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { CHROMIUM_ARGUMENTS, findChromium } from './dev/runner/chromium';
import { RUN_DIRECTORY, TIME_ZONE } from './test/harness/environment';

export default defineConfig({
  globalSetup: './test/harness/globalSetup.ts',
  outputDir: path.join(RUN_DIRECTORY, 'results'),
  fullyParallel: true,
  workers: process.env.PREVIEW_URL ? 1 : '50%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'accessibility', testDir: 'test/screenshots', grep: /@accessibility/ },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      grep: /@screenshot/,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'test/bench', timeout: 3_600_000 },
  ],
});
