// Serves a yard with a year of trade, from a folder of its own. It is made at the first run.
import 'reflect-metadata';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { addDays } from '@rigyard/core';
import { createApp } from '../api/src/app';
import { serve } from '../api/src/cli/serve';
import { Clock } from '../api/src/common/clock';
import { readSettings } from '../api/src/common/settings';
import { connect, openDatabase } from '../api/src/database/open';
import { runCommand } from '../bench/support/figures';
import { DEMO_PASSWORD } from './demo';
import { fillDemo } from './fill';

const FOLDER = join(__dirname, 'data');

async function makeYard(): Promise<void> {
  const DATA_DIR = `${FOLDER}.new`;
  rmSync(DATA_DIR, { recursive: true, force: true });
  mkdirSync(DATA_DIR, { mode: 0o700 });
  const settings = readSettings({ DATA_DIR, TRIAL: '1', REQUESTS_PER_MINUTE: '0' });
  const clock = new Clock();
  const db = await openDatabase(await connect(settings));
  const app = await createApp({ settings, db, clock, printer: { print: () => undefined } });
  await app.listen(0, '127.0.0.1');

  const setClock = (instant: string): void => {
    clock.now = () => new Date(instant);
  };
  const yesterday = addDays(new Date().toISOString().slice(0, 10), -1);
  await fillDemo({ url: await app.getUrl(), setClock }, yesterday, 365);
  await app.close();
  await db.close();
  renameSync(DATA_DIR, FOLDER);
}

runCommand(async () => {
  if (!existsSync(FOLDER)) {
    console.log('Making a yard with a year of trade. This takes a minute or two.');
    await makeYard();
  }
  console.log(
    `Sign in as owner@example.com (or manager@, bookkeeper@, mechanic@, operator@, renter@) with the password "${DEMO_PASSWORD}".\n` +
      `To start afresh, delete ${relative('.', FOLDER)}.`,
  );
  // No other setting is taken, so that the demo can never reach a real database or mail server.
  await serve(readSettings({ DATA_DIR: FOLDER, PORT: process.env.PORT }));
});
