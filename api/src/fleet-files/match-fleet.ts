import { setImmediate } from 'node:timers/promises';
import { plainLetters, serialKey, type Machine, type RowNote } from '@rigyard/core';
import { quoted } from '../sheets/table';
import type { SheetMachine } from './row-reader';

export type Identity = Pick<Machine, 'name' | 'make' | 'model' | 'serial'>;

export interface Matched {
  fresh: Machine[];
  skipped: RowNote[];
  warnings: RowNote[];
}

const BETWEEN_PAUSES = 1000;

/** "N/A" and "none" identify nothing. */
const realSerial = ({ serial }: Identity): string =>
  /[1-9]/.test(serial) ? serialKey(serial) : '';

// Surest first. The later ones still know a machine that was renamed, or given its serial, in the app.
const MATCHES: { ofRow: (row: Identity) => string; ofKept?: (kept: Identity) => string }[] = [
  { ofRow: (row) => plainLetters(`${row.name}\n${row.make}\n${row.model}\n${realSerial(row)}`) },
  { ofRow: (row) => realSerial(row) && plainLetters(`${realSerial(row)}\n${row.name}`) },
  { ofRow: (row) => realSerial(row) && plainLetters(`${realSerial(row)}\n${row.make}`) },
  {
    ofRow: (row) => (realSerial(row) ? '' : plainLetters(`${row.name}\n${row.make}\n${row.model}`)),
    ofKept: (kept) => plainLetters(`${kept.name}\n${kept.make}\n${kept.model}`),
  },
];

async function eachPausing<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => unknown,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % BETWEEN_PAUSES === 0) await setImmediate();
  }
}

/** Pairs rows with machines of the fleet, one to one, so that five like machines in a sheet are still five. */
async function pair(rows: SheetMachine[], fleet: Identity[]): Promise<Map<SheetMachine, Identity>> {
  const pairs = new Map<SheetMachine, Identity>();
  const unpaired = new Set(fleet);
  for (const { ofRow, ofKept = ofRow } of MATCHES) {
    if (unpaired.size === 0 || pairs.size === rows.length) break;
    const waiting = new Map<string, Identity[]>();
    // Only the sheet's keys are held, since the fleet may be many times its size.
    await eachPausing(rows, (row) => waiting.set(ofRow(row.machine), []));
    waiting.delete('');
    await eachPausing(unpaired, (kept) => waiting.get(ofKept(kept))?.push(kept));
    await eachPausing(rows, (row) => {
      const kept = !pairs.has(row) && waiting.get(ofRow(row.machine))?.pop();
      if (!kept) return;
      pairs.set(row, kept);
      unpaired.delete(kept);
    });
  }
  return pairs;
}

/** Leaves out the rows that the fleet already has, and warns of other repeated serial numbers. */
export async function matchFleet(rows: SheetMachine[], fleet: Identity[]): Promise<Matched> {
  const pairs = await pair(rows, fleet);
  const nameBySerial = new Map<string, string>();
  await eachPausing(fleet, (kept) => nameBySerial.set(realSerial(kept), kept.name));

  const matched: Matched = { fresh: [], skipped: [], warnings: [] };
  await eachPausing(rows, (entry) => {
    const { row, machine } = entry;
    const kept = pairs.get(entry);
    if (kept)
      return matched.skipped.push({
        row,
        message: `Already in the fleet as ${quoted(kept.name)}.`,
      });
    const serial = realSerial(machine);
    const twin = serial && nameBySerial.get(serial);
    if (twin)
      matched.warnings.push({ row, message: `${quoted(twin)} has the same serial number.` });
    nameBySerial.set(serial, machine.name);
    return matched.fresh.push(machine);
  });
  return matched;
}
