import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { photo } from '../../../bench/support/files';
import { rigyard, startServer } from '../../../bench/support/server';
import { freePort } from '../../../scripts/postgres';
import { PDF, sendDocument } from '../machines/fixtures';
import { clientOf, ok, signUp, signUpOwner } from '../support/accounts';
import { createServerDatabase, SERVER_URL } from '../support/databases';

jest.setTimeout(180_000);

const root = mkdtempSync(join(tmpdir(), 'rigyard-test-'));
// Longer than a socket's path may be.
const source = { DATA_DIR: join(root, 'a-long-name-'.repeat(10)) };
const target = { DATA_DIR: join(root, 'restored') };
const backup = join(root, 'one.backup');
let server, owner, invoice, machine, database;

const failure = (env, ...args) =>
  rigyard(env, ...args).then(JSON.stringify, ({ code, stderr }) => [code, stderr.trim()]);
const asOwner = () => clientOf(server, owner.token);
const payCash = () =>
  asOwner()
    .post(`/invoices/${invoice.id}/payments`, { amount: 30000, method: 'cash' })
    .set('Idempotency-Key', 'kept');

beforeAll(async () => {
  server = await startServer(source);
  owner = await signUpOwner(server);
  const renter = await signUp(server);
  const listing = {
    name: 'Grävmaskin "A",\n\\1',
    category: 'excavator',
    dailyRate: 15000,
    listed: true,
  };
  const { id } = await ok(owner.post(`${owner.yard}/machines`, listing));
  const jpeg = Buffer.from(await (await photo(64, 48)).arrayBuffer());
  await ok(sendDocument(owner, { id }, { expiresOn: '2099-01-31' }));
  machine = await ok(owner.post(`/machines/${id}/photos`).attach('file', jpeg, 'photo.jpg'));
  const day = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  const rental = await ok(renter.post('/rentals', { machineId: id, startDate: day, endDate: day }));
  await ok(owner.post(`/rentals/${rental.id}/approve`));
  const lines = [{ description: 'Hire', qty: 1, unitPrice: 65000 }];
  invoice = await ok(
    owner.post(`${owner.yard}/invoices`, {
      customerUserId: renter.id,
      customerName: 'Customer',
      lines,
    }),
  );
  await ok(owner.post(`/invoices/${invoice.id}/send`));
  await ok(
    renter.post(`/invoices/${invoice.id}/card-payments`, { amount: 1500, cardToken: 'test_ok' }),
  );
  database = SERVER_URL && (await createServerDatabase(SERVER_URL));
  if (database) target.DATABASE_URL = database.url;
});

afterAll(async () => {
  await server.stop();
  if (database) await database.drop();
  rmSync(root, { recursive: true });
});

it('answers each mistake of an operator in one line', async () => {
  const nowhere = `postgres://user:secret@127.0.0.1:${await freePort()}/yard`;
  const aFile = join(source.DATA_DIR, 'lock');
  expect(
    await Promise.all([
      failure({ PORT: 'eighty' }),
      failure({}, 'export'),
      failure(source),
      failure({ DATA_DIR: join(root, 'typo') }, 'verify'),
      failure({ DATABASE_URL: nowhere }, 'verify'),
      failure({ DATA_DIR: aFile }, 'restore', backup),
    ]),
  ).toEqual([
    [1, 'Bad setting PORT. Enter a whole number.'],
    [1, "error: unknown command 'export'"],
    [1, expect.stringMatching(/^Another Rigyard process is already using .*$/)],
    [1, expect.stringMatching(/^There is no Rigyard database in .*$/)],
    [1, expect.stringMatching(/^Cannot reach the database at DATABASE_URL: [^@\n]*$/)],
    [1, `Cannot write to the folder ${aFile} (EEXIST). Check DATA_DIR.`],
  ]);
});

it('keeps data, sign-ins and idempotency keys through a kill', async () => {
  const payment = await ok(payCash());
  await server.stop('SIGKILL');
  server = await startServer(source);
  expect(await ok(payCash())).toEqual(payment);
  expect(await ok(asOwner().get(`/invoices/${invoice.id}`))).toMatchObject({ paid: 31500 });
});

