import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  // A test often waits, as for a button that has only just appeared.
  // A percentage would also count the cores that this process may not use.
  workers: Math.ceil(availableParallelism() * 1.5),
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000, toPass: { timeout: 30_000 } },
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
