import { reminderMail } from '@rigyard/core';
import { ReminderScheduleService } from '../../src/links/reminders/schedule.service';
import { openAccount } from '../billing/accounts';
import { draftInvoice, line, payCash, reload } from '../billing/fixtures';
import { markVerified } from '../people/fixtures';
import { useOutsideServers } from '../people/outside-servers';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { anotherProcess } from '../support/another-process';
import { mailedAccount, urlIn, visit } from './fixtures';

const outside = useOutsideServers();
const server = useServer(() => ({
  PUBLIC_URL: 'http://yard.example',
  LOG_LEVEL: 'error',
  ...outside.settings,
}));

/** What has arrived since it was last asked. */
const received = () => server.printed().then(() => outside.smtp.mails.splice(0));
const runAt = (instant) => (server.setClock(instant), server.runJobs().then(received));
const pageIn = async (mail) => (await visit(server, new URL(urlIn(mail)).pathname)).text;
const mailed = (path) => server.printed().then(() => ok(owner.get(`${path}/mail`)));
const LATE = { dueDate: '2027-03-08' };

let owner, acme;
async function openYard(details = {}) {
  owner = await signUpOwner(server, details);
  await markVerified(server, owner);
  acme = await mailedAccount(owner);
}
beforeEach(() => openYard());
afterEach(async () => {
  await server.printed();
  for (const table of ['mails', 'reminder_schedules']) await server.sql(`DELETE FROM ${table}`);
});

describe('mail to a customer', () => {
  const draft = () =>
    draftInvoice(owner, { customerId: acme.id, lines: [line(1, 10000, '<b>Hire</b>')] });

  it('goes with Send only when asked, with the figures, a link and a way to reply', async () => {
    await ok(owner.patch(owner.yard, { name: 'Yard\r\nBcc: spy@example.com' }));
    await acme.bill(500);
    const path = `/invoices/${(await draft()).id}`;
    await ok(owner.post(`${path}/send`, { mail: true }));
    const [mail, ...others] = await received();
    expect([mail.to, others]).toEqual([[acme.email], []]);
    const [headers, text, html] = mail.raw.split(/Content-Type: text\/\w+/);
    expect(headers).toContain(`<${owner.email}>`);
    expect(headers).not.toMatch(/^Bcc/m);
    expect(text).toContain('Balance: $110.00');
    expect(html).toContain('&lt;b&gt;Hire');
    expect(await pageIn(mail)).toContain('$110.00 due');
    expect(await mailed(path)).toMatchObject({
      items: [{ kind: 'invoice', to: acme.email, status: 'sent' }],
      openLinks: 1,
      linksAreLocal: false,
    });
  });

  it('leaves the draft as it was when the address is bad or missing, or the sender unverified', async () => {
    const invoice = await draft();
    const send = (mailTo?) => owner.post(`/invoices/${invoice.id}/send`, { mail: true, mailTo });
    await ok(owner.patch(acme.path, { email: '' }));
    for (const address of ['a@b.com\r\nBcc: c@d.com', 'nobody', undefined]) {
      expect(Object.keys((await send(address)).body.fields)).toEqual(['mailTo']);
    }
    await server.sql('UPDATE users SET email_verified = false WHERE id = $1', [owner.id]);
    expect(await refusal(send(acme.email))).toEqual([403, 'not_permitted']);
    expect((await owner.put(`${owner.yard}/reminders`, { days: [1] })).status).toBe(403);
    expect(await reload(owner, invoice)).toEqual(invoice);
  });

  it('carries receipts, credit notes and statements', async () => {
    const invoice = await acme.bill(10000);
    const path = `/invoices/${invoice.id}`;
    await ok(payCash(owner, invoice, 4000));
    await ok(owner.post(`${path}/credits`, { amount: 1000, reason: 'Rain' }));
    const receipt = await ok(acme.receive(900));
    for (const [to, body, says] of [
      [path, { position: 2 }, '$40.00 received'],
      [path, { position: 3 }, '$11.00 credited'],
      [`/receipts/${receipt.id}`, {}, 'Total received: $9.00'],
      [acme.path, {}, '$50.00 owed on 10 Mar 2027'],
    ]) {
      await ok(owner.post(`${to}/mail`, body));
      const [mail] = await received();
      expect(mail.raw).toContain(says);
      expect(await pageIn(mail)).toContain('$50.00');
    }
    expect(await refusal(owner.post(`${path}/mail`, { position: 9 }))).toEqual([400, 'invalid']);
  });

  it('is stopped when its link is revoked before it goes', async () => {
    const path = `/invoices/${(await acme.bill(100)).id}`;
    outside.smtp.reply = () => 451;
    await ok(owner.post(`${path}/mail`, { mailTo: 'wrong@example.com' }));
    expect((await mailed(path)).items[0].status).toBe('queued');
    await ok(owner.delete(`${path}/link`));
    expect(await mailed(path)).toMatchObject({ items: [{ status: 'failed' }], openLinks: 0 });
  });

  it('of any kind is stopped by revoking its own link, and by no other', async () => {
    const invoice = await acme.bill(10000, LATE);
    const path = `/invoices/${invoice.id}`;
    const receipt = await ok(acme.receive(900));
    outside.smtp.reply = () => 451;
    await ok(owner.post(`${path}/remind`));
    await ok(owner.post(`/receipts/${receipt.id}/mail`));
    const afterRevoking = async (record) => {
      await ok(owner.delete(`${record}/link`));
      return (await mailed(path)).items.map(({ kind, status }) => `${kind} ${status}`);
    };
    expect(await afterRevoking(path)).toEqual(['receipt queued', 'reminder failed']);
    expect(await afterRevoking(acme.path)).toEqual(['receipt failed', 'reminder failed']);
  });
});

