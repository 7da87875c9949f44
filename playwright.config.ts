import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/chromium';

export default defineConfig({
  testDir: 'e2e/web',
  globalSetup: './e2e/web/support/build-once.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
