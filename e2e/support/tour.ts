import { expect, type Page } from '@playwright/test';
import { addDays } from '@rigyard/core';
import { draftInvoice, payCash, sentInvoice } from '../../api/test/billing/fixtures';
import { addMaintenance } from '../../api/test/machines/fixtures';
import { addListing, rentalIn } from '../../api/test/rentals/fixtures';
import { ok, signUpMember, signUpOwner } from '../../api/test/support/accounts';
import { addWorkOrder } from '../../api/test/work-orders/fixtures';
import { text } from '.';

/** An address, and words that show there only once its data has come. */
export type Stop = [path: string, words: string];

/** A yard with one of everything, whose owner also rents elsewhere, and the screens that show it. */
export async function yardToTour(server: { url: string }) {
  const [owner, other] = await Promise.all([
    signUpOwner(server),
    signUpOwner(server, { name: 'Other Yard' }),
  ]);
  const today = new Date().toISOString().slice(0, 10);
  const mechanic = await signUpMember(server, owner, 'mechanic');
  const machine = await addListing(owner, {
    make: 'Kubota',
    hourMeter: 1200,
    locationText: 'Leeds',
    pin: { latitude: 53.796, longitude: -1.548 },
  });
  const record = await addMaintenance(owner, machine, {
    date: addDays(today, -200),
    nextDueDate: addDays(today, -20),
    hourMeter: 1000,
    cost: 32000,
  });
  const rated = await rentalIn('completed', owner, other, machine);
  await ok(other.post(`/rentals/${rated.id}/rating`, { stars: 4, comment: 'Ran well.' }));
  const approved = await rentalIn('approved', owner, other, machine);
  const crane = await addListing(other, { name: 'Tall crane', category: 'crane' });
  const hired = await rentalIn('completed', other, owner, crane);
  const order = await addWorkOrder(owner, machine, { assigneeUserId: mechanic.id });
  const draft = await draftInvoice(owner);
  const invoice = await sentInvoice(owner);
  await ok(payCash(owner, invoice, 30000));

  const stops: Stop[] = [
    ['/', '$1,015.00'],
    ['/machines', 'Mini digger'],
    ['/machines/due', 'Mini digger'],
    [`/machines/${machine.id}`, 'Added to the fleet'],
    [`/machines/${machine.id}/edit`, 'Mini digger'],
    [`/machines/${machine.id}/maintenance`, 'Oil and filters'],
    [`/machines/${machine.id}/rentals`, 'Approved'],
    [`/machines/${machine.id}/ratings`, 'Ran well.'],
    [`/maintenance/${record.id}`, 'Mini digger'],
    ['/marketplace', 'Tall crane'],
    [`/listings/${crane.id}`, 'Tall crane'],
    [other.yard, 'Other Yard'],
    ['/rentals/incoming', 'Mini digger'],
    ['/rentals/outgoing', 'Tall crane'],
    [`/rentals/${approved.id}`, 'Mini digger'],
    [`/rentals/${rated.id}`, 'Ran well.'],
    [`/rentals/${hired.id}`, 'Tall crane'],
    ['/work-orders', 'Leaking hose'],
    [`/work-orders/${order.id}`, 'Fit new hose'],
    ['/invoices', 'Acme'],
    [`/invoices/${invoice.id}`, '$415.00'],
    [`/invoices/${hired.invoiceId}`, '$715.00'],
    [`/invoices/${draft.id}/edit`, '$715.00'],
    ['/payments', '$1,015.00'],
    [`/statement?customer=${other.id}`, 'INV-00001'],
    ['/ratings', 'Ran well.'],
    ['/team', 'Test mechanic'],
    ['/settings', 'Test Yard'],
    ['/business-details', 'Tax rate'],
    ['/notifications', 'Mini digger'],
  ];
  return { owner, machine, record, stops };
}

/** Follows an address inside the running app, which is far quicker than loading it again. */
export const follow = (page: Page, address: string) =>
  page.evaluate(async (path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
    await new Promise((settled) => requestIdleCallback(settled, { timeout: 200 }));
  }, address);

export async function tour(page: Page, stops: Stop[], atEach: (path: string) => Promise<unknown>) {
  for (const [path, words] of stops) {
    await follow(page, path);
    await expect(text(page, words), path).toBeVisible();
    await atEach(path);
  }
}

export const storageOf = (page: Page) =>
  page.evaluate(() => ({ ...localStorage }) as Record<string, string>);
