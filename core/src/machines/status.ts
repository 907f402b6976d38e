import { formatDay, type Day } from '../common/days';

export const MACHINE_STATUSES = ['available', 'rented', 'maintenance', 'archived'] as const;
export type MachineStatus = (typeof MACHINE_STATUSES)[number];

export const MACHINE_STATUS_LABELS: Record<MachineStatus, string> = {
  available: 'Available',
  rented: 'Rented',
  maintenance: 'Maintenance',
  archived: 'Archived',
};

/** The record that holds the machine. `id` is the rental's or the work order's. */
export type StatusReason =
  { kind: 'rental'; id: string; until: Day } | { kind: 'work_order'; id: string; number: string };

export interface StatusFacts {
  archived: boolean;
  activeRental: { id: string; until: Day } | null;
  orderInProgress: { id: string; number: string } | null;
}

export interface DerivedStatus {
  status: MachineStatus;
  statusReason: StatusReason | null;
}

export function deriveStatus({
  archived,
  activeRental,
  orderInProgress,
}: StatusFacts): DerivedStatus {
  if (archived) return { status: 'archived', statusReason: null };
  if (activeRental) return { status: 'rented', statusReason: { kind: 'rental', ...activeRental } };
  if (orderInProgress) {
    return { status: 'maintenance', statusReason: { kind: 'work_order', ...orderInProgress } };
  }
  return { status: 'available', statusReason: null };
}

/** "Rented until 12 March", "In the workshop: WO-00007". */
export function describeStatusReason(reason: StatusReason, today: Day): string {
  if (reason.kind === 'work_order') return `In the workshop: ${reason.number}`;
  const sameYear = reason.until.slice(0, 4) === today.slice(0, 4);
  const until = formatDay(reason.until, sameYear ? 'D MMMM' : 'D MMMM YYYY');
  return reason.until < today ? `Rented, was due back on ${until}` : `Rented until ${until}`;
}
