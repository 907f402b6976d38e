import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { createServer, request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { requireAccess } from '../common/file-permissions';
import { OperatorError } from '../common/operator-error';
import type { Outcome, Task } from './catalogue';

// The embedded database has room for one process, so commands reach a running server through this.
// A socket's path may be only about 100 bytes long, so both sides move to its folder. They do not
// move back, which a service user could not do if started from somebody else's home.
const SOCKET = 'rigyard.sock';

const folderOf = (dataDir: string): string => join(dataDir, 'control');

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
  process.chdir(folder);
  server.listen(SOCKET);
  return () => once(server.close(), 'close');
}

export async function sendTask(dataDir: string, task: Task): Promise<Outcome> {
  try {
    process.chdir(folderOf(dataDir));
    const sent = request({ method: 'POST', socketPath: SOCKET, agent: false });
    sent.end(JSON.stringify(task));
    const [answer] = (await once(sent, 'response')) as [IncomingMessage];
    return (await json(answer)) as Outcome;
  } catch {
    if (existsSync(folderOf(dataDir))) requireAccess(folderOf(dataDir));
    throw new OperatorError(
      `The Rigyard process that is using ${dataDir} does not answer. Try again shortly.`,
    );
  }
}
