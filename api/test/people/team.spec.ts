import { randomUUID } from 'node:crypto';
import { addMachine, allPages } from '../machines/fixtures';
import {
  clientOf,
  ok,
  PASSWORD,
  refusal,
  signUp,
  signUpMember,
  signUpOwner,
  useServer,
} from '../support';

const server = useServer();
const invite = (by, role = 'mechanic', inviteEmail = 'crew@example.com') =>
  by.post(`${by.yard}/memberships`, { inviteEmail, role });
const accept = (account, code) => account.post('/memberships/accept', { code });
const ownPath = async (account) =>
  `/memberships/${(await ok(account.get('/me'))).memberships[0].id}`;
const sentInvoice = async (owner, customer = {}) => {
  const lines = [{ description: 'Hire', qty: 1, unitPrice: 65000 }];
  const draft = await ok(
    owner.post(`${owner.yard}/invoices`, { customerName: 'Walk-in', lines, ...customer }),
  );
  return ok(owner.post(`/invoices/${draft.id}/send`));
};

describe('an invitation', () => {
  it('grants nothing to its address, and lets in whoever holds the code', async () => {
    const [owner, invited, holder] = [
      await signUpOwner(server),
      await signUp(server),
      await signUp(server, 'Dee'),
    ];
    const made = await ok(invite(owner, 'operator', invited.email));
    expect(made).toMatchObject({ status: 'invited', userId: null, displayName: null });
    await invited.get(owner.yard).expect(403);
    expect((await server.printed()).at(-1)).toContain(made.inviteCode);

    const stored = await server.sql('SELECT * FROM memberships WHERE id = $1', [made.id]);
    const shown = [
      await allPages(owner, `${owner.yard}/memberships`),
      await ok(owner.get(`/memberships/${made.id}`)),
    ];
    expect(JSON.stringify([stored, shown])).not.toContain(made.inviteCode.slice(0, 9));

    const typed = made.inviteCode.toLowerCase().replaceAll('-', ' ');
    expect(await ok(accept(holder, typed))).toMatchObject({
      id: made.id,
      status: 'active',
      role: 'operator',
      userId: holder.id,
      displayName: 'Dee',
    });
    await holder.get(owner.yard).expect(200);
  });

  it('gives its code again to the same key, and to nobody who reads the database', async () => {
    const [owner, key] = [await signUpOwner(server), randomUUID()];
    const send = () => ok(invite(owner).set('Idempotency-Key', key));
    const made = await send();
    expect(await send()).toEqual(made);
    const [{ stored }] = await server.sql(
      `SELECT concat(k, encode(encrypted_answer, 'escape')) AS stored FROM idempotency_keys k
      WHERE user_id = $1`,
      [owner.id],
    );
    for (const secret of [key, made.inviteCode]) expect(stored).not.toContain(secret);
    await accept(await signUp(server), made.inviteCode).expect(200);
  });

  it('works once, also for two at the same moment, and is not used up by a member', async () => {
    const [owner, ...takers] = [
      await signUpOwner(server),
      await signUp(server),
      await signUp(server),
    ];
    const { inviteCode } = await ok(invite(owner));
    expect(await refusal(accept(owner, inviteCode))).toEqual([409, 'already_exists']);
    const link = `${server.url}/join?code=${inviteCode}`;
    const answers = await Promise.all(takers.map((taker) => accept(taker, link)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await refusal(invite(owner, 'mechanic', owner.email))).toEqual([409, 'already_exists']);
  });

  it('ends after 7 days, when withdrawn, and when replaced', async () => {
    const [owner, taker] = [await signUpOwner(server), await signUp(server)];
    const [replaced, latest] = [await ok(invite(owner)), await ok(invite(owner))];
    const withdrawn = await ok(invite(owner, 'mechanic', 'other@example.com'));
    await ok(owner.delete(`/memberships/${withdrawn.id}`));
    expect(await refusal(accept(taker, replaced.inviteCode))).toEqual([409, 'wrong_state']);
    expect(await refusal(accept(taker, withdrawn.inviteCode))).toEqual([409, 'wrong_state']);
    expect(await refusal(accept(taker, 'AAAA'))).toEqual([404, 'not_found']);
    server.setClock('2027-03-17T12:00:00Z');
    expect((await accept(taker, latest.inviteCode)).body.message).toMatch('expired');
    server.setClock('2027-03-17T11:59:59Z');
    await accept(taker, latest.inviteCode).expect(200);
  });

  it('is no way back in for the manager who made it', async () => {
    const owner = await signUpOwner(server);
    const manager = await signUpMember(server, owner, 'manager');
    const { id, inviteCode } = await ok(invite(manager, 'manager'));
    await owner.patch(`/memberships/${id}`, { role: 'owner' }).expect(409);
    await ok(owner.delete(`/memberships/${manager.membership.id}`));
    expect(await refusal(accept(manager, inviteCode))).toEqual([409, 'wrong_state']);
  });
});

describe('roles', () => {
  it('change and end from the next request, and a removal frees open work', async () => {
    const owner = await signUpOwner(server);
    const member = await signUpMember(server, owner, 'manager');
    const path = `/memberships/${member.membership.id}`;
    const order = await ok(
      owner.post(`${owner.yard}/work-orders`, {
        machineId: (await addMachine(owner)).id,
        title: 'Hose',
        assigneeUserId: member.id,
      }),
    );
    await member.get(`${owner.yard}/memberships`).expect(200);
    await ok(owner.patch(path, { role: 'mechanic' }));
    await member.get(`${owner.yard}/memberships`).expect(403);

    expect(await ok(owner.delete(path))).toMatchObject({ status: 'removed', email: null });
    await member.get(`/work-orders/${order.id}`).expect(403);
    expect((await ok(member.get('/me'))).memberships).toEqual([]);
    expect((await ok(owner.get(`/work-orders/${order.id}`))).assigneeUserId).toBeNull();
    expect(await allPages(owner, `${owner.yard}/memberships`, { limit: 1 })).toHaveLength(1);
    await accept(member, (await ok(invite(owner))).inviteCode).expect(200);
  });

  it('keep a manager from changing, removing or making an owner', async () => {
    const owner = await signUpOwner(server);
    const manager = await signUpMember(server, owner, 'manager');
    const path = await ownPath(owner);
    for (const sent of [
      manager.patch(path, { role: 'operator' }),
      manager.delete(path),
      manager.patch(await ownPath(manager), { role: 'owner' }),
      invite(manager, 'owner'),
    ]) {
      expect(await refusal(sent)).toEqual([403, 'not_permitted']);
    }
  });

  it('always leave one owner, whom the business names', async () => {
    const first = await signUpOwner(server);
    const path = await ownPath(first);
    expect(await refusal(first.patch(path, { role: 'manager' }))).toEqual([409, 'wrong_state']);
    expect(await refusal(first.delete(path))).toEqual([409, 'wrong_state']);

    const owners = [first, await signUpMember(server, first, 'owner')];
    const answers = await Promise.all(owners.map((owner) => owner.post(`${first.yard}/leave`)));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
    const staying = owners[answers.findIndex(({ status }) => status === 409)];
    expect((await ok(staying.get(first.yard))).ownerUserId).toBe(staying.id);
  });
});

describe('business details', () => {
  it('keep each price’s face value when the currency changes', async () => {
    const owner = await signUpOwner(server);
    const { id } = await addMachine(owner, { dailyRate: 15000, deposit: 20000 });
    expect(await ok(owner.patch(owner.yard, {}))).toEqual(owner.business);
    await ok(owner.patch(owner.yard, { currency: 'jpy' }));
    expect(await ok(owner.get(`/machines/${id}`))).toMatchObject({
      currency: 'JPY',
      dailyRate: 150,
      deposit: 200,
    });
  });

  it('never reach back into an invoice', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    expect(await refusal(owner.patch(owner.yard, { currency: 'EUR' }))).toEqual([
      409,
      'wrong_state',
    ]);
    const changes = { name: 'New name', currency: 'USD', taxRatePct: 20 };
    expect(await ok(owner.patch(owner.yard, changes))).toMatchObject({
      ...changes,
      currencyLocked: true,
    });
    expect(await ok(owner.get(`/invoices/${invoice.id}`))).toMatchObject({
      total: 71500,
      seller: invoice.seller,
    });
  });
});

