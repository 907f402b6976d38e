import { Logger } from '@nestjs/common';
import type { Pool } from 'pg';
import { isBackupRunning } from '../../common/backup-lock';
import { countOfBatches, giveWay } from '../../common/turns/batches';

const EVERY_MS = 30_000;
const DURING_LONG_WORK = { everyMs: 1000, logBytes: 16 * 2 ** 20 };

/** The embedded engine has no background workers, so this does what theirs would. */
export async function vacuum(pool: Pool): Promise<void> {
  await pool.query('SELECT pg_stat_force_next_flush()');
  const { rows } = await pool.query<{ name: string }>(`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables JOIN pg_class ON oid = relid
    WHERE n_mod_since_analyze > 200 + reltuples / 10`);
  const steps = rows.flatMap(({ name }) => [`VACUUM ${name}`, `ANALYZE ${name}`]);
  for (const step of [...steps, 'CHECKPOINT']) {
    await giveWay();
    await pool.query(step);
  }
}

async function checkpointIfMuchIsWritten(pool: Pool): Promise<void> {
  const { rowCount } = await pool.query(
    'SELECT FROM pg_control_checkpoint() WHERE pg_current_wal_insert_lsn() - redo_lsn > $1',
    [DURING_LONG_WORK.logBytes],
  );
  if (!rowCount) return;
  await giveWay();
  await pool.query('CHECKPOINT');
}

/** Returns the function that stops it. */
export function scheduleVacuum(pool: Pool, dataDir: string): () => Promise<void> {
  let running = Promise.resolve();
  const start = (task: (pool: Pool) => Promise<void>): void => {
    running = running
      .then(() => (isBackupRunning(dataDir) ? undefined : task(pool)))
      .catch((error: unknown) => new Logger('Vacuum').warn(String(error)));
  };
  let batches = countOfBatches();
  const timers = [
    setInterval(() => start(vacuum), EVERY_MS).unref(),
    // Others already wait for long work, so its checkpoints are kept small. Ordinary writes are
    // spared that, since each checkpoint makes them log whole pages again.
    setInterval(() => {
      if (countOfBatches() > batches) start(checkpointIfMuchIsWritten);
      batches = countOfBatches();
    }, DURING_LONG_WORK.everyMs).unref(),
  ];
  return () => {
    timers.forEach(clearInterval);
    return running;
  };
}
