import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { runTask } from '../../src/cli/tasks';
import { Database } from '../../src/database/database';
import { Metrics } from '../../src/metrics/metrics';
import { createMetricsServer } from '../../src/metrics/metrics-server';
import {
  clientOf,
  NOW,
  ok,
  PASSWORD,
  refusal,
  signUp,
  signUpMember,
  signUpOwner,
  useServer,
} from '../support';
import { SERVER_URL } from '../support/databases';

const server = useServer();

const run = async (name, argument = '', reason = '') =>
  (await runTask(server.app, { name, argument, reason, by: 'admin' })).lines;

const DATES = { startDate: '2027-04-01', endDate: '2027-04-02' };

async function market() {
  const owner = await signUpOwner(server, { name: `Yard ${randomUUID()}` });
  const renter = await signUp(server);
  const machine = await ok(
    owner.post(`${owner.yard}/machines`, {
      name: 'Digger',
      category: 'excavator',
      dailyRate: 15000,
      listed: true,
    }),
  );
  const rent = () => renter.post('/rentals', { machineId: machine.id, ...DATES });
  const offered = async () => [
    (await ok(renter.get(`/listings?businessId=${owner.business.id}`))).items.length,
    (await renter.get(`/listings/${machine.id}`)).status,
  ];
  return { owner, renter, machine, rent, offered };
}

it('closes sign-ups to all but invited addresses', async () => {
  const owner = await signUpOwner(server);
  const visitor = clientOf(server);
  const join = (email) =>
    visitor.post('/auth/sign-up', { email, password: PASSWORD, displayName: 'New' });
  const invite = (inviteEmail) =>
    ok(owner.post(`${owner.yard}/memberships`, { inviteEmail, role: 'mechanic' }));
  await run('close-sign-ups');
  expect(await ok(visitor.get('/health'))).toMatchObject({ signUps: 'closed' });
  expect(await refusal(join('stranger@example.com'))).toEqual([403, 'sign_ups_closed']);

  const phone = '+12025550123';
  await ok(visitor.post('/auth/phone/request', { phone }));
  const code = /code (\d+)/.exec(
    (await server.printed()).findLast((line) => line.includes(phone)),
  )[1];
  expect(await refusal(visitor.post('/auth/phone/verify', { phone, code }))).toEqual([
    403,
    'sign_ups_closed',
  ]);

  const { inviteCode } = await invite('invited@example.com');
  const { token } = await ok(join('Invited@Example.com'));
  await ok(clientOf(server, token).post('/memberships/accept', { code: inviteCode }));
  await invite('late@example.com');
  server.setClock('2027-06-01T00:00:00Z');
  expect(await refusal(join('late@example.com'))).toEqual([403, 'sign_ups_closed']);

  await run('open-sign-ups');
  await ok(join('stranger@example.com'));
});

it('shuts a suspended account out, tells only its holder why, and lets it back in', async () => {
  const owner = await signUpOwner(server);
  const signIn = (password) =>
    clientOf(server).post('/auth/sign-in', { email: owner.email, password });
  expect(await run('suspend-account', owner.email.toUpperCase(), 'Spam')).toEqual([
    expect.stringContaining(`${owner.business.id}) is not suspended`),
  ]);
  for (const sent of [owner.get('/me'), owner.get(`${owner.yard}/machines`), signIn(PASSWORD)]) {
    expect(await sent).toMatchObject({
      status: 401,
      body: { message: expect.stringMatching(/suspended.*“Spam”/), details: { suspended: true } },
    });
  }
  expect((await signIn('a wrong password')).text).not.toContain('suspended');

  await run('restore-account', owner.id);
  await ok(signIn(PASSWORD));
  await ok(owner.get('/me'));
});

