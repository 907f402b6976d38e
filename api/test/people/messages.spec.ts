import { Events } from '../../src/common/events';
import { Notice } from '../../src/common/notice';
import { Database } from '../../src/database/database';
import { Mailer } from '../../src/messages/mailer';
import { addMachine, addMaintenance, allPages } from '../machines/fixtures';
import {
  clientOf,
  NOW,
  ok,
  refusal,
  signUp,
  signUpMember,
  signUpOwner,
  useServer,
} from '../support';
import { codeIn, newPhone } from './fixtures';
import { useOutsideServers } from './outside-servers';

const PUBLIC_URL = 'https://yard.example';

describe('a live server with mail and texts', () => {
  const outside = useOutsideServers();
  const server = useServer(() => ({ PUBLIC_URL, LOG_LEVEL: 'error', ...outside.settings }));
  const post = (path, body) => clientOf(server).post(path, body);
  const inbox = (account) => ok(account.get('/notifications'));
  const titles = async (account) => (await inbox(account)).items.map(({ title }) => title);
  const mailsTo = async ({ email }) => {
    expect(await server.printed()).toEqual([]);
    return outside.mails.filter(({ to }) => to.includes(email)).map(({ raw }) => raw);
  };
  const notify = (content) =>
    server.app
      .get(Events)
      .publish(
        new Notice({ kind: 'payment', title: 'Paid', body: '$1.00', link: '/', ...content }),
      );

  it('posts a sign-in code to the webhook, and says so when that fails', async () => {
    const phone = newPhone();
    await post('/auth/phone/request', { phone }).expect(204);
    const [{ url, body }] = outside.texts;
    expect([url, body.to]).toEqual(['/texts?key=k', phone]);
    await post('/auth/phone/verify', { phone, code: codeIn(body.text) }).expect(200);
    outside.refusing = true;
    expect(await refusal(post('/auth/phone/request', { phone }))).toEqual([503, 'unavailable']);
  });

  it('takes 60 requests for a text an hour from one address', async () => {
    await server.sql(
      `INSERT INTO attempts VALUES ('texts', '', '127.0.0.60', array_fill($1::timestamptz, '{59}'), $1)`,
      [NOW],
    );
    const ask = () =>
      post('/auth/phone/request', { phone: newPhone() }).set('X-Forwarded-For', '127.0.0.60');
    await ask().expect(204);
    expect((await ask().expect(429)).body.message).toMatch('60 texts an hour');
  });

  it('mails a reset code', async () => {
    const account = await signUp(server);
    const { email } = account;
    await post('/auth/password/request', { email }).expect(204);
    const [mail] = await mailsTo(account);
    expect(mail).toContain('From: Rigyard <rigyard@yard.example>');
    await post('/auth/password/reset', {
      email,
      code: codeIn(mail),
      password: 'another one',
    }).expect(204);
  });

  it('mails an invitation’s link, with a typed name kept out of the headers', async () => {
    const owner = await signUpOwner(server, { name: 'Yard\r\nBcc: spy@example.com' });
    const request = { inviteEmail: 'crew@example.com', role: 'mechanic' };
    const { inviteCode } = await ok(owner.post(`${owner.yard}/memberships`, request));
    const [mail] = await mailsTo({ email: 'crew@example.com' });
    expect(mail).toContain(`${PUBLIC_URL}/join?code=${inviteCode}`);
    expect(mail.split('\r\n\r\n')[0]).not.toMatch(/^Bcc/m);
    expect(outside.mails.map(({ to }) => to)).toEqual([['crew@example.com']]);
  });

  it('tells each side of a rental, from request to reply, and the assignee of their work', async () => {
    const [owner, renter] = [await signUpOwner(server), await signUp(server)];
    const mechanic = await signUpMember(server, owner, 'mechanic');
    const machineId = (await addMachine(owner, { dailyRate: 10000, listed: true })).id;
    const dates = { startDate: '2027-03-10', endDate: '2027-03-10' };
    const rental = `/rentals/${(await ok(renter.post('/rentals', { machineId, ...dates }))).id}`;
    for (const step of ['approve', 'check-out']) await ok(owner.post(`${rental}/${step}`));
    const invoice = `/invoices/${(await ok(owner.post(`${rental}/return`))).invoiceId}`;
    await ok(owner.post(`${invoice}/send`));
    await ok(owner.post(`${invoice}/payments`, { amount: 11000, method: 'cash' }));
    const rating = await ok(renter.post(`${rental}/rating`, { stars: 4 }));
    await ok(owner.put(`/ratings/${rating.id}/reply`, { text: 'Thank you' }));
    await ok(
      owner.post(`${owner.yard}/work-orders`, {
        machineId,
        title: 'Wash',
        assigneeUserId: mechanic.id,
      }),
    );

    const kindsOf = async (account) =>
      new Set((await inbox(account)).items.map(({ kind }) => kind));
    expect(await kindsOf(renter)).toEqual(new Set(['rental', 'invoice', 'payment', 'rating']));
    expect(await kindsOf(owner)).toEqual(new Set(['rental', 'rating']));
    expect(await kindsOf(mechanic)).toEqual(new Set(['workOrder']));
    expect((await mailsTo(renter)).join()).toContain(PUBLIC_URL + invoice);
  });

  it('obeys a toggle in the list and in mail', async () => {
    const account = await signUp(server);
    const to = { userId: account.id };
    const settings = await ok(account.patch('/notification-settings', { payment: false }));
    expect(settings).toMatchObject({ payment: false, rental: true });
    await notify({ to, title: 'Muted' });
    await notify({ to, title: 'Other kind', kind: 'rental' });
    await ok(account.patch('/notification-settings', { payment: true }));
    await notify({ to, title: 'On again' });
    expect(await titles(account)).toEqual(['On again', 'Other kind']);
    expect(await mailsTo(account)).toHaveLength(2);
  });

  it('mails nothing for an action that is undone, and undoes nothing for a mail that fails', async () => {
    const account = await signUp(server);
    const to = { userId: account.id };
    const db = server.app.get(Database);
    const undone = db.transaction(() => notify({ to }).then(() => Promise.reject(new Error('No'))));
    await expect(undone).rejects.toThrow('No');
    expect(await mailsTo(account)).toEqual([]);
    outside.refusing = true;
    await db.transaction(() => notify({ to, title: 'Kept' }));
    expect([await mailsTo(account), await titles(account)]).toEqual([[], ['Kept']]);
  });

  it('marks one or all as read, for their owner only', async () => {
    const [account, other] = [await signUp(server), await signUp(server)];
    for (const title of 'ABC') await notify({ to: { userId: account.id }, title });
    const [, { id }] = await allPages(account, '/notifications', { limit: 1 });
    await other.post('/notifications/read', { id }).expect(204);
    expect((await inbox(account)).unread).toBe(3);
    await account.post('/notifications/read', { id }).expect(204);
    expect((await inbox(account)).items.map(({ read }) => read)).toEqual([false, true, false]);
    await account.post('/notifications/read').expect(204);
    expect((await inbox(account)).unread).toBe(0);
  });

  it('keeps a notification for 180 days', async () => {
    const account = await signUp(server);
    await notify({ to: { userId: account.id } });
    const titlesAt = async (instant) => {
      server.setClock(instant);
      await account.get('/me').expect(200);
      await server.runJobs();
      return titles(account);
    };
    expect(await titlesAt('2027-09-06T12:00:00Z')).toEqual(['Paid']);
    expect(await titlesAt('2027-09-06T12:00:01Z')).toEqual([]);
  });

  it('shows a business’s notifications only while one is its owner or manager', async () => {
    const owner = await signUpOwner(server);
    const manager = await signUpMember(server, owner, 'manager');
    await notify({ to: { businessId: owner.business.id }, byUserId: owner.id });
    expect([await titles(owner), await titles(manager)]).toEqual([[], ['Paid']]);
    await ok(owner.patch(`/memberships/${manager.membership.id}`, { role: 'operator' }));
    expect(await inbox(manager)).toEqual({ items: [], nextCursor: null, unread: 0 });
  });

  it('announces each due item once, by the business’s own day', async () => {
    const owner = await signUpOwner(server, { timeZone: 'America/Chicago' });
    const machine = await addMachine(owner);
    const bodiesAt = async (instant) => {
      server.setClock(instant);
      await server.runJobs();
      return (await inbox(owner)).items.map(({ body }) => body);
    };
    await addMaintenance(owner, machine, { date: '2027-03-01', nextDueDate: '2027-03-25' });
    expect(await bodiesAt('2027-03-11T05:59:00Z')).toEqual([]);
    const first = 'Mini digger: Service due in 14 days.';
    expect(await bodiesAt('2027-03-11T06:00:00Z')).toEqual([first]);
    expect(await bodiesAt('2027-03-30T12:00:00Z')).toEqual([first]);

    await addMaintenance(owner, machine, { date: '2027-03-29', hourMeter: 100, nextDueHours: 120 });
    const both = ['Mini digger: Service due in 20 h.', first];
    expect(await bodiesAt('2027-03-30T13:00:00Z')).toEqual(both);
    await ok(owner.patch(`/machines/${machine.id}`, { hourMeter: 105 }));
    expect(await bodiesAt('2027-03-30T14:00:00Z')).toEqual(both);
  });
});

it.each([
  ['smtp://yard:secret@mail.example:587', true],
  ['smtp://yard:secret@mail.example:587?requireTLS=false', false],
  ['smtp://yard:secret@localhost', false],
  ['smtp://mail.example', false],
])('insists on TLS for %s: %s', (SMTP_URL, requireTLS) => {
  const { transport } = new Mailer({ SMTP_URL }, undefined, { deliveryBy: () => 'sent' });
  expect(transport.options).toMatchObject({ requireTLS });
});

describe('a live server with neither', () => {
  const server = useServer({ PUBLIC_URL });

  it('refuses to pretend, prints nothing, and still gives an invitation to share by hand', async () => {
    const owner = await signUpOwner(server);
    const text = clientOf(server).post('/auth/phone/request', { phone: newPhone() });
    expect((await text.expect(409)).body.message).toMatch('cannot send texts');
    const mail = clientOf(server).post('/auth/password/request', { email: owner.email });
    expect((await mail.expect(409)).body.message).toMatch('cannot send mail');
    expect((await signUpMember(server, owner, 'operator')).membership.status).toBe('active');
    expect(await server.printed()).toEqual([]);
  });
});
