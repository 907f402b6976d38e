import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { extract } from 'tar';
import { restore } from '../../../src/backups/restore';
import { connect } from '../../../src/database/open';
import { clientOf } from '../../support';
import { createServerDatabase, SERVER_URL } from '../../support/databases';
import { startStandIn, type StandIn } from '../../support/stand-in';

export const RELEASES = readdirSync(__dirname).filter((name) => /^\d/.test(name));

const OPENERS = {
  async backup(folder, settings) {
    const database = SERVER_URL ? await createServerDatabase(SERVER_URL) : undefined;
    const open = () => connect({ ...settings, DATABASE_URL: database?.url });
    const target = { connect: open, databaseName: 'the sample', dataDir: settings.DATA_DIR };
    await restore(target, join(folder, 'yard.backup'));
    const connection = await open();
    return { ...connection, close: () => connection.close().then(database?.drop) };
  },
  'data folder'(folder, settings) {
    const packed = brotliDecompressSync(readFileSync(join(folder, 'data.tar.br')));
    extract({ cwd: settings.DATA_DIR, sync: true, strict: true }).end(packed);
    return connect(settings);
  },
};

/**
 * Today's server on what a release stored for `sample-yard.ts`, at the moment that it was stored.
 * `answers` are what that release then said, and `callers` are signed in with its tokens.
 */
export function useRelease(version: string, form: keyof typeof OPENERS = 'backup') {
  const folder = join(__dirname, version);
  const facts = JSON.parse(gunzipSync(readFileSync(join(folder, 'facts.json.gz'))).toString());
  const sample = { ...facts, server: {} as StandIn, callers: {} };
  beforeAll(async () => {
    Object.assign(
      sample.server,
      await startStandIn({}, (settings) => OPENERS[form](folder, settings)),
    );
    sample.server.setClock(facts.at);
    for (const [name, account] of Object.entries(facts.accounts))
      sample.callers[name] = { ...account, ...clientOf(sample.server, account.token) };
  }, 180_000);
  afterAll(() => sample.server.close());
  return sample;
}
