import { defineConfig } from '@playwright/test';

import { launchOptions, PATIENCE } from './test/browser/support/phone.js';
import { directory } from './test/support/environment.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `${directory}/browser`,
  reporter: 'list',
  // The tests share one emulated project and its clock.
  workers: 1,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: PATIENCE },
  use: { launchOptions: launchOptions(), actionTimeout: PATIENCE, screenshot: 'only-on-failure' },
});