describe('chasing', () => {
  it('asks for what is owed when the reminder leaves, and stops once that is nothing', async () => {
    const [part, whole] = [await acme.bill(10000), await acme.bill(20000)];
    outside.smtp.reply = () => 451;
    for (const { id } of [part, whole]) await ok(owner.post(`/invoices/${id}/remind`));
    await received();
    await ok(payCash(owner, part, 4000));
    await ok(payCash(owner, whole, 22000));
    outside.smtp.reply = () => undefined;
    const mails = await runAt('2027-03-10T12:01:00Z');
    expect(mails).toHaveLength(1);
    expect(mails[0].raw).toContain('$70.00 owed');
    expect(mails[0].raw).not.toContain('110.00');
    expect((await mailed(`/invoices/${whole.id}`)).items[0].problem).toContain('Nothing was owed');
    expect(await refusal(owner.post(`/invoices/${whole.id}/remind`))).toEqual([409, 'wrong_state']);
  });

  it('does not ask for money that has arrived and is held as credit', async () => {
    const path = `/invoices/${(await acme.bill(10000, LATE)).id}`;
    outside.smtp.reply = () => 451;
    await ok(owner.post(`${path}/remind`));
    await received();
    await ok(acme.receive(11000, { allocations: [] }));
    outside.smtp.reply = () => undefined;
    expect(await runAt('2027-03-10T12:01:00Z')).toEqual([]);
    expect((await mailed(path)).items[0].status).toBe('failed');
    expect(await refusal(owner.post(`${path}/remind`))).toEqual([409, 'wrong_state']);
    const run = await ok(owner.post(`${owner.yard}/remind`, { customerIds: [acme.id] }));
    expect(run.queued).toBe(0);
  });

  it('tells of a card payment that is under way', async () => {
    const invoice = await acme.bill(10000);
    const invoices = [{ ...invoice, pending: 4000 }];
    const { text } = reminderMail({ ...invoice, invoices, credit: 0, today: '2027-03-10' }, '');
    expect(text).toContain('$40.00 is under way');
  });

  it('lists the overdue, largest first, and mails each of them once', async () => {
    const silent = await openAccount(owner, 'No Address');
    await silent.bill(90000, LATE);
    for (const fields of [LATE, LATE, {}]) await acme.bill(10000, fields);
    await (await mailedAccount(owner, 'Prompt')).bill(100);
    const customerIds = [acme.id, silent.id];
    expect(await ok(owner.post(`${owner.yard}/remind`, { customerIds }))).toEqual({
      queued: 1,
      withoutAddress: ['No Address'],
    });
    expect((await received()).map(({ raw }) => raw)).toEqual([
      expect.stringContaining('$220.00 owed'),
    ]);

    const list = (query) => ok(owner.get(`${owner.yard}/overdue-customers?${query}`));
    const { items, nextCursor } = await list('limit=1');
    expect([...items, ...(await list(`cursor=${nextCursor}`)).items]).toMatchObject([
      { id: silent.id, overdue: 99000, lastReminder: null },
      { id: acme.id, overdue: 22000, invoiceCount: 2, lastReminder: { status: 'sent' } },
    ]);

    expect((await ok(owner.post(`${owner.yard}/mail-statements`))).queued).toBe(2);
    expect((await received()).find(({ to }) => to[0] === acme.email).raw).toContain('$330.00 owed');

    await ok(owner.post(`${acme.path}/merge`, { intoId: silent.id }));
    expect((await list('')).items).toMatchObject([
      { id: silent.id, overdue: 121000, lastReminder: { status: 'sent' } },
    ]);
  });
});

