import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { ApiError } from './api-error';
import { makeRoomForChild } from './child-room';

type Refusal = 'too large' | 'unreadable';

const MOST_MEMORY = 160 * 1024 * 1024;
const HEAP = ['--max-old-space-size=96', '--max-semi-space-size=2'];

// One at a time, so that the memory they take does not add up. Nobody has two in this line.
const inTurn = pLimit(1);

function refusalFor(error: ExecFileException): Refusal {
  const { syscall, killed, signal, code, stderr } = error;
  // A child that could not start, or was stopped along with the server, says nothing of its file.
  if (syscall || (!killed && (signal === 'SIGINT' || signal === 'SIGTERM'))) {
    throw new ApiError('unavailable', 'The file cannot be read just now. Try again shortly.');
  }
  const said = /(too large|unreadable)$/.exec(String(stderr))?.[0];
  if (said) return said as Refusal;
  const ranOut = killed || signal === 'SIGABRT' || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
  if (ranOut) return 'too large';
  if (signal) return 'unreadable';
  throw error;
}

/**
 * Runs a script that calls `answerParent` on an uploaded file, and gives its output. Unlike a
 * thread, a process gives all its memory back, and a file that crashes it leaves the server standing.
 */
export const runChild = (script: string, job: object): Promise<Buffer | Refusal> =>
  inTurn(async () => {
    await makeRoomForChild();
    return promisify(execFile)(
      process.execPath,
      [...HEAP, script, JSON.stringify(job), String(MOST_MEMORY)],
      { encoding: 'buffer', maxBuffer: 24 * 1024 * 1024, timeout: 30_000 },
    ).then(({ stdout }) => stdout, refusalFor);
  });
