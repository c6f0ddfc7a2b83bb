import { defineConfig } from '@playwright/test';

import { getContextOptions, getLaunchOptions } from './dev/browser/browserOptions.js';
import { getTestPorts } from './dev/launcher/environment.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...getContextOptions(getTestPorts()),
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
