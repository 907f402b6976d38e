import axe from 'axe-core';
import { line, payCash, sentInvoice } from '../api/test/billing/fixtures';
import { addMachine } from '../api/test/machines/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { addWorkOrder } from '../api/test/work-orders/fixtures';
import { button, DESKTOP, expect, field, ok, signUp, signUpOwner, test, text } from './support';
import { follow } from './support/tour';

const LISTS = ['/machines', '/rentals/incoming', '/work-orders', '/payments', '/invoices'];

test('working lists show six rows on a phone, and sortable tables on a desktop', async ({
  server,
  openApp,
}) => {
  const [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  for (let n = 1; n <= 7; n++) {
    const name = `Granite Ridge Earthworks ${n}`;
    const machine = await addListing(owner, { name });
    await rentalIn('active', owner, renter, machine);
    await addWorkOrder(owner, machine, { dueDate: '2099-01-01' });
    const invoice = await sentInvoice(owner, { customerName: name, lines: [line(n, 1234500)] });
    await ok(payCash(owner, invoice, 250000));
  }
  const page = await openApp(owner);
  for (const path of LISTS) {
    await follow(page, path);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(button(page, /Granite Ridge/).nth(5), path).toBeInViewport({ ratio: 1 });
  }

  await page.setViewportSize(DESKTOP);
  await page.evaluate(axe.source);
  for (const path of LISTS) {
    await follow(page, path);
    await expect(page.getByRole('table').getByRole('row'), path).toHaveCount(8);
    const { violations } = await page.evaluate(() => window.axe.run('[role=table]'));
    expect(violations.map(({ id, nodes }) => `${path}: ${id} in ${nodes[0].html}`)).toEqual([]);
  }

  const top = page.getByRole('row').nth(1);
  const heading = page.getByRole('columnheader', { name: 'Total' });
  await heading.click();
  await expect(heading).toHaveAttribute('aria-sort', 'descending');
  await heading.click();
  await expect(top).toContainText('INV-00001');
  await page.reload();
  await expect(heading).toHaveAttribute('aria-sort', 'ascending');
  await top.getByText('INV-00001').click();
  await expect(page).toHaveURL(/invoices\/[\da-f-]{36}/);
});

test('an empty list leads to the archived records that it hides', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  const machine = await addMachine(owner, { name: 'Old roller' });
  const order = `/work-orders/${(await addWorkOrder(owner, machine)).id}`;
  await ok(owner.post(`${order}/cancel`));
  await ok(owner.post(`${order}/archive`));
  await ok(owner.post(`/machines/${machine.id}/archive`));

  const page = await openApp(owner, '/machines');
  await expect(text(page, 'All your machines are archived')).toBeVisible();
  await field(page, 'Search machines').fill('roller');
  await expect(text(page, 'Only archived machines match')).toBeVisible();
  await button(page, 'Show 1 archived machine').click();
  await expect(button(page, /Old roller/)).toContainText('Archived');
  await expect(button(page, 'Status: Archived')).toBeInViewport({ ratio: 1 });

  await follow(page, '/work-orders');
  await button(page, 'Show archived work orders').click();
  await expect(button(page, /Leaking hose/)).toContainText('Archived');
});
