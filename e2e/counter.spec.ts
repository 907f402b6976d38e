import { addDays, formatDay } from '@rigyard/core';
import { addCustomer } from '../api/test/customers/fixtures';
import { addListing } from '../api/test/rentals/fixtures';
import { appFilesKept, button, expect, field, ok, signUpOwner, test, text } from './support';

const today = () => new Date().toISOString().slice(0, 10);
const RATES = { dailyRate: 10000, weeklyRate: 30000, monthlyRate: 90000, listed: false };

/** In a calendar that opens on this month. */
async function pickDay(page, daysAhead: number) {
  const day = addDays(today(), daysAhead);
  const sheet = page.getByRole('dialog').last();
  await expect(button(sheet, 'Next month')).toBeEnabled();
  const cell = button(sheet, formatDay(day, 'dddd D MMMM YYYY'));
  if (!(await cell.count())) await button(sheet, 'Next month').click();
  await cell.click();
}

test('a new walk-in goes from the first call to a completed hire', async ({ server, openApp }) => {
  test.slow();
  const owner = await signUpOwner(server);
  for (const name of ['Digger', 'Dumper', 'Spare digger'])
    await addListing(owner, { ...RATES, name, hourMeter: 1200 });
  const page = await openApp(owner);
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await button(page, name).last().click();
  };

  await test.step('the call', async () => {
    await press('New hire', 'Book');
    await expect(text(page, 'Choose a customer.')).toBeVisible();
    await press(/^Customer/, 'New customer');
    await field(page, 'Name').fill('Hill Groundworks');
    await press('Add customer', /^Last day/);
    await pickDay(page, 7);
    await press(/^Digger/);
    await expect(text(page, '1 week at $300.00 + 1 day at $100.00')).toBeVisible();
    await field(page, 'Add another machine').fill('dump');
    await press(/^Dumper/, 'Change rates');
    await field(page, 'A week').fill('200');
    await press('Add a charge');
    await field(page, 'Description').fill('Delivery');
    await field(page, 'Unit price').fill('50');
    await field(page, 'Order number').fill('PO-771');
    await expect(text(page, '$825.00')).toBeVisible();
    await press('Book');
    await expect(text(page, 'Contract RC-00001')).toBeVisible();
  });

  await test.step('out, with each doubted meter asked about', async () => {
    await press('Check out');
    await field(page, 'Hour meter').first().fill('12000');
    await field(page, 'Hour meter').last().fill('13000');
    await press('Confirm check-out', 'Confirm reading');
    await expect(text(page, /^Dumper: /)).toBeVisible();
    await press('Confirm reading');
  });

  await test.step('extended, swapped, and returned one at a time', async () => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press('Extend', /^New last day/);
    await pickDay(page, 8);
    await expect(page.getByRole('dialog')).toContainText('Adds, before tax$200.00');
    await press('Confirm extension');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press('Swap', 'Digger', /^Spare digger/, 'Confirm swap');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press('Return');
    await page.getByRole('checkbox', { name: 'Dumper' }).click();
    await expect(text(page, 'No invoice is drafted until')).toBeVisible();
    await press('Confirm return');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press('Return', /^Charge up to/);
    await press(formatDay(today(), 'dddd D MMMM YYYY'));
    await expect(page.getByRole('dialog')).toContainText('Draft invoice$275.00');
    await press('Confirm return');
  });

  await test.step('paid', async () => {
    const contract = page.url();
    await press('Open invoice', 'Send', 'Send invoice', /^Record .*payment/, /^Record /);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goto(contract);
    await expect(button(page, /^Dumper/)).toContainText('Completed');
    await expect(page.getByRole('main')).toContainText('Invoiced$275.00');
  });
});

test('a known customer takes a machine within eight taps, and the chart shows it', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  await addCustomer(owner);
  await addListing(owner, RATES);
  const page = await openApp(owner, '/', { viewport: { width: 320, height: 640 } });
  let taps = 0;
  await page.exposeFunction('tapped', () => taps++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.tapped(), true));
  async function search(label: string, typed: string) {
    await field(page, label).click();
    await page.keyboard.type(typed);
  }

  await button(page, 'New hire').click();
  await button(page, /^Customer/).click();
  await search('Search by name or phone', 'acm');
  await button(page, /^Acme/).click();
  await button(page, '1 week').click();
  await search('Find a free machine', 'dig');
  await button(page, /^Mini digger/).click();
  await button(page, 'Book and check out').click();
  await expect(button(page, 'Return')).toBeVisible();
  expect(taps).toBe(8);

  await button(page, 'Back').click();
  await button(page, 'What is free').click();
  await expect(button(page, /^Mini digger: Out · Acme/)).toBeInViewport({ ratio: 1 });
  await button(page, 'Later days').click();
  const gap = button(page, /Start a hire$/).first();
  expect((await gap.boundingBox()).width).toBeGreaterThanOrEqual(44);
  await gap.click();
  await expect(button(page, `First day: ${formatDay(addDays(today(), 7))}`)).toBeVisible();
  await expect(button(page, 'Remove Mini digger')).toBeVisible();
});

