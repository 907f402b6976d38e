import './thrift';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '../../src/app';
import { Clock } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs';
import { readSettings, type Settings } from '../../src/common/settings';
import type { Connection } from '../../src/database/connection';
import { openDatabase } from '../../src/database/open';
import { ROW_TYPES } from '../../src/database/row-types';
import { AnswerCheck } from './answer-check';
import { connectToThrowAway } from './databases';
import { behindSwitches, type Switches } from './switches';

class SettableClock extends Clock {
  frozenAt?: Date;

  override now() {
    return this.frozenAt ?? super.now();
  }
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** The real API on a throw-away database, with a clock and a network that tests control. */
export async function startStandIn(
  env: Record<string, string> = {},
  connect: (settings: Settings) => Promise<Connection> = connectToThrowAway,
) {
  const dataDir = mkdtempSync(join(tmpdir(), 'rigyard-test-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    REQUESTS_PER_MINUTE: '0',
    TRUSTED_PROXIES: '1',
    LOG_LEVEL: 'debug',
    ...env,
  });
  const clock = new SettableClock();
  const printed: string[] = [];
  let switches: Switches = {};
  const network = behindSwitches(() => switches);
  const answers = new AnswerCheck();
  const db = await openDatabase(await connect(settings));
  const app = await createApp(
    { settings, db, clock, printer: { print: (line) => void printed.push(line) } },
    (request, response, next) => {
      answers.watch(request, response);
      network(request, response, next);
    },
  );
  await app.listen(0, '127.0.0.1');

  return {
    url: await app.getUrl(),
    app,
    dataDir,
    /** Freezes the server's clock. With no argument, it runs again. */
    setClock(instant?: string) {
      clock.frozenAt = instant ? new Date(instant) : undefined;
    },
    /** Replaces all switches. With no argument, all are off. */
    setSwitches(next: Switches = {}) {
      switches = { ...next };
    },
    /** Throws if an answer since the last call did not fit the OpenAPI document. So does `close`. */
    checkAnswers: () => answers.assertAllFit(),
    /** Runs every scheduled job now. */
    async runJobs() {
      await db.connection.pool.query('DELETE FROM scheduled_jobs');
      await app.get(Jobs).runDue();
      await db.settled();
    },
    /** Waits for work that follows a commit, then gives the console's lines so far. */
    async printed() {
      await db.settled();
      return printed;
    },
    async sql(text: string, values: unknown[] = []) {
      return (await db.connection.pool.query({ text, values, types: ROW_TYPES })).rows;
    },
    async close() {
      app.getHttpServer().closeAllConnections();
      await app.close();
      await db.close();
      rmSync(dataDir, { recursive: true, force: true });
      answers.assertAllFit();
    },
  };
}
