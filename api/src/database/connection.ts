import { Pool, type PoolClient, type PoolConfig } from 'pg';
import { isOutage } from './sql-errors';

type ConnectCallback = Parameters<Pool['connect']>[0];

/** Lets plain SQL join a Prisma transaction, by telling which connection that transaction took. */
export class WatchedPool extends Pool {
  onCheckOut?: (client: PoolClient) => void;

  constructor(
    config: PoolConfig,
    private readonly beforeCheckOut?: () => Promise<unknown>,
  ) {
    super(config);
    // A broken connection fails its query and leaves the pool. Unheard, it would end the process.
    this.on('error', () => undefined);
    this.on('connect', (client) => client.on('error', () => undefined));
  }

  override connect(): Promise<PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<PoolClient> | void {
    const taken = this.checkOut();
    if (!callback) return taken;
    taken.then(
      // `query` would drop the connection after any error. A refusal by the database leaves it sound.
      (client) => {
        const { release } = client;
        client.release = (error) => release(error && isOutage(error));
        callback(undefined, client, client.release);
      },
      (error: Error) => callback(error, undefined, () => undefined),
    );
  }

  private async checkOut(): Promise<PoolClient> {
    await this.beforeCheckOut?.();
    const client = await super.connect();
    this.onCheckOut?.(client);
    return client;
  }
}

export interface Connection {
  pool: WatchedPool;
  embedded: boolean;
  close(): Promise<void>;
}

export function connectToServer(url: string): Connection {
  const pool = new WatchedPool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 14_000,
    // Compiling a query takes longer than any of ours runs.
    onConnect: (client) =>
      client.query(`SET timezone = 'UTC'; SET datestyle = 'ISO'; SET jit = off`),
  });
  return { pool, embedded: false, close: () => pool.end() };
}
