import { setTimeout } from 'node:timers/promises';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { DAY_MS } from '@rigyard/core';
import { ok, PASSWORD, type Account } from '../../api/test/support/accounts';
import { spawnStandIn, type RemoteStandIn } from '../../api/test/support/stand-in-process';

export * from '../../api/test/support/accounts';
export { expect };

const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

interface Device extends BrowserContextOptions {
  /** Runs in the page before the app does. */
  beforeLoad?: () => void;
}

/** Opens the app on a device of its own: signed in as `account`, or signed out. */
type OpenApp = (account?: Account, path?: string, device?: Device) => Promise<Page>;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Covered screens stay mounted, so only what shows counts. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();

export async function signIn(page: Page, { email }: { email: string }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Stores what signing in would, on a device that has nothing yet. It spares a test the form. */
async function seedSession(page: Page, account: Account) {
  const me = await ok(account.get('/me'));
  const session = JSON.stringify({ me, businessId: null, offerSetup: false, expired: false });
  await page.addInitScript(
    (stored) => {
      const isApp = window === top && location.protocol === 'http:';
      if (isApp && localStorage.length === 0) Object.assign(localStorage, stored);
    },
    { 'rigyard.token': account.token, 'rigyard/session': session },
  );
}

/** Waits until the service worker, which the test must allow, has all the app's files. */
export const appFilesKept = (page: Page) =>
  page.evaluate(async () => void (await navigator.serviceWorker.ready));

/** Many tests go by the real date, which must not change under them. */
async function passMidnightIfNear() {
  const left = DAY_MS - (Date.now() % DAY_MS);
  if (left < 60_000) await setTimeout(left + 1000);
}

export const test = base.extend<{ openApp: OpenApp }, { server: RemoteStandIn }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await spawnStandIn();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async openApp({ browser, server }, use) {
    await passMidnightIfNear();
    const pages: Page[] = [];
    const crashes: string[] = [];
    await use(async (account, path = '/', { beforeLoad, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        locale: 'en-US',
        timezoneId: 'UTC',
        reducedMotion: 'reduce',
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(String(error)));
      if (account) await seedSession(page, account);
      if (beforeLoad) await page.addInitScript(beforeLoad);
      await page.goto(path);
      await page.locator('h1, [role=heading]').first().waitFor({ state: 'attached' });
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    await server.setSwitches();
    await server.setClock();
    expect(crashes).toEqual([]);
  },
});
