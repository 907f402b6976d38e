import axe from 'axe-core';
import { draftInvoice, line, payCash } from '../api/test/billing/fixtures';
import { hireBill, linkTo, mailedAccount, urlIn } from '../api/test/links/fixtures';
import { startMailServer } from '../api/test/people/outside-servers';
import { spawnStandIn } from '../api/test/support/stand-in-process';
import { test as base, button, expect, field, ok, PASSWORD, signUpOwner, text } from './support';

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const smtp = await startMailServer();
      const server = await spawnStandIn({ SMTP_URL: `smtp://${smtp.address}` });
      await use({ ...server, smtp });
      await server.close();
      await smtp.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test.beforeEach(({ server }) => server.setClock('2027-03-10T12:00:00Z'));

test('a mailed invoice opens signed out, stays true, is chased, and warns when altered', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { mails } = server.smtp;
  const owner = await signUpOwner(server);
  await ok(owner.patch(owner.yard, { howToPay: 'Transfer to 12-3456', address: '1 Quarry Road' }));
  const acme = await mailedAccount(owner);
  const lines = [line(2, 5000, 'Mini excavator, by the day')];
  const invoice = await draftInvoice(owner, { customerId: acme.id, lines });
  const path = `/invoices/${invoice.id}`;

  const app = await openApp(owner, path);
  await button(app, 'Send').click();
  await app.getByRole('switch', { name: 'Mail it too' }).click();
  await field(app, 'Mail to').fill('nobody');
  await button(app, 'Send invoice').click();
  await expect(field(app, 'Mail to')).toHaveAttribute('aria-invalid', 'true');
  await field(app, 'Mail to').fill('');
  await button(app, 'Send invoice').click();
  await expect(text(app, 'Mail sent')).toBeVisible();
  await expect(text(app, 'links open only on this computer')).toBeVisible();
  expect(mails.map(({ to }) => to)).toEqual([[acme.email]]);
  await button(app, 'Copy link').click();
  await expect(text(app, `${server.url}/s/`)).toBeVisible();
  await button(app, 'Print or save as PDF').click();
  await app.getByRole('switch', { name: 'Add a QR code' }).click();
  await expect(app.getByRole('switch', { name: 'Add a QR code' })).toBeChecked();
  await button(app, 'Print').click();
  await expect(app.frameLocator('iframe').locator('.online svg')).toBeAttached();

  const url = urlIn(mails[0]);
  const viewport = { width: 320, height: 640 };
  const plain = await openApp(undefined, url, { viewport, javaScriptEnabled: false });
  await expect(text(plain, '$110.00 due by 24 Mar 2027')).toBeVisible();
  await expect(text(plain, 'Not checked by this browser')).toBeVisible();

  await ok(payCash(owner, invoice, 4000));
  await ok(owner.post(`${path}/credits`, { amount: 1000, reason: 'Rained off' }));
  const page = await openApp(undefined, url, { viewport });
  const verdict = page.getByRole('status');
  await expect(verdict).toContainText('History verified');
  for (const words of ['$59.00 due', 'Payment · Cash', 'Rained off', 'Transfer to 12-3456']) {
    await expect(text(page, words)).toBeVisible();
  }
  await page.evaluate(axe.source);
  expect(await page.evaluate(async () => (await window.axe.run()).violations)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await server.setClock('2027-03-26T12:00:00Z');
  await app.goto('/chasing');
  await app.getByRole('checkbox', { name: /Acme/ }).click();
  await button(app, 'Remind 1 customer').click();
  await button(app, 'Send mail').click();
  await expect(text(app, 'Reminded 26 Mar 2027')).toBeVisible();
  await expect.poll(() => mails[1]?.raw).toContain('$59.00 owed');
  await button(app, 'Reminder days').click();
  await app.getByRole('checkbox', { name: /7 days overdue/ }).click();
  await button(app, 'Save').click();
  await expect(text(app, 'Reminders go on day 7')).toBeVisible();

  await page.route(url, async (route) => {
    const body = (await (await route.fetch()).text()).replace('$59.00 due', '$95.00 due');
    await route.fulfill({ body, contentType: 'text/html' });
  });
  await page.reload();
  await expect(verdict).toContainText('shows something other than the record');
  await page.unroute(url);

  await server.sql(`DO $$ BEGIN
    SET LOCAL session_replication_role = replica;
    UPDATE invoice_entries SET amount = 400 WHERE invoice_id = '${invoice.id}' AND kind = 'payment';
  END $$`);
  await page.reload();
  await expect(button(page, 'Print or save as PDF')).toBeVisible();
  await expect(verdict).toContainText('Entry 2 does not match its seal.');
});

test('a bill’s link leads through signing up to rating the hire', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  const bill = await hireBill(owner, await mailedAccount(owner));
  await ok(payCash(owner, bill, bill.total));
  const page = await openApp(undefined, (await linkTo(owner, `/invoices/${bill.id}`)).url);
  await page.getByRole('link', { name: 'Rate this hire' }).click();
  await expect(text(page, 'to rate your hire')).toBeVisible();
  await page.getByRole('link', { name: 'Sign up' }).click();
  await expect(button(page, 'Sign up')).toBeVisible();
  await field(page, 'Your name').fill('Site Foreman');
  await field(page, 'Email').last().fill('foreman@example.com');
  await field(page, 'Password').last().fill(PASSWORD);
  await button(page, 'Sign up').click();
  await page.getByRole('radio', { name: /^4 stars/ }).click();
  await button(page, 'Send rating').click();
  await expect(text(page, 'Your rating')).toBeVisible();
  expect((await ok(owner.get(`${owner.yard}/ratings?counter=true`))).items[0].stars).toBe(4);
});
