import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { ApiError } from './api-error';

// One at a time, so that the memory they take does not add up.
const inTurn = pLimit(1);

/** A child that could not start, or was stopped along with the server, says nothing of its file. */
const wasInterrupted = ({ syscall, killed, signal }: ExecFileException): boolean =>
  !!syscall || (!killed && (signal === 'SIGINT' || signal === 'SIGTERM'));

/**
 * Runs Node on an uploaded file, and gives its output. Unlike a thread, a process gives all its
 * memory back, and a file that crashes it leaves the server standing.
 */
export const runChild = (args: (string | number)[], input?: Buffer): Promise<Buffer> =>
  inTurn(async () => {
    const running = promisify(execFile)(process.execPath, args.map(String), {
      encoding: 'buffer',
      maxBuffer: 32 * 1024 * 1024,
      timeout: 30_000,
    });
    // A child that has ended breaks the pipe, and its exit code says why.
    running.child.stdin?.on('error', () => undefined).end(input);
    const { stdout } = await running.catch((error: ExecFileException) => {
      throw wasInterrupted(error)
        ? new ApiError('unavailable', 'The file cannot be read just now. Try again shortly.')
        : error;
    });
    return stdout;
  });
