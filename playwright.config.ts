import { defineConfig } from '@playwright/test';

import { browserOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'app', testIgnore: 'newcomer.spec.ts' },
    { name: 'newcomer', testMatch: 'newcomer.spec.ts', workers: 1 },
  ],
  use: {
    viewport: { width: 360, height: 740 },
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: browserOptions(),
  },
});
