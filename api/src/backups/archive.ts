import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * A backup is a gzipped tar of this manifest, `tables/NAME.jsonl` and `photos/`. Each line of a table
 * is a JSON string holding one row as PostgreSQL prints it, which either database reads back exactly.
 */
export interface Manifest {
  format: typeof FORMAT;
  migrations: string[];
  rowCounts: Record<string, number>;
  sequences: Record<string, string>;
}

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const TABLES = 'tables';
export const PHOTOS = 'photos';

export const tableFile = (folder: string, table: string): string =>
  join(folder, TABLES, `${table}.jsonl`);

export async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.rigyard-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
