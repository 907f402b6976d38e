import { plainLetters, serialKey, unitKey, type Machine, type RowNote } from '@rigyard/core';
import { giveWay } from '../common/turns/batches';
import { quoted } from '../sheets/table';
import type { SheetMachine } from './read-fleet';

type Marks = Pick<Machine, 'name' | 'make' | 'model' | 'serial' | 'unitNumber'>;

export interface Identity extends Marks {
  id: string;
  renamedFrom: { name: string }[];
}

export interface Matched {
  fresh: Machine[];
  /** The other rows, by the id of their machine in the fleet. */
  known: Map<string, SheetMachine>;
  warnings: RowNote[];
}

type Mark = (machine: Marks) => string;

interface Match {
  ofRow: Mark;
  ofKept?: (kept: Identity) => string[];
  /** Two machines that both have one of these, and differ in it, are not the same. */
  unless?: Mark[];
}

const BETWEEN_PAUSES = 200;
/** Bounds the work where thousands of machines share a name. */
const MOST_NAMESAKES_TRIED = 20;

const unit: Mark = ({ unitNumber }) => unitNumber && unitKey(unitNumber);
/** "N/A" and "none" identify nothing. */
const serial: Mark = (machine) => (/[1-9]/.test(machine.serial) ? serialKey(machine.serial) : '');
const name = (machine: { name: string }): string => plainLetters(machine.name);
const make: Mark = (machine) => plainLetters(machine.make);
const model: Mark = (machine) => plainLetters(machine.model);

// Surest first. The later ones still know a machine that was renamed, or given its serial, in the app.
const MATCHES: Match[] = [
  { ofRow: unit },
  { ofRow: (row) => serial(row) && `${serial(row)}\n${name(row)}` },
  { ofRow: serial, unless: [make] },
  { ofRow: (row) => `${name(row)}\n${make(row)}\n${model(row)}`, unless: [unit, serial] },
  {
    ofRow: name,
    ofKept: (kept) => [kept, ...kept.renamedFrom].map(name),
    unless: [unit, serial, make, model],
  },
  // A yard may have been using the unit number as the name.
  { ofRow: unit, ofKept: (kept) => [unitKey(kept.name)], unless: [unit, serial, make] },
];

async function eachPausing<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => unknown,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % BETWEEN_PAUSES === 0) await giveWay();
  }
}

function differIn(mark: Mark, a: Marks, b: Marks): boolean {
  const [one, other] = [mark(a), mark(b)];
  return !!one && !!other && one !== other;
}

/** Pairs rows with machines of the fleet, one to one, so that five like machines in a sheet are still five. */
async function pair(rows: SheetMachine[], fleet: Identity[]): Promise<Matched['known']> {
  const known: Matched['known'] = new Map();
  const unpaired = new Set(rows);
  for (const { ofRow, ofKept = (kept: Identity) => [ofRow(kept)], unless = [] } of MATCHES) {
    if (unpaired.size === 0 || known.size === fleet.length) break;
    const waiting = new Map<string, Identity[]>();
    // Only the sheet's keys are held, since the fleet may be many times its size.
    await eachPausing(unpaired, (row) => waiting.set(ofRow(row.machine), []));
    waiting.delete('');
    await eachPausing(fleet, (kept) => {
      if (!known.has(kept.id)) for (const key of ofKept(kept)) waiting.get(key)?.push(kept);
    });
    await eachPausing(unpaired, (row) => {
      const alike = waiting.get(ofRow(row.machine)) ?? [];
      const kept = alike
        .slice(0, MOST_NAMESAKES_TRIED)
        .find((one) => !known.has(one.id) && !unless.some((by) => differIn(by, row.machine, one)));
      if (!kept) return;
      alike.splice(alike.indexOf(kept), 1);
      known.set(kept.id, row);
      unpaired.delete(row);
    });
  }
  return known;
}

/** Tells new rows from those that the fleet already has, and warns of repeated serial numbers. */
export async function matchFleet(rows: SheetMachine[], fleet: Identity[]): Promise<Matched> {
  // Of namesakes, those with no number of their own can be any row's, so they are tried first.
  const numbersOf = (kept: Identity): number => Number(!!kept.unitNumber) + Number(!!kept.serial);
  const known = await pair(
    rows,
    fleet.toSorted((a, b) => numbersOf(a) - numbersOf(b)),
  );
  const paired = new Set(known.values());
  const nameBySerial = new Map<string, string>();
  await eachPausing(fleet, (kept) => nameBySerial.set(serial(kept), kept.name));

  const matched: Matched = { fresh: [], known, warnings: [] };
  await eachPausing(rows, (entry) => {
    if (paired.has(entry)) return;
    const { row, machine } = entry;
    const twin = serial(machine) && nameBySerial.get(serial(machine));
    if (twin)
      matched.warnings.push({ row, message: `${quoted(twin)} has the same serial number.` });
    nameBySerial.set(serial(machine), machine.name);
    matched.fresh.push(machine);
  });
  return matched;
}
