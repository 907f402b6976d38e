import { sentInvoice } from '../api/test/billing/fixtures';
import { addCustomer } from '../api/test/customers/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { button, expect, field, ok, signUp, signUpOwner, test, text } from './support';

test('a customer is found or added from an invoice, and is still there with no signal', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  await addCustomer(owner, {
    name: 'École Rive',
    phone: '555 0142',
    address: '1 Hill Rd',
    taxRatePct: 0,
    daysToPay: 30,
  });
  await ok(
    owner.post(`${owner.yard}/saved-charges`, { description: 'Delivery', unitPrice: 10000 }),
  );

  const page = await openApp(owner, '/invoices/new');
  await button(page, 'Choose or add a customer').click();
  await button(page, 'New customer').click();
  await field(page, 'Name').fill('Walk-in');
  await button(page, 'Add customer').click();
  await expect(field(page, 'Customer name')).toHaveValue('Walk-in');

  await button(page, 'Choose or add a customer').click();
  await button(page, 'New customer').click();
  await field(page, 'Phone').fill('5550142');
  await expect(text(page, 'Already a customer?')).toBeVisible();
  await button(page, /^École Rive/).click();
  await expect(field(page, 'Address and tax number')).toHaveValue('1 Hill Rd');
  await button(page, 'Add saved charge').click();
  await button(page, /^Delivery/).click();
  await button(page, 'Save draft').click();
  await button(page, 'Send').click();
  await button(page, 'Send invoice').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const copied = page.waitForResponse(/customers\?limit/);
  await page.goto('/customers');
  await (await copied).finished();
  await expect(text(page, '$100.00')).toBeVisible();
  await server.setSwitches({ offline: true });
  await field(page, 'Search customers').fill('ecole');
  await expect(text(page, 'Walk-in')).toBeHidden();
  await text(page, 'École Rive').click();
  await expect(text(page, 'Exempt')).toBeVisible();
});

test('typing another name on a reissued invoice lets go of its account', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const renter = await signUp(server, 'Rita');
  await rentalIn('approved', owner, renter, await addListing(owner));
  const { id } = await sentInvoice(owner, { customerUserId: renter.id });
  await ok(owner.post(`/invoices/${id}/void`, { reason: 'Wrong customer' }));
  const draft = await ok(owner.post(`/invoices/${id}/reissue`));

  const page = await openApp(owner, `/invoices/${draft.id}/edit`);
  await expect(text(page, 'The account of Rita sees it')).toBeVisible();
  await field(page, 'Customer name').fill('Other');
  await button(page, 'Save draft').click();
  await expect(button(page, 'Send')).toBeVisible();
  expect(await ok(owner.post(`/invoices/${draft.id}/send`))).toMatchObject({
    customerName: 'Other',
    accountUserId: null,
  });
});