describe('deleting an account', () => {
  const erase = (account, password = PASSWORD) => account.post('/me/delete', { password });

  it('needs the password, ends everything and frees the address', async () => {
    const owner = await signUpOwner(server);
    const member = await signUpMember(server, owner, 'manager');
    await erase(member, 'a guess').expect(400);
    await member.post('/me/delete').expect(400);
    await erase(member).expect(204);
    expect((await member.get('/me').expect(401)).body.details).toEqual({ accountDeleted: true });
    expect(await ok(owner.get(`/memberships/${member.membership.id}`))).toMatchObject({
      status: 'removed',
      displayName: 'Deleted account',
      inviteEmail: null,
    });
    const again = { email: member.email, password: PASSWORD, displayName: 'Again' };
    await clientOf(server).post('/auth/sign-up', again).expect(201);
    await ok(owner.post('/auth/sign-out'));
    expect((await owner.get('/me').expect(401)).body.details).toBeUndefined();
  });

  it('tells a sole owner what to do first', async () => {
    const owner = await signUpOwner(server);
    const [machine, invoice] = [await addMachine(owner), await sentInvoice(owner)];
    const close = () => owner.post(`${owner.yard}/close`);
    expect((await erase(owner).expect(409)).body.message).toMatch('only owner of Test Yard');
    expect((await close().expect(409)).body.message).toMatch('machine');
    await ok(owner.post(`/machines/${machine.id}/archive`));
    expect((await close().expect(409)).body.message).toMatch('invoice');
    await ok(owner.post(`/invoices/${invoice.id}/void`));
    await close().expect(204);
    await erase(owner).expect(204);
  });

  it('waits for a rental and its bill, and leaves the invoice its name', async () => {
    const [owner, renter] = [await signUpOwner(server), await signUp(server, 'Eve Renter')];
    const machine = await addMachine(owner, { dailyRate: 15000, listed: true });
    const dates = { startDate: '2027-03-10', endDate: '2027-03-10' };
    const { id } = await ok(renter.post('/rentals', { machineId: machine.id, ...dates }));
    await owner.patch(owner.yard, { currency: 'EUR' }).expect(409);
    await ok(owner.post(`/rentals/${id}/approve`));
    await ok(owner.post(`/rentals/${id}/check-out`));
    expect(await refusal(erase(renter))).toEqual([409, 'in_use']);

    const invoice = `/invoices/${(await ok(owner.post(`/rentals/${id}/return`))).invoiceId}`;
    expect(await refusal(erase(renter))).toEqual([409, 'in_use']);
    await ok(owner.post(`${invoice}/send`));
    expect(await refusal(erase(renter))).toEqual([409, 'in_use']);
    await ok(owner.post(`${invoice}/payments`, { amount: 16500, method: 'cash' }));
    await erase(renter).expect(204);
    expect((await ok(owner.get(invoice))).customerName).toBe('Eve Renter');
  });
});

