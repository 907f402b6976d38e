import type { Locator } from '@playwright/test';
import { addMachine } from '../api/test/machines/fixtures';
import { button, DESKTOP, expect, field, signUpOwner, test, text } from './support';

test('the drawer leads away from a form only after asking, and covered screens are hidden', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  await addMachine(owner, { name: 'Digger' });
  const page = await openApp(owner, '/machines', { viewport: DESKTOP });
  const section = (name: string) => page.getByRole('link', { name, exact: true });
  await expect(text(page, 'Digger')).toBeVisible();
  await button(page, 'Add machine').click();
  await field(page, 'Name').fill('Half typed');

  await section('Team').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await section('Team').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Team');
  await expect(text(page, 'Digger')).toHaveCount(0);

  await section('Machines').press('Enter');
  await expect(text(page, 'Digger')).toBeVisible();
});

test('the app can be worked by keyboard alone', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  await addMachine(owner, { name: 'Roller' });
  await addMachine(owner, { name: 'Digger' });
  const page = await openApp(owner, '/settings');
  const press = (key: string) => page.keyboard.press(key);
  const section = (name: string) => page.getByRole('link', { name, exact: true });
  const row = (name: string) => page.getByRole('button').filter({ hasText: name });

  /** Every stop on the way must be on show. */
  async function tabTo(control: Locator, key = 'Tab') {
    await expect(control).toBeVisible();
    for (let stops = 0; stops < 40; stops++) {
      if (await control.evaluate((node) => node === document.activeElement)) return;
      await press(key);
      expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    }
    await expect(control).toBeFocused();
  }
  async function use(control: Locator, key?: string) {
    await tabTo(control, key);
    await press('Enter');
  }

  await use(button(page, 'Open menu'));
  await expect(section('Dashboard')).toBeFocused();
  await expect(section('Dashboard')).toHaveCSS('outline-style', 'solid');
  await press('Shift+Tab');
  await expect(section('Settings')).toBeFocused();
  await press('Escape');
  await expect(button(page, 'Open menu')).toBeFocused();
  await press('Enter');
  await use(section('Machines'));
  await expect(page.getByLabel('Sections')).toHaveCount(0);

  await use(button(page, 'Add machine'));
  await tabTo(field(page, 'Name'));
  await page.keyboard.type('Hoist');
  await use(button(page, /^Category/));
  await expect(button(page, 'Close')).toBeFocused();
  await press('Escape');
  await expect(button(page, /^Category/)).toBeFocused();
  await press('Space');
  await use(button(page, 'Crane'));
  await tabTo(field(page, 'Name'), 'Shift+Tab');
  await press('Enter');

  await tabTo(page.getByRole('tab', { name: 'Info' }));
  await press('ArrowRight');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Maintenance');
  await use(button(page, 'Back'), 'Shift+Tab');
  await expect(button(page, 'Add machine')).toBeFocused();

  // The new row is a recycled one, and must still come first.
  await tabTo(row('Hoist'));
  await press('Tab');
  await expect(row('Digger')).toBeFocused();
});

test("the browser's Back and reload ask before typed text is lost", async ({ server, openApp }) => {
  const page = await openApp(await signUpOwner(server), '/machines');
  await button(page, 'Add machine').click();
  await field(page, 'Name').fill('Half typed');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/machines\/new/);

  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Half typed');

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Machines');
  await expect(page).toHaveURL(/machines$/);
});
