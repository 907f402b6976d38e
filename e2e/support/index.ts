import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { PASSWORD, type Account } from '../../api/test/support/accounts';
import { spawnStandIn, type RemoteStandIn } from '../../api/test/support/stand-in-process';

export * from '../../api/test/support/accounts';
export { expect };

const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Opens the app on a device of its own: signed in as `account`, or signed out. */
type OpenApp = (account?: Account, path?: string, options?: BrowserContextOptions) => Promise<Page>;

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
    const pages: Page[] = [];
    const crashes: string[] = [];
    await use(async (account, path = '/', options = {}) => {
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
      await page.goto(path);
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    await server.setSwitches();
    await server.setClock();
    expect(crashes).toEqual([]);
  },
});
