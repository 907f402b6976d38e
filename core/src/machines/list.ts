import type { Day } from '../common/days';
import { PageQuery } from '../common/paging';
import { IsId, IsOneOf, IsText } from '../models';
import { dueOf, type DueItem } from './due';
import { MACHINE_CATEGORIES, type Machine, type MachineCategory } from './machine';
import { MACHINE_STATUSES, type MachineStatus } from './status';
import { foldText } from './words';

export const MACHINE_SORTS = ['newest', 'name', 'hours', 'rate'] as const;
export type MachineSort = (typeof MACHINE_SORTS)[number];

export const MACHINE_SORT_LABELS: Record<MachineSort, string> = {
  newest: 'Newest first',
  name: 'Name, A to Z',
  hours: 'Most hours',
  rate: 'Highest rate',
};

export const DUE_FILTERS = ['any', 'overdue'] as const;
export type DueFilter = (typeof DUE_FILTERS)[number];

export const DUE_FILTER_LABELS: Record<DueFilter, string> = {
  any: 'Overdue or due soon',
  overdue: 'Overdue',
};

export class MachineListQuery extends PageQuery {
  /** Every word must be in the name, make, model or serial number. */
  @IsText({ max: 200, optional: true })
  q?: string;

  /** Left out, it means every machine that is not archived. */
  @IsOneOf([...MACHINE_STATUSES, 'all'], { optional: true })
  status?: MachineStatus | 'all';

  @IsOneOf(MACHINE_CATEGORIES, { optional: true })
  category?: MachineCategory;

  @IsOneOf(DUE_FILTERS, { optional: true })
  due?: DueFilter;

  @IsOneOf(MACHINE_SORTS, { optional: true })
  sort?: MachineSort;
}

export type MachineFilter = Omit<MachineListQuery, keyof PageQuery>;

export const searchWords = (q = ''): string[] => foldText(q).split(/\s+/).filter(Boolean);

/** "VL60-88214" and "vl60 88214" are one serial number. */
export const serialKey = (serial: string): string => foldText(serial).replace(/[\s\-./]/g, '');

type Named = Pick<Machine, 'name' | 'make' | 'model' | 'serial'>;

export const machineSearchText = ({ name, make, model, serial }: Named): string =>
  foldText(`${name} ${make} ${model} ${serial} ${serialKey(serial)}`);

/** Sorts "Digger 2" before "Digger 10". */
export const nameSortKey = (name: string): string =>
  foldText(name)
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
    .replace(/^(.{0,200}).*$/su, '$1');

function isShown(machine: Machine, { status, category, due }: MachineFilter, today: Day): boolean {
  if (status !== 'all' && (status ? machine.status !== status : machine.status === 'archived')) {
    return false;
  }
  if (category && machine.category !== category) return false;
  return !due || dueOf(machine, today).some(({ overdue }) => overdue || due === 'any');
}

const SORT_KEYS: Record<MachineSort, (machine: Machine) => string | number> = {
  newest: () => 0,
  name: ({ name }) => nameSortKey(name),
  hours: ({ hourMeter }) => -hourMeter,
  rate: ({ dailyRate }) => -dailyRate,
};

/** The server's list, from a cached fleet that is newest first. */
export function filterMachines<Row extends Machine>(
  fleet: readonly Row[],
  filter: MachineFilter,
  today: Day,
): Row[] {
  const words = searchWords(filter.q);
  const isFound = (machine: Row): boolean => {
    const text = machineSearchText(machine);
    return words.every((word) => text.includes(word));
  };
  const keyOf = SORT_KEYS[filter.sort ?? 'newest'];
  return fleet
    .filter((machine) => isShown(machine, filter, today) && (!words.length || isFound(machine)))
    .map((machine) => ({ machine, key: keyOf(machine) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ machine }) => machine);
}

/** A row of the due list. */
export interface MaintenanceDue extends DueItem {
  machineId: string;
  machineName: string;
  category: MachineCategory;
  photo: string | null;
}

/** The due list's rows, from a cached fleet. */
export const dueRowsOf = (fleet: readonly Machine[], today: Day): MaintenanceDue[] =>
  fleet.flatMap((machine) =>
    dueOf(machine, today).map((item) => ({
      ...item,
      machineId: machine.id,
      machineName: machine.name,
      category: machine.category,
      photo: machine.photos[0] ?? null,
    })),
  );

/** The due list's order. */
export const byUrgency = (a: MaintenanceDue, b: MaintenanceDue): number =>
  a.slack - b.slack || (a.machineId + a.type < b.machineId + b.type ? -1 : 1);

export class MachineHintsQuery {
  @IsText({ max: 120, optional: true })
  serial?: string;

  /** The machine being edited, which is no twin of itself. */
  @IsId({ optional: true })
  exceptId?: string;
}

/** What the Machine Form suggests and warns of. */
export interface MachineHints {
  /** Most used first. */
  makes: string[];
  locations: Pick<Machine, 'locationText' | 'pin'>[];
  sameSerial: Pick<Machine, 'id' | 'name'>[];
}