describe('automatic reminders', () => {
  const choose = (...days) => ok(owner.put(`${owner.yard}/reminders`, { days }));

  it('go once, on the business’s own morning, across two processes and a restart', async () => {
    await openYard({ timeZone: 'Pacific/Auckland' });
    const [invoice] = [await acme.bill(10000, LATE), await acme.bill(10000, LATE)];
    await ok(payCash(owner, invoice, 4000));
    await choose(3, 10);
    // In Auckland, 08:59 and 09:00 on the 11th.
    expect(await runAt('2027-03-10T19:59:00Z')).toEqual([]);
    server.setClock('2027-03-10T20:00:00Z');
    for (const expected of [['$180.00 owed on 11 Mar 2027'], []]) {
      const started = await anotherProcess(server);
      await Promise.all(
        [server.app, started].map((app) => app.get(ReminderScheduleService).runDue()),
      );
      const mails = await received().finally(() => started.close());
      expect(mails.map(({ raw }) => raw)).toEqual(
        expected.map((words) => expect.stringContaining(words)),
      );
    }
    expect(await runAt('2027-03-16T20:00:00Z')).toEqual([]);
    // The server was off on the tenth day.
    expect(await runAt('2027-03-19T20:00:00Z')).toHaveLength(1);
    expect(await runAt('2027-03-20T20:00:00Z')).toEqual([]);
  });

  it('are off until chosen, and spare the exempt, those who have paid and a suspended business', async () => {
    const [exempt, paid, inCredit] = await Promise.all(
      ['Exempt', 'Paid', 'Credit'].map((name) => mailedAccount(owner, name)),
    );
    for (const account of [acme, exempt, paid, inCredit]) await account.bill(10000, LATE);
    await ok(owner.put(`${exempt.path}/reminders`, { automatic: false }));
    await ok(paid.receive(11000));
    await ok(inCredit.receive(11000, { allocations: [] }));
    expect(await runAt('2027-03-10T12:00:00Z')).toEqual([]);

    await choose(1);
    const suspend = (reason) =>
      server.sql('UPDATE businesses SET suspended_for = $1 WHERE id = $2', [
        reason,
        owner.business.id,
      ]);
    await suspend('Spam');
    expect(await runAt('2027-03-10T13:00:00Z')).toEqual([]);
    await suspend(null);
    expect((await runAt('2027-03-10T14:00:00Z')).map(({ to }) => to)).toEqual([[acme.email]]);
  });
});
