import { join } from 'node:path';
import { FOLDERS } from '../attachments/attachment';

/**
 * A backup is a gzipped tar of this manifest, `tables/NAME.jsonl` and the stored files. Each line of
 * a table is a JSON string holding one row as PostgreSQL prints it, which either database reads
 * back exactly.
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
/** In a backup, as in DATA_DIR. */
export const FILE_FOLDERS = Object.values(FOLDERS);

export const tableFile = (folder: string, table: string): string =>
  join(folder, TABLES, `${table}.jsonl`);
