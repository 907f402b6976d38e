import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { StandIn } from './stand-in';

const METHODS = ['setClock', 'setSwitches', 'runJobs', 'printed', 'sql'] as const;

export type RemoteStandIn = Pick<StandIn, 'url' | 'close'> & {
  [Name in (typeof METHODS)[number]]: (
    ...args: Parameters<StandIn[Name]>
  ) => Promise<Awaited<ReturnType<StandIn[Name]>>>;
};

/** The stand-in in a process of its own, for test runners that cannot load the server's code. */
export async function spawnStandIn(settings = {}): Promise<RemoteStandIn> {
  const root = join(__dirname, '../../..');
  const child = fork(join(__dirname, 'stand-in-child.ts'), [JSON.stringify(settings)], {
    cwd: root,
    execArgv: ['--require', '@swc-node/register'],
    env: { ...process.env, NODE_OPTIONS: '' },
    serialization: 'advanced',
  });
  const exited = once(child, 'exit');
  const [{ url }] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The stand-in did not start'))),
  ]);

  const waiting = [];
  child.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
  );
  const call = (method, args) =>
    new Promise((resolve, reject) =>
      child.send({ id: waiting.push({ resolve, reject }) - 1, method, args }),
    );

  return {
    ...Object.fromEntries(METHODS.map((method) => [method, (...args) => call(method, args)])),
    url,
    async close() {
      child.disconnect();
      const [code] = await exited;
      if (code) throw new Error('The stand-in failed, and printed why');
    },
  } as RemoteStandIn;
}
