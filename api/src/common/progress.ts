import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

/** How long work tells the operator that it is getting on. */
export interface Progress {
  /** A line that is always shown. */
  step(text: string): void;
  /** Where the work has got to. It is shown every few seconds, so quick work stays quiet. */
  update(text: string): void;
}

export const NO_PROGRESS: Progress = { step: () => undefined, update: () => undefined };

/** Prints from a thread of its own, since the embedded database holds this one for a whole statement. */
export async function withProgress<Result>(
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  let printer: Worker | undefined;
  const update = (text: string): void =>
    (printer ??= new Worker(join(__dirname, 'progress-thread.js'))).postMessage(text);
  const step = (text: string): void => {
    console.error(text);
    update(text);
  };
  try {
    return await work({ step, update });
  } finally {
    await printer?.terminate();
  }
}
