import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { line, payCash, reload, reverse, sentInvoice } from '../api/test/billing/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import {
  button,
  expect,
  field,
  ok,
  signUp,
  signUpMember,
  signUpOwner,
  test,
  text,
} from './support';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

const sheet = (page: Page) => page.getByRole('dialog').last();

async function recordCash(page: Page, amount: string) {
  await button(page, 'Record cash payment').click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Record payment').click();
}

test('a rental is invoiced, mistyped, corrected, paid by card and its deposit returned', async ({
  server,
  openApp,
}) => {
  const [owner, renter] = [await signUpOwner(server), await signUp(server)];
  const rental = await rentalIn('returned', owner, renter, await addListing(owner));
  const path = `/invoices/${rental.invoiceId}`;
  const yard = await openApp(owner, path);

  await test.step('the draft shows how 715.00 arises', async () => {
    await expect(text(yard, /^Subtotal\$650.00Tax \(10%\)\$65.00Total\$715.00/)).toBeVisible();
    await button(yard, 'Send').click();
    await button(yard, 'Send invoice').click();
    await expect(text(yard, 'History verified')).toBeVisible();
  });

  await test.step('30.00 is keyed by mistake and reversed', async () => {
    await recordCash(yard, '30');
    await expect(shown(yard, 'balance')).toContainText('$685.00');
    await button(yard, 'Reverse').click();
    await expect(shown(yard, 'effect')).toContainText('$685.00 → $715.00');
    await field(yard, 'Reason').fill('Keyed 30 for 300');
    await button(yard, 'Reverse payment').click();
    await expect(text(yard, /^Reversed$/)).toBeVisible();
    await expect(button(yard, 'Reverse')).toHaveCount(0);
  });

  await test.step('300.00 in cash leaves 415.00, and 500.00 is refused', async () => {
    await recordCash(yard, '300');
    await expect(sheet(yard)).toBeHidden();
    await expect(shown(yard, 'balance')).toContainText('$415.00');
    await expect(text(yard, /^Partially paid$/)).toBeVisible();
    await recordCash(yard, '500');
    await expect(text(yard, 'more than the balance, which is now $415.00')).toBeVisible();
    await expect(field(yard, 'Amount')).toHaveValue('500');
  });

  const site = await openApp(renter, path);

  await test.step('a declined card changes nothing, and a good one completes the rental', async () => {
    await expect(text(site, 'Includes deposit')).toBeVisible();
    await button(site, 'Pay by card').click();
    await field(site, 'Card number').fill('4000 0000 0000 0002');
    await button(site, 'Pay $415.00').click();
    await expect(sheet(site)).toContainText('The card was declined. Nothing was charged.');
    await button(site, /4242 4242 4242 4242/).click();
    await button(site, 'Pay $415.00').click();
    await expect(site).toHaveURL(`/rentals/${rental.id}/rate`);
    expect((await ok(renter.get(`/rentals/${rental.id}`))).state).toBe('completed');
    expect((await ok(renter.get(path))).state).toBe('paid');
  });

  await test.step('the deposit goes back with its tax', async () => {
    await yard.goto('/');
    await button(yard, /Deposit \$200.00, before tax/).click();
    // The cached invoice shows first, and a sheet opened on that one rightly asks again.
    await expect(shown(yard, 'history')).toContainText('Test card, no money moved');
    await button(yard, 'Settle deposit').click();
    await expect(shown(yard, 'effect')).toContainText('Refund · Card$220.00');
    await button(yard, 'Confirm settlement').click();
    await expect(text(yard, 'Credit note CN-00001')).toBeVisible();
  });

  await test.step('both sides read the same history under the same seal', async () => {
    await site.goto(path);
    for (const page of [yard, site]) {
      await expect(shown(page, 'history')).toContainText(
        /Invoice sent\$715.00.*−\$30.00.*Keyed 30 for 300.*−\$300.00.*Card−\$415.00.*Test card, no money moved.*CN-00001−\$220.00.*Refund · Card\$220.00.*Balance \$0.00$/,
      );
      await expect(shown(page, 'balance')).toContainText('$0.00');
      await expect(text(page, /Deposit to settle|Includes deposit/)).toBeHidden();
    }
    const seal = await text(yard, /^Seal /).innerText();
    await expect(text(site, seal)).toBeVisible();

    await site.goto('/payments');
    await expect(shown(site, 'totals')).toContainText('You paid$495.00');
    await expect(text(site, 'Not counted')).toBeVisible();
  });
});

