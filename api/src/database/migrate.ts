import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { ClientBase } from 'pg';
import { OperatorError } from '../common/operator-error';
import { NO_PROGRESS } from '../common/progress';

export const MIGRATIONS_DIR = join(__dirname, '../../prisma/migrations');
export const MIGRATIONS_TABLE = 'migrations';

const migrationNames = (): string[] =>
  readdirSync(MIGRATIONS_DIR)
    .map((file) => parse(file).name)
    .sort();

export async function appliedMigrations(client: ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ found: boolean }>(
    `SELECT to_regclass('${MIGRATIONS_TABLE}') IS NOT NULL AS found`,
  );
  if (!rows[0]?.found) return [];
  const applied = await client.query<{ name: string }>(
    `SELECT name FROM ${MIGRATIONS_TABLE} ORDER BY id`,
  );
  return applied.rows.map(({ name }) => name);
}

export function refuseUnknownMigrations(names: string[]): void {
  const known = migrationNames();
  if (names.some((name) => !known.includes(name))) {
    throw new OperatorError('This data was written by a later Rigyard. Upgrade to open it.');
  }
}

/** Applies the migrations that are still to run, or the next `count` of them. */
export async function migrate(
  client: ClientBase,
  count?: number,
  progress = NO_PROGRESS,
): Promise<void> {
  const applied = await appliedMigrations(client);
  refuseUnknownMigrations(applied);
  const steps = migrationNames().slice(applied.length).slice(0, count);
  if (steps.length === 0) return;
  const announce = (message: string): void => {
    const step = steps.findIndex((name) => message.includes(`MIGRATION ${name} `)) + 1;
    // An empty database is set up in a moment.
    if (step > 0 && applied.length > 0) {
      progress.step(`Upgrading the database: step ${step} of ${steps.length}`);
    }
  };
  const { runner } = await import('node-pg-migrate');
  const quiet = (): void => undefined;
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIR,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    count,
    advisoryLockMode: 'wait',
    logger: { debug: quiet, info: announce, warn: quiet, error: quiet },
  }).catch(({ message }: Error) => {
    throw new OperatorError(`Cannot set up the database's tables: ${message.split('\n')[0]}`);
  });
}
