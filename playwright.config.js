import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/browser/support/phone.js';
import { directory } from './test/support/environment.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `${directory}/browser`,
  reporter: 'list',
  // The tests share one emulated project and its clock.
  workers: 1,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 25_000, screenshot: 'only-on-failure' },
});
