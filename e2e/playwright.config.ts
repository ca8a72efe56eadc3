import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: process.env.TEST_RESULTS ?? '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: CHROMIUM, actionTimeout: 30_000 },
});