it("stops a suspended business's trade, and leaves both sides their records", async () => {
  const { owner, renter, machine, rent, offered } = await market();
  const mechanic = await signUpMember(server, owner, 'mechanic');
  const rental = await ok(rent());
  await ok(owner.post(`/rentals/${rental.id}/approve`));
  const lines = [{ description: 'Hire', qty: 1, unitPrice: 1000 }];
  const { id } = await ok(
    owner.post(`${owner.yard}/invoices`, {
      customerUserId: renter.id,
      customerName: 'Renter',
      lines,
    }),
  );
  await ok(owner.post(`/invoices/${id}/send`));
  const rename = () => owner.patch(`/machines/${machine.id}`, { name: 'Renamed' });

  await run('suspend-business', owner.business.name, 'Fraud');
  expect(await offered()).toEqual([0, 404]);
  expect((await rent()).body.message).toBe('This machine is not on the marketplace.');
  expect(await rename()).toMatchObject({
    status: 403,
    body: { code: 'suspended', message: expect.stringContaining('Fraud') },
  });
  expect((await ok(owner.get('/me'))).memberships[0].business.suspendedFor).toBe('Fraud');
  for (const side of [owner, renter])
    expect((await ok(side.get(`/invoices/${id}`))).sellerSuspended).toBe(true);
  const paid = await renter.post(`/invoices/${id}/card-payments`, {
    amount: 100,
    cardToken: 'test_ok',
  });
  expect(paid.body).toEqual({ code: 'suspended', message: expect.not.stringContaining('Fraud') });
  expect(await ok(renter.post(`/rentals/${rental.id}/cancel`))).toMatchObject({
    machineListed: false,
  });
  await ok(owner.delete(`/memberships/${mechanic.membership.id}`));

  await run('restore-business', owner.business.id);
  expect(await offered()).toEqual([1, 200]);
  await ok(rename());
  expect(await ok(renter.get(`/invoices/${id}`))).not.toHaveProperty('sellerSuspended');
});

it('keeps a listing down whatever its owner sets', async () => {
  const { owner, machine, rent, offered } = await market();
  await run('take-down-listing', `https://yard.example.com/marketplace/${machine.id}?from=mail`);
  await ok(owner.patch(`/machines/${machine.id}`, { listed: false }));
  expect(await ok(owner.patch(`/machines/${machine.id}`, { listed: true }))).toMatchObject({
    takenDownFor: '',
  });
  expect(await offered()).toEqual([0, 404]);
  expect(await refusal(rent())).toEqual([409, 'wrong_state']);

  await run('restore-listing', machine.id);
  expect(await offered()).toEqual([1, 200]);
  await ok(rent());
});

it('records each act, and neither does nor records one whose subject is unclear', async () => {
  const twin = await signUpOwner(server, { name: 'Twin' });
  await signUpOwner(server, { name: 'Twin' });
  await run('reset-password', twin.email, 'Asked by phone');
  await expect(run('suspend-business', 'Twin')).rejects.toThrow(twin.business.id);
  await expect(run('suspend-account', 'nobody')).rejects.toThrow('There is no account "nobody".');
  await expect(run('take-down-listing', 'digger')).rejects.toThrow('There is no listing');

  expect((await run('acts')).at(-1).split(/ {2,}/)).toEqual([
    NOW,
    'admin',
    'reset-password',
    twin.id,
    twin.email,
    'Asked by phone',
  ]);
  expect((await run('businesses')).join()).not.toContain('suspended');
});

it('lists businesses with their usage', async () => {
  const { owner } = await market();
  const { id, name } = owner.business;
  const line = (await run('businesses')).find((text) => text.startsWith(id));
  expect(line.split(/ {2,}/)).toEqual([id, 'active', '1', '1', '0', '0.0', '0', owner.email, name]);
});

it('publishes metrics by route, apart from the public server', async () => {
  server.app.get(Metrics).gauge('unreadable', 'Fails', () => Promise.reject(new Error('down')));
  const metrics = createMetricsServer(server.app);
  const { owner, machine } = await market();
  await ok(owner.get(`/machines/${machine.id}`));
  const { text } = await request(metrics).get('/metrics');
  expect(text).toContain('_count{method="GET",route="/api/v1/machines/:id",status="200"} 1');
  expect(text).toMatch(/^rigyard_pool_connections [1-9]/m);
  expect(text).toMatch(/^rigyard_last_backup_timestamp_seconds 0$/m);
  expect(text).toMatch(/^rigyard_unreadable nan$/im);
  expect(text).not.toContain(machine.id);
  expect((await owner.get('/metrics')).status).toBe(404);
});

it('is unhealthy while the database fails', async () => {
  const { pool } = server.app.get(Database).connection;
  const query = jest
    .spyOn(pool, 'query')
    .mockImplementation(() => Promise.reject(new Error('down')));
  const whileDown = await refusal(clientOf(server).get('/health'));
  query.mockRestore();
  expect(whileDown).toEqual([503, 'unavailable']);
  await ok(clientOf(server).get('/health'));
});

(SERVER_URL ? it : it.skip)(
  "serves requests with their own timeouts, not a migration's",
  async () => {
    expect(
      await server.sql(`SELECT current_setting('statement_timeout') AS statement, current_setting('lock_timeout') AS lock,
      current_setting('idle_in_transaction_session_timeout') AS idle`),
    ).toEqual([{ statement: '15s', lock: '12s', idle: '10s' }]);
  },
);
