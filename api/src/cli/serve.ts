import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { INestApplication } from '@nestjs/common';
import { createApp } from '../app';
import { Installation } from '../common/installation';
import { Jobs } from '../common/jobs';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { connect, openDatabase } from '../database/open';

async function listen(app: INestApplication, { PORT, HOST }: Settings): Promise<void> {
  const server = app.getHttpServer() as Server;
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Set PORT to another.`
        : `Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`,
    );
  });
}

function addressOf(app: INestApplication): string {
  const { address, family, port } = (app.getHttpServer() as Server).address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Serves until SIGTERM or SIGINT, then finishes the requests under way. */
export async function serve(settings: Settings): Promise<void> {
  const stopped = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const db = await openDatabase(await connect(settings));
  let app: INestApplication | undefined;
  try {
    app = await createApp({ settings, db });
    await listen(app, settings);
    const installation = app.get(Installation);
    await installation.recordStart();
    app.get(Jobs).start();
    console.log(`Rigyard is running at ${addressOf(app)} in ${installation.mode} mode.`);
    await stopped;
  } finally {
    await app?.close();
    await db.close();
  }
}
