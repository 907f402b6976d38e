import {
  describeMachineValue,
  diffEdit,
  listingProblems,
  MACHINE_FIELD_LABELS,
  machineTitle,
  type Machine,
  type MachineFields,
  type UpdateMachineRequest,
} from '@rigyard/core';
import { quoted } from '../sheets/table';
import type { SheetMachine } from './read-fleet';

/** A row beside its machine in the fleet. */
export interface Compared {
  id: string;
  row: number;
  title: string;
  /** Nothing, if the two agree. */
  difference?: { edit: UpdateMachineRequest; inWords: string; problem?: string };
}

const IN_FORM_ORDER = Object.keys(MACHINE_FIELD_LABELS) as (keyof MachineFields)[];

/** An empty cell clears nothing, and an old sheet never winds the meter back. */
function fieldsToTake(kept: Machine, { machine, given }: SheetMachine): (keyof MachineFields)[] {
  const isLaterReading =
    machine.hourMeter > kept.hourMeter && (machine.meterReadOn ?? '') >= (kept.meterReadOn ?? '');
  const fields = given.filter((field) => field !== 'hourMeter' || isLaterReading);
  // Other is what a row gets when it names no category that is known here.
  if (machine.category === 'other') return fields.filter((field) => field !== 'category');
  return kept.category === 'other' ? [...fields, 'category'] : fields;
}

export function compareRow(kept: Machine, entry: SheetMachine): Compared {
  const { row, machine } = entry;
  const compared = { id: kept.id, row, title: quoted(machineTitle(kept)) };
  const taken = Object.fromEntries(fieldsToTake(kept, entry).map((at) => [at, machine[at]]));
  const { changes, base } = diffEdit<MachineFields>(kept, taken);
  const fields = IN_FORM_ORDER.filter((field) => field in changes);
  if (fields.length === 0) return compared;

  const words = fields.map((field) => {
    const [from, to] = [base, changes].map((values) =>
      describeMachineValue(field, values[field] ?? null, kept.currency),
    );
    return `${MACHINE_FIELD_LABELS[field]} from ${from} to ${to}`;
  });
  const reading = 'hourMeter' in changes && {
    readOn: machine.meterReadOn ?? undefined,
    confirmMeter: true,
  };
  const difference = {
    edit: { ...changes, ...reading, base },
    inWords: `${compared.title}: ${words.join('; ')}.`,
    problem: listingProblems({ ...kept, ...changes })?.dailyRate,
  };
  return { ...compared, difference };
}