test('Today and a running contract are read offline, where booking and billing wait', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const [customer, machine] = [await addCustomer(owner), await addListing(owner, RATES)];
  await addListing(owner, { name: 'Idle roller' });
  const dates = { startDate: addDays(today(), -30), endDate: addDays(today(), -1) };
  await ok(
    owner.post(`${owner.yard}/contracts`, {
      ...dates,
      customerId: customer.id,
      machines: [{ machineId: machine.id }],
      site: 'Mill Lane',
      checkOut: true,
    }),
  );

  const page = await openApp(owner, '/machines', { serviceWorkers: 'allow' });
  await appFilesKept(page);
  for (const name of [
    'Filters',
    'Free on',
    formatDay(today(), 'dddd D MMMM YYYY'),
    'Show free machines',
  ])
    await button(page, name).click();
  await expect(text(page, 'Idle roller')).toBeVisible();
  await expect(text(page, 'Mini digger')).toBeHidden();

  await Promise.all([
    page.waitForEvent('requestfinished', (sent) => sent.url().includes('contracts?view=running')),
    page.goto('/'),
  ]);
  await button(page, 'Overdue hires: 1').click();
  await field(page, 'Search rentals').fill('quay');
  await expect(text(page, 'No rentals match')).toBeVisible();
  await field(page, 'Search rentals').fill('mill');
  await expect(button(page, /^Mini digger/)).toContainText('Overdue');

  await page.context().setOffline(true);
  for (const name of ['Contracts', /^Acme/, 'Bill to a date', 'Draft the invoice'])
    await button(page, name).click();
  await expect(page.getByRole('dialog')).toContainText('Draft invoice$1,320.00');
  await expect(text(page, 'Connect to continue')).toBeVisible();
  for (const name of ['Close', 'Back', 'Back', 'Open menu']) await button(page, name).click();
  await page.getByRole('link', { name: 'Dashboard' }).click();
  await expect(button(page, 'Due to bill: 1')).toBeVisible();
  await button(page, 'New hire').click();
  await expect(text(page, 'Connect to continue')).toBeVisible();
});

test('a machine with a lapsed required check goes out only with a reason', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const [customer, machine] = [
    await addCustomer(owner),
    await addListing(owner, { hourMeter: 1200 }),
  ];
  await ok(
    owner.post(`${owner.yard}/service-plans`, {
      name: 'Safety check',
      type: 'inspection',
      everyHours: 2,
      required: true,
      machineIds: [machine.id],
    }),
  );
  const page = await openApp(
    owner,
    `/contracts/new?customerId=${customer.id}&machineId=${machine.id}`,
  );
  for (const name of ['1 day', 'Check-out details']) await button(page, name).click();
  await field(page, 'Hour meter').fill('1205');
  await button(page, 'Book and check out').click();
  await expect(text(page, 'Check the marked fields.')).toBeVisible();
  await field(page, 'Reason to send it out anyway').fill('Checked on site tomorrow');
  await button(page, 'Book and check out').click();
  await expect(text(page, 'Contract RC-00001')).toBeVisible();
});

test('a swap offers machines of the same type, and the rest of a booking is cancelled at once', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  await addListing(owner, { name: 'Air compressor' });
  const machines = [];
  for (const unitNumber of ['SL-1', 'SL-2', 'SL-3', 'SL-4']) {
    const { id } = await addListing(owner, { name: 'Genie', typeName: 'Scissor lift', unitNumber });
    machines.push({ machineId: id });
  }
  const { id, rentals } = await ok(
    owner.post(`${owner.yard}/contracts`, {
      customerId: (await addCustomer(owner)).id,
      startDate: today(),
      endDate: addDays(today(), 3),
      machines: machines.slice(0, 3),
    }),
  );
  await ok(owner.post(`/rentals/${rentals[0].id}/check-out`));
  const page = await openApp(owner, `/contracts/${id}`);
  await button(page, 'Swap').click();
  await expect(field(page, 'Find a free machine')).toHaveValue('Scissor lift');
  for (const name of [/^SL-4/, 'Confirm swap']) await button(page, name).click();
  await expect(text(page, 'SL-4 · Genie is out')).toBeVisible();
  for (const name of ['Cancel booking', 'Confirm cancellation']) await button(page, name).click();
  for (const unit of [/^SL-2/, /^SL-3/])
    await expect(button(page, unit)).toContainText('Cancelled');
  await expect(button(page, /^SL-4/)).toContainText('Active');
});

test('Close the books bills a running hire through its day, and dates the invoice then', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const through = addDays(today(), -2);
  await ok(
    owner.post(`${owner.yard}/contracts`, {
      customerId: (await addCustomer(owner)).id,
      startDate: addDays(through, -1),
      endDate: today(),
      machines: [{ machineId: (await addListing(owner, RATES)).id }],
      checkOut: true,
    }),
  );
  const page = await openApp(owner, `/close-books?through=${through}`);
  for (const name of [/^RC-00001/, 'Draft the invoice', 'Send', 'Send invoice'])
    await button(page, name).click();
  await button(page, 'Give them the invoice').click();
  await button(page.getByRole('dialog'), 'Copy link').click();
  await expect(text(page, `${server.url}/s/`)).toBeVisible();
  for (const name of ['Close', 'Back']) await button(page, name).click();
  await expect(text(page, 'No drafts, unbilled hires')).toBeVisible();
  expect((await ok(owner.get(`${owner.yard}/invoices`))).items).toMatchObject([
    { issuedOn: through, total: 22000 },
  ]);
});
