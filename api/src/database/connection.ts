import {
  Pool,
  type Client,
  type ClientBase,
  type DatabaseError,
  type PoolClient,
  type PoolConfig,
} from 'pg';
import { isOutage } from './sql-errors';
import { applyTimeouts, FOR_REQUESTS, type Timeouts } from './timeouts';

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

const READ_ONLY = '25006';

async function setUp(client: ClientBase, timeouts: Timeouts): Promise<void> {
  // During a failover the name may still lead to a standby. The next connection looks it up afresh.
  const wire = (client as Client).connection;
  wire.on('errorMessage', ({ code }: DatabaseError) => code === READ_ONLY && wire.stream.destroy());
  await applyTimeouts(client, timeouts);
  // Compiling a query takes longer than any of ours runs.
  await client.query(`SET timezone = 'UTC'; SET datestyle = 'ISO'; SET jit = off`);
}

/** pg checks the certificate and its name in all of these modes, but warns unless asked by this one. */
const withCheckedTls = (url: string): string =>
  url.includes('uselibpqcompat=true')
    ? url
    : url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)\b/, 'verify-full');

export function connectToServer(url: string, timeouts = FOR_REQUESTS): Connection {
  const pool = new WatchedPool({
    connectionString: withCheckedTls(url),
    max: 16,
    connectionTimeoutMillis: 14_000,
    // Shorter than the silence after which a connection counts as lost.
    idleTimeoutMillis: 10_000,
    onConnect: (client) => setUp(client, timeouts),
  });
  return { pool, embedded: false, close: () => pool.end() };
}
