import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { connectToServer, type Connection } from '../../src/database/connection';
import { connectToEngine, startEngine } from '../../src/database/embedded/engine';
import { migrate, MIGRATIONS_DIR } from '../../src/database/migrate';
import { withClient } from '../../src/database/open';

/** Set, the tests run on that PostgreSQL server, each file in a database of its own. */
export const SERVER_URL = process.env.TEST_DATABASE_URL;

const CACHE = join(__dirname, '../../../node_modules/.cache/rigyard');

async function migratedTemplate() {
  const hash = createHash('sha256');
  for (const name of readdirSync(MIGRATIONS_DIR))
    hash.update(name).update(readFileSync(join(MIGRATIONS_DIR, name)));
  const file = join(CACHE, `${hash.digest('hex')}.tar`);
  if (!existsSync(file)) {
    const engine = await startEngine({});
    const connection = connectToEngine(engine);
    await withClient(connection, migrate);
    // PostgreSQL's own templates are half of the files that each start would unpack.
    await engine.exec('UPDATE pg_database SET datistemplate = false');
    for (const name of ['template0', 'template1']) await engine.exec(`DROP DATABASE ${name}`);
    await engine.exec('CHECKPOINT');
    const dump = await engine.dumpDataDir('none');
    await connection.close();
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    renameSync(`${file}.${process.pid}`, file);
  }
  return new Blob([readFileSync(file)]);
}

/** An empty database on the server at `serverUrl`. */
export async function createServerDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement) => {
    const admin = new Client(serverUrl);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  };
  await run(`CREATE DATABASE ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function connectToThrowAway(): Promise<Connection> {
  if (!SERVER_URL)
    return connectToEngine(await startEngine({ loadDataDir: await migratedTemplate() }));
  const { url, drop } = await createServerDatabase(SERVER_URL);
  const connection = connectToServer(url);
  return { ...connection, close: () => connection.close().then(drop) };
}