describe('the dashboard', () => {
  it('starts at zero, and counts an evening payment in the business’s own month', async () => {
    const owner = await signUpOwner(server, { timeZone: 'America/Chicago' });
    const dashboard = () => ok(owner.get(`${owner.yard}/dashboard`));
    expect(await dashboard()).toMatchObject({
      machines: { available: 0, rented: 0, maintenance: 0, archived: 0 },
      openWorkOrders: 0,
      overdueInvoices: 0,
      collectedThisMonth: 0,
      recentTransactions: [],
    });

    const machineId = (await addMachine(owner)).id;
    const order = () => ok(owner.post(`${owner.yard}/work-orders`, { machineId, title: 'Hose' }));
    await order();
    await ok(owner.post(`/work-orders/${(await order()).id}/start`));
    await ok(owner.post(`/work-orders/${(await order()).id}/cancel`));
    const { id } = await sentInvoice(owner);
    server.setClock('2027-04-01T04:30:00Z');
    for (const amount of [100, 200, 300, 400, 500, 600]) {
      await ok(owner.post(`/invoices/${id}/payments`, { amount, method: 'cash' }));
    }
    expect(await dashboard()).toMatchObject({
      machines: { available: 0, maintenance: 1 },
      openWorkOrders: 2,
      overdueInvoices: 1,
      collectedThisMonth: 2100,
      recentTransactions: [600, 500, 400, 300, 200].map((amount) => ({
        amount,
        date: '2027-03-31',
      })),
    });
    server.setClock('2027-04-01T05:00:00Z');
    expect((await dashboard()).collectedThisMonth).toBe(0);
  });
});