test('an invoice with a payment cannot be voided; once reversed it is voided and reissued', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const page = await openApp(owner, '/invoices');
  await button(page, 'New invoice').click();
  await field(page, 'Customer name').fill('Acme');
  await field(page, 'Description').fill('Labour');
  await field(page, 'Unit price').fill('200');
  await field(page, 'Tax rate').fill('8.87');
  await expect(text(page, '$217.74')).toBeVisible();
  await button(page, 'Save draft').click();
  await button(page, 'Send').click();
  await button(page, 'Send invoice').click();
  await recordCash(page, '100');
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Void').click();
  await expect(sheet(page)).toContainText('cannot be voided: $100.00 has been paid');
  await expect(button(page, 'Void invoice')).toHaveCount(0);
  await button(page, 'Back to the invoice').click();

  await button(page, 'Reverse').click();
  await field(page, 'Reason').fill('Bounced');
  await button(page, 'Reverse payment').click();
  await button(page, 'Void').click();
  await expect(shown(page, 'effect')).toContainText('$217.74 → $0.00');
  await button(page, 'Void invoice').click();
  await button(page, 'Reissue').click();
  await button(page, 'Make the draft').click();
  await field(page, 'Unit price').fill('50');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'balance')).toContainText('$54.44');
  await expect(text(page, 'Replaces INV-00001')).toBeVisible();
});

test('a payment keeps its input offline, counts once after a lost reply, and tampering shows', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const invoice = await sentInvoice(owner);
  const page = await openApp(owner, `/invoices/${invoice.id}`);
  await expect(text(page, 'History verified')).toBeVisible();

  await server.setSwitches({ offline: true });
  await recordCash(page, '415');
  await expect(sheet(page)).toContainText('Connect to continue');
  await expect(field(page, 'Amount')).toHaveValue('415');

  await server.setSwitches();
  await expect(sheet(page)).toContainText('The connection is back');
  await server.setSwitches({ loseReplies: 99 });
  await button(page, 'Record payment').click();
  await expect.poll(async () => (await reload(owner, invoice)).paid).toBe(41500);
  await expect(sheet(page)).toContainText('may or may not be saved');
  await expect(button(page, 'Record payment')).toBeDisabled();
  await server.setSwitches();
  await expect(sheet(page)).toBeHidden();
  await expect(shown(page, 'balance')).toContainText('$300.00');
  expect((await reload(owner, invoice)).payments).toHaveLength(1);

  await server.sql(`DO $$ BEGIN
    SET LOCAL session_replication_role = replica;
    UPDATE invoice_entries SET amount = 4150 WHERE invoice_id = '${invoice.id}' AND kind = 'payment';
  END $$`);
  await page.reload();
  await expect(text(page, 'Entry 2 does not match its seal.')).toBeVisible();
  await expect(text(page, 'History verified')).toBeHidden();

  const mechanic = await signUpMember(server, owner, 'mechanic');
  await expect(
    text(await openApp(mechanic, `/invoices/${invoice.id}`), 'Not permitted'),
  ).toBeVisible();
});

test('the list, ledger, export, month end and statement agree', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  const late = await sentInvoice(owner, { dueDate: '2020-01-01' });
  const other = await sentInvoice(owner, { customerName: 'Borealis', lines: [line(2, 4000)] });
  await ok(payCash(owner, late, 30000, { method: 'bank_transfer' }));
  await ok(reverse(owner, await ok(payCash(owner, other, 8800))));
  await ok(payCash(owner, other, 3800));

  const page = await openApp(owner, '/invoices?state=overdue');
  await expect(shown(page, 'totals')).toContainText('$415.001 invoice listed$415.00 overdue');
  await button(page, 'State: Overdue').click();
  await button(page, 'All states').click();
  await expect(shown(page, 'totals')).toContainText('Outstanding$465.002 invoices');
  await field(page, 'Search invoices').fill('bore');
  await expect(shown(page, 'totals')).toContainText('Outstanding$50.001 invoice');

  await page.goto('/payments');
  await expect(shown(page, 'totals')).toContainText('Collected$338.00');
  await button(page, 'Method').click();
  await button(page, 'Cash').click();
  await expect(shown(page, 'totals')).toContainText('Collected$38.00');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/-?\d+\.00\b/g).sort()).toEqual(['-88.00', '38.00', '88.00']);

  await page.getByRole('tab', { name: 'Month end' }).click();
  await expect(shown(page, 'summary')).toContainText(
    'Invoiced$803.00Less credited$0.00Less collected$338.00Outstanding$465.00Tax$73.00',
  );
  await button(page, 'Previous month').click();
  await expect(shown(page, 'summary')).toContainText('Invoiced$0.00');
  await button(page, 'Next month').click();
  await button(page, 'Unpaid invoices').click();
  await expect(shown(page, 'totals')).toContainText('Outstanding$465.002 invoices');
  await page.goto('/statement');
  await expect(page.getByRole('tab', { name: 'Statements', selected: true })).toBeVisible();
  await button(page, /^Borealis/).click();
  await expect(text(page, /^Closing balance\$50.00$/)).toBeVisible();
});

test('an earlier customer is suggested, however far down the list', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  const firstPage = Array.from({ length: 50 }, (_, at) => `Acme ${at}`);
  for (const customerName of [...firstPage, 'Zenith Paving']) {
    await sentInvoice(owner, { customerName });
  }

  const page = await openApp(owner, '/invoices/new');
  await field(page, 'Customer name').fill('zen');
  await page.getByText('Zenith Paving').click();
  await expect(field(page, 'Customer name')).toHaveValue('Zenith Paving');
});
