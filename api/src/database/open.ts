import type { PoolClient } from 'pg';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { connectToServer, type Connection } from './connection';
import { Database } from './database';
import { openEmbedded } from './embedded/open-embedded';
import { migrate } from './migrate';

export async function connect({ DATABASE_URL, DATA_DIR }: Settings): Promise<Connection> {
  if (DATABASE_URL) return connectToServer(DATABASE_URL);
  return openEmbedded(DATA_DIR);
}

export async function withClient<Result>(
  { pool }: Connection,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

export async function openDatabase(connection: Connection): Promise<Database> {
  try {
    await withClient(connection, migrate);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new Database(connection);
}
