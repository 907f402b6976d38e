import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../src/database/embedded/open-embedded';
import { vacuum } from '../../src/database/embedded/vacuum';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'rigyard-test-'));
let connection;
const query = async (text) => (await connection.pool.query(text)).rows;

beforeAll(async () => {
  // What a kill during the first start leaves behind.
  fs.mkdirSync(join(dataDir, 'database.new'));
  fs.writeFileSync(join(dataDir, 'database.new/PG_VERSION'), '');
  connection = await openEmbedded(dataDir);
  await query('CREATE TABLE notes AS SELECT generate_series(1, 5000) AS n');
});

afterAll(async () => {
  await connection.close();
  fs.rmSync(dataDir, { recursive: true });
});

it('syncs the disk before it acknowledges a write', async () => {
  const fsync = jest.spyOn(fs, 'fsyncSync');
  await query('INSERT INTO notes VALUES (0)');
  expect(fsync).toHaveBeenCalled();
});

it('refuses a second engine on the folder', async () => {
  await expect(openEmbedded(dataDir)).rejects.toThrow('already using');
});

it('reuses the space of old rows once it has vacuumed', async () => {
  const sizeAfterRewrite = async () => {
    await query('UPDATE notes SET n = n + 1');
    await vacuum(connection.pool);
    return (await query(`SELECT pg_relation_size('notes')::int AS bytes`))[0].bytes;
  };
  const first = await sizeAfterRewrite();
  await sizeAfterRewrite();
  expect(await sizeAfterRewrite()).toBeLessThanOrEqual(first + 8192);
  expect(
    await query(`SELECT reltuples > 0 AS analyzed FROM pg_class WHERE relname = 'notes'`),
  ).toEqual([{ analyzed: true }]);
});

it('lets other work run between queries', async () => {
  let queries = 0;
  let seenAt;
  setImmediate(() => (seenAt = queries));
  for (; queries < 20; queries++) await query('SELECT 1');
  expect(seenAt).toBeLessThan(2);
});
