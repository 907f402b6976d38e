import {
  checkModel,
  CreateMachineRequest,
  describeUnit,
  unitKey,
  type ImportField,
  type Machine,
  type MachineFields,
} from '@rigyard/core';
import { machineProblems, newMachine, type Arrival } from '../machines/new-machine';
import { readRows, type ReadRows, type Row } from '../sheets/read-rows';
import { saysNothing, spellingKey } from '../sheets/words';
import { categoryIn, FLEET_FORMAT } from './fleet-format';

export interface SheetMachine {
  row: number;
  machine: Machine;
  /** The fields that the row itself fills. The others are defaults, or were worked out. */
  given: (keyof MachineFields)[];
}

export type FleetSheet = ReadRows<ImportField, SheetMachine>;

/** A category in the yard's own words is kept as the type, and a type tells the category. */
function workedOut({ texts, values }: Row<ImportField>): Partial<MachineFields> {
  const said = texts.get('category') ?? '';
  const category = categoryIn(said) ?? categoryIn(texts.get('typeName')) ?? 'other';
  const isOwnWords = !saysNothing(said) && spellingKey(said).replace(/s$/, '') !== category;
  const typeName = texts.get('typeName') ?? (isOwnWords ? said : '');
  const parts = [typeName || said, texts.get('make'), texts.get('model')];
  const name =
    texts.get('name') ??
    (parts.filter((part) => part && !saysNothing(part)).join(' ') ||
      describeUnit(String(values.unitNumber ?? '')));
  return { name, category, typeName };
}

function toSheetMachine(row: Row<ImportField>, arrival: Arrival): SheetMachine | undefined {
  const { latitude, longitude, archived, readOn, ...cells } = row.values;
  const fields =
    (latitude ?? longitude) === undefined ? cells : { ...cells, pin: { latitude, longitude } };
  const checked = checkModel(CreateMachineRequest, { ...fields, ...workedOut(row), readOn });
  const faults = checked.ok
    ? row.isSound && machineProblems(checked.value, arrival.today)
    : checked.fields;
  for (const [path, fault] of Object.entries(faults || {})) {
    row.refuse(path.replace('pin.', '') as ImportField, fault);
  }
  if (!checked.ok) return undefined;
  const machine = newMachine(checked.value, arrival);
  if (archived) machine.status = 'archived';
  return { row: row.row, machine, given: Object.keys(fields) as (keyof MachineFields)[] };
}

/** A file's machines, by the same rules as the Machine Form. */
export function readFleet(
  path: string,
  columns: string | undefined,
  arrival: Arrival,
): Promise<FleetSheet> {
  const rowByUnit = new Map<string, number>();
  return readRows({ path, columns, currency: arrival.business.currency }, FLEET_FORMAT, (row) => {
    const unit = unitKey(String(row.values.unitNumber ?? ''));
    const earlier = rowByUnit.get(unit);
    if (earlier) row.refuse('unitNumber', `Row ${earlier} has this unit number too.`);
    else if (unit) rowByUnit.set(unit, row.row);
    return toSheetMachine(row, arrival);
  });
}
