import type { Socket } from 'node:net';
import type { Client, ClientBase } from 'pg';

/** In seconds. */
export interface Timeouts {
  statement: number;
  lock: number;
  idleTransaction: number;
}

/** A lock is waited for longer than a frozen process can hold it, so the write behind it succeeds. */
export const FOR_REQUESTS: Timeouts = { statement: 15, lock: 12, idleTransaction: 10 };

/** Migrations, backups, restores and the other commands. */
export const FOR_LONG_WORK: Timeouts = { statement: 3600, lock: 3600, idleTransaction: 600 };

export function applyTimeouts(client: ClientBase, timeouts: Timeouts): Promise<unknown> {
  const { statement, lock, idleTransaction } = timeouts;
  // PostgreSQL answers or gives up within `statement`, so a longer silence means that it is gone.
  const silence = statement + 2;
  const socket = (client as Client).connection.stream as Socket;
  socket.setTimeout(silence * 1000, () => socket.destroy());
  return client.query(`
    SET statement_timeout = '${statement}s';
    SET lock_timeout = '${lock}s';
    SET idle_in_transaction_session_timeout = '${idleTransaction}s';
    SET idle_session_timeout = '${silence}s';
    SET tcp_user_timeout = '${silence}s'`);
}
