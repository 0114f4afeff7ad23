import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './test/browser/support/chromium';
import {TEST_TIMEZONE} from './test/browser/support/testTime';

// Workers inherit this value, so that runs side by side do not delete each other's output.
process.env.LIDWELL_TEST_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  outputDir: `test-results/${process.env.LIDWELL_TEST_RUN}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    // Fits two phones at their full height beside the panels.
    viewport: {width: 1440, height: 960},
    locale: 'en-US',
    timezoneId: TEST_TIMEZONE,
    screenshot: 'only-on-failure',
  },
});
