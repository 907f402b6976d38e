import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

const SLOW_CALLERS_MS = 8_000;
// Longer than a request can wait for a database that has gone silent.
const DEADLINE_MS = 25_000;

const isBeingWorkedOn = (response?: ServerResponse): boolean =>
  !!response && response.req.complete && !response.writableEnded && !response.writableNeedDrain;

/** Resolves at SIGTERM or SIGINT. The process then ends by the deadline, whatever it waits for. */
export async function stopSignal(): Promise<void> {
  await new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  setTimeout(() => {
    console.error(`Stopped with work unfinished after ${DEADLINE_MS / 1000} seconds.`);
    process.exit(1);
  }, DEADLINE_MS).unref();
}

/** Gives the function that takes no more requests, and resolves once those under way are answered. */
export function closerOf(server: Server): () => Promise<unknown> {
  const connections = new Map<Socket, ServerResponse | undefined>();
  server.on('connection', (socket: Socket) => {
    connections.set(socket, undefined);
    socket.once('close', () => connections.delete(socket));
  });
  server.prependListener('request', ({ socket }, response) => connections.set(socket, response));
  return () => {
    const patientUntil = Date.now() + SLOW_CALLERS_MS;
    setInterval(() => {
      // Those that are kept alive would otherwise hold the server open after their last answer.
      server.closeIdleConnections();
      for (const [socket, response] of connections) {
        if (response) response.shouldKeepAlive = false;
        if (Date.now() > patientUntil && !isBeingWorkedOn(response)) socket.destroy();
      }
    }, 50).unref();
    return once(server.close(), 'close');
  };
}
