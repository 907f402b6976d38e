import { Events } from '../../src/common/events';
import { Notice } from '../../src/common/notice';
import { Database } from '../../src/database/database';
import { addMachine, addMaintenance, allPages } from '../machines/fixtures';
import { clientOf, ok, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { codeIn, markVerified, newPhone } from './fixtures';
import { useOutsideServers } from './outside-servers';

const PUBLIC_URL = 'https://yard.example';

describe('a live server with mail and texts', () => {
  const outside = useOutsideServers();
  const server = useServer(() => ({ PUBLIC_URL, LOG_LEVEL: 'error', ...outside.settings }));
  const inbox = (account) => ok(account.get('/notifications'));
  const titles = async (account) => (await inbox(account)).items.map(({ title }) => title);
  const mailsTo = async ({ email }) => {
    expect(await server.printed()).toEqual([]);
    return outside.smtp.mails.filter(({ to }) => to.includes(email)).map(({ raw }) => raw);
  };
  let businessId;
  beforeAll(async () => void (businessId = (await signUpOwner(server)).business.id));
  const signUpVerified = async () => markVerified(server, await signUp(server));
  const notify = (content) =>
    server.app.get(Events).publish(
      new Notice({
        kind: 'payment',
        businessId,
        title: 'Paid',
        body: '$1.00',
        link: '/',
        ...content,
      }),
    );

  it('tells each side of a rental, from request to reply, and the assignee of their work', async () => {
    const [owner, renter] = [await signUpOwner(server), await signUpVerified()];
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

    await ok(owner.put(`/ratings/${rating.id}/reply`, { text: 'Thanks' }));
    await ok(renter.patch(`/ratings/${rating.id}`, { comment: 'It leaked' }));
    await ok(renter.delete(`/ratings/${rating.id}`));
    expect((await titles(renter))[0]).toBe('Reply changed');
    expect((await titles(owner)).slice(0, 2)).toEqual(['Rating withdrawn', 'Rating changed']);
  });

  it('tells the yard of a changed note, and a renter once that their request clashes', async () => {
    const owner = await signUpOwner(server);
    const machineId = (await addMachine(owner, { dailyRate: 10000, listed: true })).id;
    const days = (from, to) => ({ startDate: `2027-03-${from}`, endDate: `2027-03-${to}` });
    const request = async (from, to) => {
      const renter = await signUp(server);
      const { id } = await ok(renter.post('/rentals', { machineId, ...days(from, to) }));
      return { ...renter, rental: `/rentals/${id}` };
    };
    const [first, rival, early, late] = [
      await request(14, 15),
      await request(15, 20),
      await request(11, 11),
      await request(20, 21),
    ];
    const clashes = async () =>
      (await Promise.all([rival, late, early].map(titles))).map(({ length }) => length);
    await ok(first.patch(first.rental, { note: 'With a trailer' }));
    expect((await inbox(owner)).items[0].body).toMatch(/changed the rental .* With a trailer/);

    await ok(owner.post(`${first.rental}/approve`));
    expect(await clashes()).toEqual([1, 0, 0]);
    await ok(owner.post(`/machines/${machineId}/blocks`, { ...days(19, 20), reason: 'Own job' }));
    expect(await clashes()).toEqual([1, 1, 0]);
    await ok(owner.post(`${first.rental}/check-out`));
    expect(await clashes()).toEqual([1, 1, 1]);
    expect([await titles(first), await titles(rival)]).toEqual([
      ['Rental approved'],
      ['Your dates have been taken'],
    ]);
  });

  it('tells the office and the assignee what becomes of an order, until they leave', async () => {
    const owner = await signUpOwner(server);
    const mechanic = await signUpMember(server, owner, 'mechanic');
    const manager = await signUpMember(server, owner, 'manager');
    const machineId = (await addMachine(owner)).id;
    const lines = [{ kind: 'labour', description: 'Wash', qty: 1, unitPrice: 100 }];
    const orderFor = async ({ id: assigneeUserId }) => {
      const request = { machineId, title: 'Wash', assigneeUserId, lines };
      return `/work-orders/${(await ok(owner.post(`${owner.yard}/work-orders`, request))).id}`;
    };
    const done = await orderFor(mechanic);
    await ok(owner.patch(done, { description: 'The cab too' }));
    for (const step of ['start', 'complete']) await ok(mechanic.post(`${done}/${step}`));
    const moved = await orderFor(mechanic);
    await ok(owner.patch(moved, { assigneeUserId: manager.id }));
    await ok(owner.post(`${moved}/cancel`));
    await ok(manager.post(`${await orderFor(mechanic)}/cancel`));

    const news = async (account) =>
      (await titles(account)).map((title) => title.slice(7)).reverse();
    expect(await news(owner)).toEqual(['1 is completed', '3 is cancelled']);
    expect(await news(manager)).toEqual([
      '1 is completed',
      '2 is assigned to you',
      '2 is cancelled',
    ]);
    expect(await news(mechanic)).toEqual([
      '1 is assigned to you',
      '1 has changed',
      '2 is assigned to you',
      '2 is no longer yours',
      '3 is assigned to you',
      '3 is cancelled',
    ]);
    await ok(owner.delete(`/memberships/${mechanic.membership.id}`));
    expect(await inbox(mechanic)).toEqual({ items: [], nextCursor: null, unread: 0 });
  });

  it('mails only a verified address, and at most 50 times a day about one business', async () => {
    const account = await signUp(server);
    const to = { customer: account.id };
    await notify({ to });
    expect([await mailsTo(account), await titles(account)]).toEqual([[], ['Paid']]);
    await account.post('/me/email/request').expect(204);
    await ok(account.post('/me/email/verify', { code: codeIn((await mailsTo(account))[0]) }));

    for (let count = 0; count < 52; count++) await notify({ to });
    await notify({ to, businessId: (await signUpOwner(server, { name: 'Other' })).business.id });
    const countOf = async (words) =>
      (await mailsTo(account)).filter((mail) => mail.includes(words)).length;
    expect(await countOf('Subject: Paid (Test Yard)')).toBe(50);
    expect(await countOf('Further notices are in the app')).toBe(1);
    expect(await countOf('Subject: Paid (Other)')).toBe(1);
    expect((await inbox(account)).unread).toBe(54);
  });

  it('names the business, and links its team into it', async () => {
    const owner = await markVerified(server, await signUpOwner(server, { name: 'North Yard' }));
    const [renter, { id }] = [await signUpVerified(), owner.business];
    await notify({ businessId: id, to: { office: true, customer: renter.id }, link: '/ratings' });
    const named = { businessName: 'North Yard', link: '/ratings' };
    expect((await inbox(owner)).items).toMatchObject([{ ...named, businessId: id }]);
    expect((await inbox(renter)).items).toMatchObject([{ ...named, businessId: null }]);
    expect((await mailsTo(owner))[0]).toContain(`${PUBLIC_URL}/ratings?business=${id}`);
    expect((await mailsTo(renter))[0]).not.toContain('?business');
  });

  it('obeys a toggle in the list and in mail', async () => {
    const account = await signUpVerified();
    const to = { customer: account.id };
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
    const account = await signUpVerified();
    const to = { customer: account.id };
    const db = server.app.get(Database);
    const undone = db.transaction(() => notify({ to }).then(() => Promise.reject(new Error('No'))));
    await expect(undone).rejects.toThrow('No');
    expect(await mailsTo(account)).toEqual([]);
    outside.smtp.reply = () => 550;
    await db.transaction(() => notify({ to, title: 'Kept' }));
    expect([await mailsTo(account), await titles(account)]).toEqual([[], ['Kept']]);
  });

  it('marks one or all as read, for their owner only', async () => {
    const [account, other] = [await signUp(server), await signUp(server)];
    for (const title of 'ABC') await notify({ to: { customer: account.id }, title });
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
    await notify({ to: { customer: account.id } });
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
    await notify({ businessId: owner.business.id, to: { office: true }, byUserId: owner.id });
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

describe('a live server with neither', () => {
  const server = useServer({ PUBLIC_URL });

  it('refuses to pretend, prints nothing, and still gives an invitation to share by hand', async () => {
    const owner = await signUpOwner(server);
    const text = clientOf(server).post('/auth/phone/request', { phone: newPhone() });
    expect((await text.expect(409)).body.message).toMatch('cannot send texts');
    const mail = clientOf(server).post('/auth/password/request', { email: owner.email });
    expect((await mail.expect(409)).body.message).toMatch('cannot send mail');
    await owner.post('/me/email/request').expect(409);
    expect((await signUpMember(server, owner, 'operator')).membership.status).toBe('active');
    expect(await server.printed()).toEqual([]);
  });
});
