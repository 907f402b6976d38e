import { setTimeout } from 'node:timers/promises';
import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const WORTH_COLLECTING = 16 * 1024 * 1024;
/** The first frees the garbage, and the second packs what is left into fewer pages. */
const COLLECTIONS = 2;
/** Long enough for a request's trips to PostgreSQL, so that none waits for both. */
const PAUSE_MS = 100;

const heapSize = (): number => getHeapStatistics().total_physical_size;

let collect: (() => void) | undefined;
let settledSize: number | undefined;

/** V8 keeps what a large file left behind for minutes, and a child's memory would come on top of it. */
export async function makeRoomForChild(): Promise<void> {
  settledSize = Math.min(settledSize ?? Infinity, heapSize());
  if (heapSize() < settledSize + WORTH_COLLECTING) return;
  setFlagsFromString('--expose-gc');
  collect ??= runInNewContext('gc') as () => void;
  for (let count = 0; count < COLLECTIONS; count++) {
    await setTimeout(PAUSE_MS);
    collect();
  }
  settledSize = heapSize();
}
