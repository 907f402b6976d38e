import type { Day } from '../common/days';
import { dueOf, topicOf, type DueItem } from './due';
import type { Machine, MachineCategory } from './machine';

/** A row of the due list. */
export interface MaintenanceDue extends DueItem {
  machineId: string;
  machineName: string;
  unitNumber: string;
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
      unitNumber: machine.unitNumber,
      category: machine.category,
      photo: machine.photos[0] ?? null,
    })),
  );

/** The due list's order. */
export const byUrgency = (a: MaintenanceDue, b: MaintenanceDue): number =>
  a.slack - b.slack || (a.machineId + topicOf(a) < b.machineId + topicOf(b) ? -1 : 1);
