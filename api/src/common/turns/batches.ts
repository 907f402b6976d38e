import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/** How long one piece of work may keep everyone else waiting. */
const SLICE_MS = 60;
const ROWS = { first: 8, most: 400, growth: 3 };
/** An ordinary request takes a turn of the event loop for each trip to the database. */
const LOOP_TURNS = 8;

// One pause at a time, so that there is one between any two pieces of long work.
const inTurn = pLimit(1);

/** Lets the requests that are waiting run to their end. It costs nothing when there are none. */
export const giveWay = (): Promise<void> =>
  inTurn(async () => {
    for (let turn = 0; turn < LOOP_TURNS; turn++) await setImmediate();
  });

/** After long work, so that others do not wait for one such piece at each trip to the database. */
export async function thenGivingWay<Result>(work: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  try {
    return await work();
  } finally {
    if (performance.now() - start > SLICE_MS) await giveWay();
  }
}

let batchesDone = 0;

/** It rises for as long as long work goes on. */
export const countOfBatches = (): number => batchesDone;

/** Sizes each batch by how long the last took, since a row may cost a hundred times another's. */
export async function inBatches<Row>(
  rows: readonly Row[],
  work: (batch: Row[]) => Promise<unknown>,
  around = (timed: () => Promise<void>): Promise<void> => timed(),
): Promise<void> {
  let size = ROWS.first;
  for (let from = 0; from < rows.length;) {
    if (from > 0) {
      batchesDone++;
      await giveWay();
    }
    const batch = rows.slice(from, (from += size));
    await around(async () => {
      const start = performance.now();
      await work(batch);
      const factor = Math.min(SLICE_MS / (performance.now() - start), ROWS.growth);
      size = Math.min(Math.ceil(size * factor), ROWS.most);
    });
  }
}

export async function readInBatches<Row, Found>(
  rows: readonly Row[],
  read: (batch: Row[]) => Promise<Found[]>,
): Promise<Found[]> {
  const found: Found[][] = [];
  await inBatches(rows, async (batch) => found.push(await read(batch)));
  return found.flat();
}
