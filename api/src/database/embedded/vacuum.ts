import { Logger } from '@nestjs/common';
import type { Pool } from 'pg';
import { isBackupRunning } from '../../common/backup-lock';
import { giveWay } from '../../common/turns/batches';

const EVERY_MS = 30_000;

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

/** Returns the function that stops it. */
export function scheduleVacuum(pool: Pool, dataDir: string): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => (isBackupRunning(dataDir) ? undefined : vacuum(pool)))
      .catch((error: unknown) => new Logger('Vacuum').warn(String(error)));
  }, EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
