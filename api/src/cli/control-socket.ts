import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { createServer, request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../common/operator-error';
import type { Outcome, Task } from './tasks';

// The embedded database has room for one process, so commands reach a running server through this.
const SOCKET = 'rigyard.sock';

const folderOf = (dataDir: string): string => join(dataDir, 'control');

/** A socket's path may be only about 100 bytes long, so it is opened from its own folder. */
function from<Result>(folder: string, open: () => Result): Result {
  const before = process.cwd();
  process.chdir(folder);
  try {
    return open();
  } finally {
    process.chdir(before);
  }
}

/** Only the folder's owner can connect. Returns the function that stops it. */
export function acceptTasks(
  dataDir: string,
  run: (task: Task) => Promise<Outcome>,
): () => Promise<unknown> {
  const folder = folderOf(dataDir);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { mode: 0o700 });
  const server = createServer((asked, response) => {
    void (json(asked) as Promise<Task>)
      .then(run)
      .catch((error: Error): Outcome => ({ ok: false, lines: [error.message] }))
      .then((outcome) => response.end(JSON.stringify(outcome)));
  });
  server.on('error', () =>
    console.error('Commands cannot reach this server while it runs. Stop it to use them.'),
  );
  from(folder, () => server.listen(SOCKET));
  return () => new Promise((closed) => from(folder, () => server.close(closed)));
}

export async function sendTask(dataDir: string, task: Task): Promise<Outcome> {
  try {
    const socket = from(folderOf(dataDir), () => connect(SOCKET));
    const sent = request({ method: 'POST', createConnection: () => socket }).end(
      JSON.stringify(task),
    );
    const [answer] = (await once(sent, 'response')) as [IncomingMessage];
    return (await json(answer)) as Outcome;
  } catch {
    throw new OperatorError(
      `The Rigyard process that is using ${dataDir} does not answer. Try again shortly.`,
    );
  }
}