it('backs up a running server, and restores all of it into an empty database only', async () => {
  const before = await ok(asOwner().get(`/invoices/${invoice.id}`));
  await rigyard(source, 'backup', backup);
  expect([
    statSync(backup).mode & 0o777,
    statSync(join(source.DATA_DIR, 'control')).mode & 0o777,
  ]).toEqual([0o600, 0o700]);

  const cut = join(root, 'cut.backup');
  writeFileSync(cut, readFileSync(backup).subarray(0, -200));
  expect(await failure(target, 'restore', cut)).toEqual([
    1,
    expect.stringContaining('cannot be read as a Rigyard backup'),
  ]);
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
  await rigyard(target, 'restore', backup);
  expect(await failure(target, 'restore', backup)).toEqual([
    1,
    expect.stringContaining('not empty'),
  ]);
  expect(await failure({ ...target, PORT: new URL(server.url).port })).toEqual([
    1,
    expect.stringMatching(/^Port \d+ is already in use.*$/),
  ]);

  expect(await server.stop()).toBe(0);
  server = await startServer(target);
  expect(await rigyard(target, 'verify')).toBe('Checked 1 invoice. Nothing is wrong.');
  expect(await ok(asOwner().get(`/invoices/${invoice.id}`))).toEqual(before);
  expect(await ok(asOwner().get(`/machines/${machine.id}`))).toEqual(machine);
  expect((await fetch(new URL(machine.photos[0], server.url))).status).toBe(200);
  const [document] = (await ok(asOwner().get(`/machines/${machine.id}/documents`))).items;
  expect(await ok(asOwner().get(`/documents/${document.id}/file`))).toEqual(PDF);
  const next = await ok(asOwner().post(`${owner.yard}/invoices`, { lines: [] }));
  expect((await ok(asOwner().get(`${owner.yard}/invoices`))).items[0]).toMatchObject({
    id: next.id,
    number: 'INV-00002',
  });
});

(SERVER_URL ? it : it.skip)('refuses books that have been moved, and says where to', async () => {
  const { url, drop } = await createServerDatabase(SERVER_URL);
  const { host, pathname } = new URL(url);
  const moved = [1, expect.stringContaining(`was moved to PostgreSQL at ${host}${pathname}.`)];
  await rigyard({ ...source, DATABASE_URL: url }, 'restore', backup).finally(drop);
  expect(
    await Promise.all([
      failure(source),
      failure(source, 'verify'),
      failure(source, 'backup', join(root, 'stale.backup')),
    ]),
  ).toEqual([moved, moved, moved]);
});

it('resets a password and ends the old sign-in', async () => {
  const password = (await rigyard(target, 'reset-password', owner.email)).split(' ').at(-1);
  expect((await asOwner().get('/me')).status).toBe(401);
  owner.token = (
    await ok(clientOf(server).post('/auth/sign-in', { email: owner.email, password }))
  ).token;
});

it('answers a request under way before SIGTERM stops it', async () => {
  const headers = { Authorization: `Bearer ${owner.token}`, Expect: '100-continue' };
  const slow = request(`${server.url}/api/v1${owner.yard}/invoices`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exited = server.stop();
  while (await fetch(server.url, { method: 'HEAD' }).then(Boolean, () => false));
  const [answer] = await once(slow.end('{"lines":[]}'), 'response');
  expect([answer.resume().statusCode, await exited]).toEqual([201, 0]);
});

it('names its database, and records who acted and why', async () => {
  await rigyard({ ...target, SUDO_USER: 'admin' }, 'close-sign-ups', '--reason', 'Full');
  expect(await rigyard(target, 'acts')).toMatch(/admin +close-sign-ups +Full$/);
  expect(await failure(target, 'suspend-business', 'Nobody')).toEqual([
    1,
    expect.stringMatching(
      /^Using (PostgreSQL at|the embedded database in) .+\nThere is no business/,
    ),
  ]);
});

it('serves metrics on their own port', async () => {
  await server.stop();
  const METRICS_PORT = `${await freePort()}`;
  server = await startServer({ ...target, METRICS_PORT });
  await ok(asOwner().get('/me'));
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('_count{method="GET",route="/api/v1/me",status="200"} 1');
});

it('goes live only after the trial is ended, and never goes back', async () => {
  const live = { ...target, TRIAL: '0', PUBLIC_URL: 'https://yard.example.com' };
  await server.stop();
  expect(await failure(live)).toEqual([1, expect.stringContaining('rigyard end-trial')]);
  expect(await rigyard(live, 'end-trial')).toContain('Reversed 1 test card payment');
  await (await startServer(live)).stop();
  server = await startServer(target);
  expect(await ok(asOwner().get('/health'))).toMatchObject({ mode: 'live', cards: 'none' });
  expect(await ok(asOwner().get(`/invoices/${invoice.id}`))).toMatchObject({ paid: 30000 });
});
