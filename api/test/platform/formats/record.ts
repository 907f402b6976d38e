// Records a release's sample: node -r @swc-node/register THIS_FILE A_BUILT_CHECKOUT_OF_THAT_RELEASE
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { create } from 'tar';
import { ok } from '../../support/accounts';
import { fillSampleYard } from './sample-yard';

const release = resolve(process.argv[2]);
const load = (path) => require(join(release, 'api/dist', path));
const folder = join(__dirname, require(join(release, 'package.json')).version);

const UNDER_YARD = `dashboard money-summary money-summary?from=2026-11-01&to=2026-11-30 money-chart
  ageing invoice-totals ledger?attempts=true ledger-totals ratings rating-trend rated-machines
  maintenance-due memberships`;
const UNDER_EACH = {
  machines: ['', '/maintenance', '/readings', '/history', '/figures', '/bookings', '/ratings'],
  'machines?status=archived': [''],
  invoices: ['', '/history'],
  rentals: [''],
  'rentals?view=archived': [''],
  'work-orders': [''],
};

async function readEverything({ callers, ids }) {
  const answers = [];
  const read = async (caller, path) =>
    answers.push({ caller, path, body: await ok(callers[caller].get(path)) });
  const yard = `/businesses/${ids.business}`;
  const itemsOf = async (list) => (await ok(callers.owner.get(`${yard}/${list}`))).items;

  await read('owner', yard);
  for (const path of UNDER_YARD.split(/\s+/)) await read('owner', `${yard}/${path}`);
  for (const [list, parts] of Object.entries(UNDER_EACH))
    for (const { id } of await itemsOf(list))
      for (const part of parts) await read('owner', `/${list.split('?')[0]}/${id}${part}`);
  for (const { key } of await itemsOf('customers'))
    await read('owner', `${yard}/statement?customer=${encodeURIComponent(key)}`);
  for (const path of ['/invoices', '/invoice-totals', '/ledger', '/ledger-totals'])
    await read('renter', path);
  await read('mechanic', `${yard}/work-orders`);
  await read('yenOwner', `/businesses/${ids.yenBusiness}/money-summary`);
  await read('yenOwner', `/invoices/${ids.invoices.inYen}`);
  return answers;
}

async function record() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'rigyard-sample-'));
  const { createApp } = load('app');
  const { connect, openDatabase } = load('database/open');
  const settings = load('common/settings').readSettings({ DATA_DIR, REQUESTS_PER_MINUTE: '0' });
  let now = Date.now();
  const clock = Object.assign(new (load('common/clock').Clock)(), { now: () => new Date(++now) });
  const db = await openDatabase(await connect(settings));
  const app = await createApp({ settings, db, clock, printer: { print() {} } });
  await app.listen(0, '127.0.0.1');

  const { callers, ids, keyedWrites } = await fillSampleYard(
    { url: await app.getUrl() },
    (day) => (now = Date.parse(`${day}T16:00:00Z`)),
  );
  const answers = await readEverything({ callers, ids });
  await app.close();
  await db.close();

  const accounts = Object.fromEntries(
    Object.entries(callers).map(([name, { id, email, token }]) => [name, { id, email, token }]),
  );
  const facts = { at: new Date(now), accounts, ids, keyedWrites, answers };
  mkdirSync(folder);
  writeFileSync(join(folder, 'facts.json.gz'), gzipSync(JSON.stringify(facts)));
  // The widest window finds that the folder's three databases are nearly the same.
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 };
  const packed = await create({ cwd: DATA_DIR, portable: true }, ['.']).concat();
  writeFileSync(join(folder, 'data.tar.br'), brotliCompressSync(packed, { params }));
  execFileSync(
    process.execPath,
    [join(release, 'api/dist/main.js'), 'backup', join(folder, 'yard.backup')],
    { env: { DATA_DIR }, stdio: 'inherit' },
  );
  rmSync(DATA_DIR, { recursive: true });
}

void record();
