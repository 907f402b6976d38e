import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { accountOf } from '../api/test/billing/accounts';
import { draftInvoice, payCash, sentInvoice } from '../api/test/billing/fixtures';
import { addMaintenance, addPlan, sendDocument } from '../api/test/machines/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { addWorkOrder } from '../api/test/work-orders/fixtures';
import { button, expect, ok, signUp, signUpOwner, test } from './support';
import { follow } from './support/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The address of each file in mobile/app, with `:id` for a record. */
const ROUTES = readdirSync(join(__dirname, '../mobile/app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index\.tsx$|\.tsx$/g, '') || '/')
  .map((route) => route.replace('[id]', ':id'));

const routeOf = (path: string) => path.split('?')[0].replace(/[\da-f-]{36}/, ':id');

/** An address, then the buttons there that open a sheet. */
type Visit = [path: string, ...sheets: (string | RegExp)[]];

/** For a moment, only Close works in a new sheet. Several rules pass over what is disabled. */
async function sheetTakesTaps(page: Page) {
  const sheet = page.getByRole('dialog');
  const allWorking = sheet.filter({ hasNot: page.locator('[aria-disabled=true]') });
  const anotherButton = sheet.getByRole('button', { disabled: false }).nth(1);
  await expect(allWorking.or(anotherButton).first()).toBeVisible();
}

async function faultsOf(page: Page, visits: Visit[]) {
  const faults: string[] = [];
  await page.evaluate(axe.source);
  async function check(place: string, within = 'html') {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const found = await page.evaluate(
      async ([within, runOnly]) => {
        const { violations } = await window.axe.run(within, {
          runOnly,
          resultTypes: ['violations'],
        });
        return violations.map(({ id, nodes }) => `${id} in ${nodes[0].html}`);
      },
      [within, WCAG_AA],
    );
    faults.push(...found.map((fault) => `${place}: ${fault}`));
  }
  for (const [path, ...sheets] of visits) {
    await follow(page, path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await check(path);
    for (const name of sheets) {
      await button(page, name).first().click();
      await sheetTakesTaps(page);
      await check(`${path}, ${name}`, '[role=dialog]');
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }
  return faults;
}

test('no screen or sheet breaks a WCAG AA rule that a tool can check', async ({
  server,
  openApp,
}) => {
  test.slow();
  const [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  const machine = await addListing(owner);
  const record = await addMaintenance(owner, machine, {
    date: '2025-01-10',
    nextDueDate: '2025-07-10',
  });
  const plan = await addPlan(owner, [machine], { everyMonths: 6 });
  await ok(sendDocument(owner, machine, { expiresOn: '2025-07-10' }));
  const rated = await rentalIn('completed', owner, renter, machine);
  const rating = await ok(
    renter.post(`/rentals/${rated.id}/rating`, { stars: 4, comment: 'Fine.' }),
  );
  const unrated = await rentalIn('completed', owner, renter, machine);
  const requested = await rentalIn('requested', owner, renter, machine);
  const rental = await rentalIn('approved', owner, renter, machine);
  const order = await addWorkOrder(owner, machine);
  const draft = await draftInvoice(owner);
  const invoice = await sentInvoice(owner, { customerUserId: renter.id });
  await ok(payCash(owner, invoice, 30000));
  const account = accountOf(owner, invoice.customerId);
  const receipt = await ok(account.receive(500, { allocations: [] }));

  const asOwner: Visit[] = [
    ['/'],
    ['/machines', 'Import and export'],
    ['/machines/new', /^Category/],
    ['/machines/due', 'Renew'],
    ['/machines', 'Fleet tools'],
    ['/machines/report'],
    ['/machines/report?view=machines'],
    ['/service-plans'],
    ['/service-plans/new'],
    [`/service-plans/${plan.id}`],
    ['/machines/import'],
    ['/scan'],
    [`/machines/${machine.id}/next`],
    [`/machines/${machine.id}`, 'Archive'],
    [`/machines/${machine.id}/edit`],
    [`/machines/${machine.id}/maintenance`],
    [`/machines/${machine.id}/rentals`, 'Block dates'],
    [`/machines/${machine.id}/ratings`],
    [`/maintenance/new?machineId=${machine.id}`, /^Date/],
    [`/maintenance/${record.id}`],
    ['/rentals/incoming'],
    [`/rentals/${rental.id}`, 'Check out', 'New photos', 'New note'],
    ['/contracts'],
    [`/contracts/new?machineId=${machine.id}`],
    [`/contracts/${rental.contractId}`, 'Extend', 'Bill to a date', 'Hire agreement'],
    [`/contracts/${rental.contractId}/edit`],
    ['/machines/availability'],
    ['/work-orders'],
    ['/work-orders/new', /^Machine/],
    [`/work-orders/${order.id}`],
    [`/work-orders/${order.id}/edit`],
    ['/customers'],
    ['/customers/new'],
    ['/customers/import'],
    [`/customers/${invoice.customerId}`, 'Merge into another'],
    [`/customers/${invoice.customerId}/edit`],
    ['/invoices'],
    ['/invoices/new', 'Choose or add a customer'],
    [
      `/invoices/${invoice.id}`,
      'Record cash payment',
      'Apply credit',
      'Mail',
      'Print or save as PDF',
    ],
    [`/invoices/${draft.id}/edit`],
    ['/payments'],
    ['/payments?view=month'],
    ['/cash-book'],
    ['/balances'],
    ['/chasing', 'Reminder days', 'Mail statements'],
    ['/accountant', 'Invoices for Xero', 'Account names'],
    ['/close-books', /^Close through/],
    [`/receipts/new?customerId=${account.id}`],
    [`/receipts/${receipt.id}`, 'Reverse'],
    ['/held'],
    [`/held/${account.id}`, 'Apply or hand back credit'],
    [`/statement?customer=${renter.id}`],
    ['/ratings', 'Reply', 'Report this rating'],
    ['/team', /^Invite/],
    ['/settings', /^Delete/],
    ['/business-details'],
    ['/saved-charges', 'New saved charge'],
    ['/notifications'],
    ['/waiting'],
    ['/+not-found'],
  ];
  const asRenter: Visit[] = [
    ['/setup'],
    ['/join'],
    [`/rate?token=${(await ok(owner.post(`/invoices/${unrated.invoiceId}/link`))).token}`],
    ['/marketplace', 'Dates', 'Near', 'Max daily rate'],
    [`/ratings/${rating.id}`],
    [`/listings/${machine.id}`],
    [`/listings/${machine.id}/request`],
    [owner.yard],
    ['/rentals'],
    ['/rentals/outgoing'],
    [`/rentals/${requested.id}/edit`],
    [`/rentals/${unrated.id}/rate`],
    [`/invoices/${invoice.id}`, 'Pay by card'],
  ];
  const signedOut: Visit[] = [['/sign-in'], ['/sign-up'], ['/phone'], ['/reset-password']];

  const visited = [...asOwner, ...asRenter, ...signedOut].map(([path]) => routeOf(path));
  expect(new Set(visited)).toEqual(new Set(ROUTES));
  const faults = await Promise.all([
    faultsOf(await openApp(owner), asOwner),
    faultsOf(await openApp(renter), asRenter),
    faultsOf(await openApp(), signedOut),
  ]);
  expect(faults.flat()).toEqual([]);
});
