import { photoName, thumbnailOf } from '@rigyard/core';
import { escapeIdentifier as quoted, type ClientBase } from 'pg';
import { MIGRATIONS_TABLE } from '../database/migrate';
import type { StoredItem } from './stored-files';

export const BATCH_ROWS = 1000;

/** Whole tables, on one connection. It needs no more rights than owning them. */
export class TablesRepository {
  constructor(private readonly client: ClientBase) {}

  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    await this.client.query('BEGIN ISOLATION LEVEL REPEATABLE READ');
    try {
      const result = await work();
      await this.client.query('COMMIT');
      return result;
    } catch (error) {
      await this.client.query('ROLLBACK');
      throw error;
    }
  }

  async names(): Promise<string[]> {
    const { rows } = await this.client.query<{ name: string }>(
      'SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema() AND tablename <> $1',
      [MIGRATIONS_TABLE],
    );
    return rows.map(({ name }) => name);
  }

  async hasAccounts(): Promise<boolean> {
    return (await this.client.query('SELECT FROM users LIMIT 1')).rowCount === 1;
  }

  async signingKey(): Promise<string | undefined> {
    const { rows } = await this.client.query<{ key: string }>(
      'SELECT signing_key AS key FROM installation',
    );
    return rows[0]?.key;
  }

  async storedItems(): Promise<StoredItem[]> {
    if (!(await this.names()).includes('attachments')) return this.photosBeforeAttachments();
    const { rows } = await this.client.query<{ files: StoredItem }>(`
      SELECT array_remove(ARRAY[path, thumbnail_path], NULL) AS files
      FROM attachments WHERE loose_since IS NULL`);
    return rows.map(({ files }) => files);
  }

  /** A backup taken ahead of an upgrade does not migrate what it saves. */
  private async photosBeforeAttachments(): Promise<StoredItem[]> {
    const { rows } = await this.client.query<{ url: string }>(
      'SELECT unnest(photos) AS url FROM machines',
    );
    return rows.map(({ url }) =>
      [url, thumbnailOf(url)].map((size) => `photos/${photoName(size)}`),
    );
  }

  async *read(table: string): AsyncGenerator<string[]> {
    await this.client.query(
      `DECLARE dump CURSOR FOR SELECT whole::text FROM ${quoted(table)} whole`,
    );
    for (;;) {
      const { rows } = await this.client.query<{ whole: string }>(`FETCH ${BATCH_ROWS} FROM dump`);
      if (rows.length === 0) break;
      yield rows.map(({ whole }) => whole);
    }
    await this.client.query('CLOSE dump');
  }

  async insert(table: string, rows: string[]): Promise<void> {
    await this.client.query(
      `INSERT INTO ${quoted(table)} SELECT * FROM unnest($1::text[]::${quoted(table)}[])`,
      [rows],
    );
  }

  async sequences(): Promise<Record<string, string>> {
    const { rows } = await this.client.query<[string, string]>({
      rowMode: 'array',
      text: `SELECT sequencename, last_value::text FROM pg_sequences
        WHERE schemaname = current_schema() AND last_value IS NOT NULL AND sequencename <> $1`,
      values: [`${MIGRATIONS_TABLE}_id_seq`],
    });
    return Object.fromEntries(rows);
  }

  async setSequences(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.client.query('SELECT setval($1, $2)', [quoted(name), value]);
    }
  }

  /** Empties the tables for `load`, which runs with no triggers, foreign keys or plain indexes. */
  async refill(load: () => Promise<void>): Promise<void> {
    const tables = (await this.names()).map(quoted);
    const { rows: parts } = await this.client.query<{ remove: string; remake: string }>(`
      SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS remove,
        format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
          pg_get_constraintdef(oid)) AS remake
      FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace
      UNION ALL
      SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
      FROM pg_index JOIN pg_class ON oid = indrelid
      WHERE relnamespace = current_schema()::regnamespace AND NOT (indisunique OR indisexclusion)`);
    await this.runAll([
      ...parts.map(({ remove }) => remove),
      ...tables.map((table) => `ALTER TABLE ${table} DISABLE TRIGGER USER; DELETE FROM ${table}`),
    ]);
    await load();
    await this.runAll([
      ...parts.map(({ remake }) => remake),
      ...tables.map((table) => `ALTER TABLE ${table} ENABLE TRIGGER USER; ANALYZE ${table}`),
    ]);
  }

  private async runAll(statements: string[]): Promise<void> {
    await this.client.query(statements.join(';'));
  }
}
