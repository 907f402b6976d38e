import { addMachine } from '../api/test/machines/fixtures';
import { button, expect, field, PASSWORD, signUpOwner, test, text } from './support';

test('check 1: a new account sets up its business, and sees zeros and a call to add a machine', async ({
  openApp,
}) => {
  const page = await openApp(undefined, '/sign-up');
  await field(page, 'Your name').fill('New Owner');
  await field(page, 'Email').fill('first-business@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await field(page, 'Business name').fill('North Yard');
  await field(page, 'Tax rate').fill('31');
  await button(page, 'Create business').click();
  await expect(text(page, 'Enter at most 30.')).toBeVisible();
  await field(page, 'Tax rate').fill('10');
  await button(page, 'Create business').click();

  await expect(text(page, '$0.00')).toBeVisible();
  for (const tile of ['Available', 'Rented', 'Open work orders', 'Overdue invoices']) {
    await expect(button(page, `${tile}: 0`)).toBeVisible();
  }
  await button(page, 'Add your first machine').click();
  await expect(page).toHaveURL(/machines\/new/);
});

test('each tile opens its filtered list', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  await Promise.all(Array.from({ length: 16 }, () => addMachine(owner)));
  const page = await openApp(owner);
  for (const [tile, address] of [
    [/^Collected this month/i, /payments\?from=.*-01&to=/],
    ['Available: 16', /machines\?status=available/],
    ['Rented: 0', /machines\?status=rented/],
    ['Rental requests: 0', /rentals\/incoming\?state=requested/],
    ['Open work orders: 0', /work-orders\?state=unfinished/],
    ['Overdue invoices: 0', /invoices\?state=overdue/],
    ['Service due: 0', /machines\/due/],
  ]) {
    await button(page, tile).click();
    await expect(page).toHaveURL(address);
    await page.goBack();
  }

  await test.step('a list left half-way down starts at its top under another filter', async () => {
    await page.goto('/machines');
    await button(page, /Mini digger/)
      .first()
      .hover();
    await page.mouse.wheel(0, 900);
    await expect(button(page, 'Filters')).not.toBeInViewport();
    await button(page, 'Open menu').click();
    await page.getByRole('link', { name: 'Dashboard' }).click();
    await button(page, 'Available: 16').click();
    await expect(button(page, 'Status: Available')).toBeInViewport();
  });
});
