import type { Day } from '../common/days';
import { plainLetters } from '../common/fold';
import type { PageQuery } from '../common/paging';
import { searchAmong, searchText } from '../common/search';
import { listOrderOf, NEWEST_FIRST, SortedQuery, sortNames, type Sorts } from '../common/sorting';
import { IsDay, IsOneOf, IsText } from '../models';
import { dueOf } from './due';
import { MACHINE_CATEGORIES, type Machine, type MachineCategory } from './machine';
import { MACHINE_STATUSES, type MachineStatus } from './status';
import { unitKey } from './units';

export type MachineSort = 'newest' | 'name' | 'unit' | 'hours' | 'rate' | 'status';

export const MACHINE_SORTS: Sorts<MachineSort> = {
  newest: NEWEST_FIRST,
  name: { direction: 'asc', label: 'Name, A to Z', reversed: 'Name, Z to A' },
  unit: { direction: 'asc', label: 'By unit number' },
  hours: { direction: 'desc', label: 'Most hours', reversed: 'Fewest hours' },
  rate: { direction: 'desc', label: 'Highest rate', reversed: 'Lowest rate' },
  status: { direction: 'asc', label: 'By status' },
};

export const DUE_FILTERS = ['any', 'overdue'] as const;
export type DueFilter = (typeof DUE_FILTERS)[number];

export const DUE_FILTER_LABELS: Record<DueFilter, string> = {
  any: 'Overdue or due soon',
  overdue: 'Overdue',
};

export class MachineListQuery extends SortedQuery {
  /** Every word must be in the name, unit number, type, make, model or serial number. */
  @IsText({ max: 200, optional: true })
  q?: string;

  /** Left out, it means every machine that is not archived. */
  @IsOneOf([...MACHINE_STATUSES, 'all'], { optional: true })
  status?: MachineStatus | 'all';

  @IsOneOf(MACHINE_CATEGORIES, { optional: true })
  category?: MachineCategory;

  @IsOneOf(DUE_FILTERS, { optional: true })
  due?: DueFilter;

  /** With `freeTo`: machines that could be hired for all of these days. Either alone is one day. */
  @IsDay({ optional: true })
  freeFrom?: Day;

  @IsDay({ optional: true })
  freeTo?: Day;

  @IsOneOf(sortNames(MACHINE_SORTS), { optional: true })
  sort?: MachineSort;
}

export type MachineFilter = Omit<MachineListQuery, keyof PageQuery>;

/** "VL60-88214" and "vl60 88214" are one serial number. */
export const serialKey = (serial: string): string => plainLetters(serial).replace(/[\s\-./]/g, '');

type Named = Pick<Machine, 'name' | 'make' | 'model' | 'serial' | 'typeName' | 'unitNumber'>;

const searchedFields = ({
  name,
  make,
  model,
  serial,
  typeName,
  unitNumber,
}: Named): [string, ...string[]] => [
  name,
  make,
  model,
  serial,
  typeName,
  unitNumber,
  unitNumber && `Unit ${unitNumber}`,
];

export const machineSearchText = (machine: Named): string => searchText(...searchedFields(machine));

/** Sorts "Digger 2" before "Digger 10". */
export const nameSortKey = (name: string): string =>
  plainLetters(name)
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
    .replace(/^(.{0,200}).*$/su, '$1');

/** Unit 2 before Unit 10, and machines with no number last. The same as `unit_order` in SQL. */
const unitOrder = (key: string): string =>
  key ? `0${key.replace(/0*(\d+)/g, (_, digits: string) => digits.padStart(8, '0'))}` : '1';

/** Machines of one name go by unit number. Two spaces sort before any further word of a name. */
export const machineSortName = ({
  name,
  unitNumber,
}: Pick<Machine, 'name' | 'unitNumber'>): string =>
  nameSortKey(name) + (unitNumber && `  ${unitOrder(unitKey(unitNumber))}`);

function isShown(machine: Machine, { status, category, due }: MachineFilter, today: Day): boolean {
  if (status !== 'all' && (status ? machine.status !== status : machine.status === 'archived')) {
    return false;
  }
  if (category && machine.category !== category) return false;
  return !due || dueOf(machine, today).some(({ overdue }) => overdue || due === 'any');
}

const SORT_KEYS: Record<MachineSort, (machine: Machine) => string | number> = {
  newest: () => 0,
  name: machineSortName,
  unit: ({ unitNumber }) => unitOrder(unitKey(unitNumber)),
  hours: ({ hourMeter }) => hourMeter,
  rate: ({ dailyRate }) => dailyRate,
  status: ({ status }) => status,
};

/** Filters and sorts as the server does. Machines that tie keep their order. */
export function arrangeMachines<Row extends Machine>(
  machines: readonly Row[],
  filter: MachineFilter,
  today: Day,
): Row[] {
  const { sort, direction } = listOrderOf(MACHINE_SORTS, filter);
  const sign = direction === 'asc' ? 1 : -1;
  const shown = machines.filter((machine) => isShown(machine, filter, today));
  return searchAmong(shown, filter, searchedFields)
    .map((machine) => ({ machine, key: SORT_KEYS[sort](machine) }))
    .sort((a, b) => sign * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ machine }) => machine);
}

/** The server's list, from a cached fleet that is newest first. */
export function filterMachines<Row extends Machine>(
  fleet: readonly Row[],
  filter: MachineFilter,
  today: Day,
): Row[] {
  const { sort, direction } = listOrderOf(MACHINE_SORTS, filter);
  // Ties fall as they do in the server's indexes.
  const isOldestFirst = direction === (sort === 'name' ? 'desc' : 'asc');
  return arrangeMachines(isOldestFirst ? [...fleet].reverse() : fleet, filter, today);
}
