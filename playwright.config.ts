import { defineConfig } from '@playwright/test';
import { PHONE } from './tests/browser/support/chromium.ts';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: [['list'], ['./tests/browser/support/acceptance-reporter.ts']],
  // The service worker copies the whole app at each test's start, so only the tests about it allow it.
  use: { ...PHONE, serviceWorkers: 'block', actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
