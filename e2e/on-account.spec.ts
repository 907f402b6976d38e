import { accountOf } from '../api/test/billing/accounts';
import { draftInvoice, line } from '../api/test/billing/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { button, expect, field, ok, signUp, signUpOwner, test, text } from './support';

test('a deposit, one transfer and its credit, checked on the customer’s own device', async ({
  server,
  openApp,
}) => {
  const [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  const { customerId } = await rentalIn('approved', owner, renter, await addListing(owner));
  const account = accountOf(owner, customerId);
  const contract = await account.contract(new Date().toISOString().slice(0, 10));
  const bills = [await account.bill(10000), await account.bill(20000)];
  const next = await draftInvoice(owner, { customerId, lines: [line(1, 5710)], taxRatePct: 0 });

  const page = await openApp(owner, `/contracts/${contract.id}`);
  await button(page, 'Take deposit').click();
  await button(page, 'Record deposit').click();
  await expect(text(page, 'Receipt REC-00001')).toBeVisible();

  await page.goto(account.path);
  await button(page, 'Receive money').click();
  await field(page, 'Amount').fill('305.95');
  await expect(text(page, '$24.05 left to pay')).toBeVisible();
  await button(page, 'Adjust').click();
  await field(page, bills[1].number).fill('190');
  await button(page, 'Record receipt').click();
  await expect(text(page, 'It left $30.00 to pay')).toBeVisible();

  await page.goto(`/invoices/${next.id}`);
  await button(page, 'Send').click();
  await expect(text(page, 'their credit of $5.95')).toBeVisible();
  await button(page, 'Send invoice').click();
  await button(page, 'Apply it').click();
  await expect(page.getByTestId('balance')).toContainText('$51.15');

  const rental = `/rentals/${contract.rentals[0].id}`;
  await ok(owner.post(`${rental}/check-out`));
  await ok(owner.post(`/invoices/${(await ok(owner.post(`${rental}/return`))).invoiceId}/send`));
  await page.goto(`/contracts/${contract.id}`);
  // The cached contract shows first, with no invoice for the deposit to pay.
  await expect(button(page, 'Open invoice')).toBeVisible();
  await button(page, 'Settle deposit').click();
  await expect(field(page, 'Hand back')).toHaveValue('390.00');
  await field(page, 'Hand back').fill('350');
  await button(page, 'Confirm settlement').click();
  await expect(text(page, 'Deposit settled')).toBeVisible();
  expect(await account.figures()).toMatchObject({ balance: 8115, credit: 0, deposits: 4000 });
  await page.goto('/');
  await expect(button(page, /^Held for customers: .40/)).toBeVisible();

  const theirs = await openApp(renter);
  await button(theirs, /\$40\.00 in deposits/).click();
  await expect(text(theirs, 'History verified')).toBeVisible();
  await server.sql(`DO $$ BEGIN
    ALTER TABLE held_records DISABLE TRIGGER USER;
    UPDATE held_records SET method = 'cheque' WHERE customer_id = '${customerId}' AND kind = 'returned';
    ALTER TABLE held_records ENABLE TRIGGER USER; END $$`);
  await theirs.reload();
  await expect(text(theirs, 'History does not match')).toBeVisible();
});
