import type { Day } from '../common/days';
import { fold } from '../common/fold';
import type { Sorts } from '../common/sorting';
import { IsDay, IsText, IsWhole } from '../models';
import type { Money } from '../numbers/money';
import { sumOf } from '../numbers/totals';

/** The report is sorted and summed whole, so its pages are long. */
export const FLEET_REPORT_ROWS = 2500;

/** Days after today do not count. */
export class FleetReportQuery {
  @IsDay({ optional: true })
  from?: Day;

  @IsDay({ optional: true })
  to?: Day;

  @IsWhole({ min: 1, max: FLEET_REPORT_ROWS, optional: true })
  limit?: number;

  @IsText({ max: 2000, optional: true })
  cursor?: string;
}

export interface FleetSums {
  /** The period's days since it was added or first went out, until it was archived. */
  daysInFleet: number;
  daysRented: number;
  workshopDays: number;
  /** Less credits, without deposits or tax. */
  hireBilled: Money;
  maintenanceCost: Money;
  /** All hire billed up to the period's end. */
  hireToDate: Money;
  purchasePrice: Money | null;
}

export interface FleetFigures extends FleetSums {
  utilisationPct: number | null;
  /** Of the purchase price. Null without one. */
  earnedBackPct: number | null;
}

export interface FleetReportRow extends FleetFigures {
  machineId: string;
  name: string;
  unitNumber: string;
  /** The yard's own type, or else the category. */
  kind: string;
}

export type FleetMeasure = Exclude<
  keyof FleetFigures,
  'daysInFleet' | 'hireToDate' | 'purchasePrice'
>;

export const FLEET_MEASURE_LABELS: Record<FleetMeasure, string> = {
  hireBilled: 'Hire billed',
  maintenanceCost: 'Maintenance',
  daysRented: 'Days rented',
  utilisationPct: 'Utilisation',
  workshopDays: 'Workshop days',
  earnedBackPct: 'Earned back',
};

export const FLEET_SORTS: Sorts<FleetMeasure | 'name'> = {
  hireBilled: { direction: 'desc', label: 'Most hire billed', reversed: 'Least hire billed' },
  maintenanceCost: { direction: 'desc', label: 'Highest maintenance cost' },
  daysRented: { direction: 'desc', label: 'Most days rented' },
  utilisationPct: {
    direction: 'desc',
    label: 'Highest utilisation',
    reversed: 'Lowest utilisation',
  },
  workshopDays: { direction: 'desc', label: 'Most workshop days' },
  earnedBackPct: { direction: 'desc', label: 'Most earned back', reversed: 'Least earned back' },
  name: { direction: 'asc', label: 'Name, A to Z' },
};

export const wasInFleet = ({ daysInFleet, hireBilled, maintenanceCost }: FleetSums): boolean =>
  Boolean(daysInFleet || hireBilled || maintenanceCost);

const percent = (part: number, whole: number): number | null =>
  whole > 0 ? Math.round((part / whole) * 1000) / 10 : null;

/** Of one machine or several. What is earned back counts only those with a purchase price. */
export function fleetFiguresOf(machines: readonly FleetSums[]): FleetFigures {
  const sum = (field: keyof FleetSums, among = machines): number =>
    sumOf(among.map((machine) => machine[field] ?? 0));
  const priced = machines.filter(({ purchasePrice }) => purchasePrice);
  return {
    daysInFleet: sum('daysInFleet'),
    daysRented: sum('daysRented'),
    workshopDays: sum('workshopDays'),
    hireBilled: sum('hireBilled'),
    maintenanceCost: sum('maintenanceCost'),
    hireToDate: sum('hireToDate'),
    purchasePrice: sum('purchasePrice') || null,
    utilisationPct: percent(sum('daysRented'), sum('daysInFleet')),
    earnedBackPct: percent(sum('hireToDate', priced), sum('purchasePrice')),
  };
}

export interface KindFigures extends FleetFigures {
  kind: string;
  count: number;
}

/** "Skid steer" and "skid-steer" are one type. */
export function figuresByKind(rows: readonly FleetReportRow[]): KindFigures[] {
  const kinds = new Map<string, { kind: string; machines: FleetReportRow[] }>();
  for (const row of rows) {
    const key = fold(row.kind);
    const group = kinds.get(key) ?? { kind: row.kind, machines: [] };
    group.machines.push(row);
    kinds.set(key, group);
  }
  return [...kinds.values()].map(({ kind, machines }) => ({
    kind,
    count: machines.length,
    ...fleetFiguresOf(machines),
  }));
}
