import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { payCash, sentInvoice } from '../api/test/billing/fixtures';
import { addMaintenance } from '../api/test/machines/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { addWorkOrder } from '../api/test/work-orders/fixtures';
import { expect, ok, signUp, signUpOwner, test } from './support';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function faultsAt(page: Page, paths: string[]) {
  const faults: string[] = [];
  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    // The app has no frames, which is all that the slower default mode is for.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_AA)
      .analyze();
    faults.push(...violations.map(({ id, nodes }) => `${path}: ${id} in ${nodes[0].html}`));
  }
  return faults;
}

test('the main screens break none of the WCAG AA rules that a tool can check', async ({
  server,
  openApp,
}) => {
  test.slow();
  const [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  const machine = await addListing(owner);
  await addMaintenance(owner, machine, { date: '2025-01-10', nextDueDate: '2025-07-10' });
  const rated = await rentalIn('completed', owner, renter, machine);
  await ok(renter.post(`/rentals/${rated.id}/rating`, { stars: 4, comment: 'Fine.' }));
  const rental = await rentalIn('approved', owner, renter, machine);
  const order = await addWorkOrder(owner, machine);
  const invoice = await sentInvoice(owner);
  await ok(payCash(owner, invoice, 30000));

  const paths = [
    '/',
    '/machines',
    '/machines/new',
    `/machines/${machine.id}`,
    `/machines/${machine.id}/maintenance`,
    `/machines/${machine.id}/rentals`,
    '/marketplace',
    `/listings/${machine.id}`,
    `/rentals/${rental.id}`,
    `/work-orders/${order.id}`,
    '/invoices/new',
    `/invoices/${invoice.id}`,
    '/payments',
    '/ratings',
    owner.yard,
    '/team',
    '/settings',
  ];
  expect(await faultsAt(await openApp(owner), paths)).toEqual([]);
  expect(await faultsAt(await openApp(), ['/sign-in'])).toEqual([]);
});
