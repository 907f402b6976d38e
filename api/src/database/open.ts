import type { PoolClient } from 'pg';
import { OperatorError } from '../common/operator-error';
import type { Progress } from '../common/progress';
import type { Settings } from '../common/settings';
import { connectToServer, type Connection } from './connection';
import { Database } from './database';
import { refuseIfMoved } from './embedded/moved';
import { openEmbedded } from './embedded/open-embedded';
import { migrate } from './migrate';
import { applyTimeouts, FOR_LONG_WORK, type Timeouts } from './timeouts';

/** For a person, so with no password. */
export function nameOfDatabase({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return `the embedded database in ${DATA_DIR}`;
  const { host, pathname, searchParams } = new URL(DATABASE_URL);
  return `PostgreSQL at ${searchParams.get('host') ?? host}${pathname}`;
}

export async function connect(
  { DATABASE_URL, DATA_DIR }: Settings,
  timeouts?: Timeouts,
): Promise<Connection> {
  if (DATABASE_URL) return connectToServer(DATABASE_URL, timeouts);
  await refuseIfMoved(DATA_DIR);
  return openEmbedded(DATA_DIR);
}

/** One connection, for work that may take far longer than a request. */
export async function withClient<Result>(
  { pool, embedded }: Connection,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    if (!embedded) await applyTimeouts(client, FOR_LONG_WORK);
    return await work(client);
  } finally {
    // With those timeouts it must not go on to serve requests.
    client.release(!embedded);
  }
}

export async function openDatabase(connection: Connection, progress?: Progress): Promise<Database> {
  try {
    await withClient(connection, (client) => migrate(client, undefined, progress));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new Database(connection);
}
