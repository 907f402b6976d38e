import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create, extract } from 'tar';
import { createApp } from '../../src/app';
import { backUp } from '../../src/backups/backup';
import { restore } from '../../src/backups/restore';
import { inScratchFolder } from '../../src/backups/scratch-folder';
import { TablesRepository } from '../../src/backups/tables.repository';
import { VerifyService } from '../../src/billing/verify/verify.service';
import { lastBackupAt } from '../../src/common/backup-lock';
import { readSettings } from '../../src/common/settings';
import { Jobs } from '../../src/common/jobs';
import { connectToEngine, startEngine } from '../../src/database/embedded/engine';
import { openDatabase, withClient } from '../../src/database/open';

const VERSION_1 = join(__dirname, 'formats/version-1.backup');
const root = fs.mkdtempSync(join(tmpdir(), 'rigyard-test-'));
const dataDir = join(root, 'data');
const photos = join(dataDir, 'photos');
let connection;

const query = async (text) => (await connection.pool.query(text)).rows;
const connect = async () => ({ ...connection, close() {} });
const load = (file, progress?) => restore({ connect, databaseName: 'it', dataDir }, file, progress);

const structureNow = () =>
  query(`SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f'
    UNION SELECT tgname || tgenabled::text FROM pg_trigger WHERE NOT tgisinternal ORDER BY 1`);

function unpack(file) {
  const cwd = fs.mkdtempSync(join(root, 'unpacked-'));
  extract({ file, cwd, sync: true });
  return cwd;
}

beforeAll(async () => {
  connection = connectToEngine(await startEngine({}));
});

afterAll(async () => {
  await connection.close();
  fs.rmSync(root, { recursive: true });
});

it('refuses a backup in which one bit has changed', async () => {
  const file = join(root, 'changed.backup');
  const bytes = fs.readFileSync(VERSION_1);
  for (const place of [20, bytes.length >> 1, bytes.length - 6]) {
    fs.writeFileSync(file, bytes.with(place, bytes[place] ^ 1));
    await expect(load(file)).rejects.toThrow('cannot be read as a Rigyard backup');
  }
});

it('keeps no row and no photo of a restore that fails', async () => {
  const cwd = unpack(VERSION_1);
  fs.writeFileSync(join(cwd, 'tables/rentals.jsonl'), '');
  const file = join(root, 'short.backup');
  create({ file, cwd, sync: true }, ['.']);
  await expect(load(file)).rejects.toThrow('rows of rentals are missing');
  expect(await query('SELECT FROM users UNION ALL SELECT FROM machines')).toEqual([]);
  expect(fs.readdirSync(dataDir)).toEqual([]);
});

it("leaves a database that holds somebody else's table alone", async () => {
  await query('CREATE TABLE notes AS SELECT 1 AS n');
  await expect(load(VERSION_1)).rejects.toThrow('not empty');
  expect(await query('SELECT n FROM notes')).toEqual([{ n: 1 }]);
  await query('DROP TABLE notes');
});

// Restoring loads the tables of version 1 and then migrates them, so this covers both formats.
it('opens a version 1 backup whole', async () => {
  const step = jest.fn();
  await load(VERSION_1, { step, update() {} });
  expect(step).toHaveBeenCalledWith(
    expect.stringMatching(/^Upgrading the database: step 2 of \d+$/),
  );
  const db = await openDatabase({ ...connection, close() {} });
  const app = await createApp({ db, settings: readSettings({ DATA_DIR: dataDir }) });

  expect(await app.get(VerifyService).verify()).toMatchObject({ invoices: 2, problems: [] });
  expect(await db.prisma.machine.count()).toBe(3);
  expect(await db.prisma.rental.findMany({ orderBy: { seq: 'asc' } })).toMatchObject([
    { state: 'completed', toInvoice: false, rated: true },
    { state: 'returned', toInvoice: false, rated: false },
    { state: 'active', toInvoice: false, rated: false },
  ]);
  expect(fs.readdirSync(photos)).toHaveLength(2);
  await app.get(Jobs).runDue();
  const [path, thumbnailPath] = fs.readdirSync(photos).map((name) => `photos/${name}`);
  const [full, small] = [path, thumbnailPath].map((file) => fs.readFileSync(join(dataDir, file)));
  const [{ bytes, ...photo }] = await db.prisma.attachment.findMany();
  const sha256 = createHash('sha256').update(full).digest('hex');
  expect(photo).toMatchObject({ path, thumbnailPath, sha256, looseSince: null });
  expect(Number(bytes)).toBe(full.length + small.length);
  await app.close();
  await db.close();
});

it('packs the files that rows name, and none that is still being written', async () => {
  const names = fs.readdirSync(photos);
  fs.writeFileSync(join(photos, 'unfinished.jpg'), 'half');
  const file = join(root, 'busy.backup');
  expect(lastBackupAt(dataDir)).toBeUndefined();
  await backUp(connect, dataDir, file);
  const packed = join(unpack(file), 'photos');
  expect(fs.readdirSync(packed)).toEqual(names);
  for (const name of names)
    expect(fs.readFileSync(join(packed, name))).toEqual(fs.readFileSync(join(photos, name)));
  expect(lastBackupAt(dataDir).getTime()).toBeGreaterThan(0);
});

it("removes what a killed run left, but not a running one's folder or the operator's own", async () => {
  const parent = join(root, 'nightly');
  fs.mkdirSync(join(parent, '.rigyard-killed/tables'), { recursive: true });
  fs.mkdirSync(join(parent, '.rigyard-server/photos'), { recursive: true });
  await inScratchFolder(parent, async (running) => {
    await backUp(connect, dataDir, join(parent, 'next.backup'));
    expect(fs.existsSync(running)).toBe(true);
  });
  expect(fs.readdirSync(parent)).toEqual(['.rigyard-server', 'next.backup']);
});

it('does not call a backup good when its photos are in another folder', async () => {
  const file = join(root, 'bare.backup');
  await expect(backUp(connect, join(root, 'typo'), file)).rejects.toThrow('without 1 photo');
});

it('remakes every index, foreign key and trigger', async () => {
  const before = await structureNow();
  await withClient(connection, (client) => new TablesRepository(client).refill(async () => {}));
  expect(await structureNow()).toEqual(before);
});
