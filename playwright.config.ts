import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: '100%',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The service worker fetches the whole app, so only the tests that need it allow it.
    serviceWorkers: 'block',
  },
});
