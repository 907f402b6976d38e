import { formatDay, type Instant } from '../common/days';
import { formatMoney } from '../numbers/money';
import { isAmount } from './edits';
import { MACHINE_CATEGORY_LABELS, MACHINE_FIELD_LABELS } from './machine';
import type { MachineCategory, MachineFields } from './machine';
import { formatHours } from './meter';
import { formatPin, type Pin } from './places';
import { MACHINE_STATUS_LABELS, type MachineStatus } from './status';

export type MachineValue = string | number | boolean | Pin | null;

/** One line of a machine's history. */
export interface MachineChange {
  id: string;
  /**
   * A deleted reading has its hours in `from`, and its day in `to`. An override has what had lapsed
   * in `from`, and the reason in `to`.
   */
  field: keyof MachineFields | 'status' | 'created' | 'imported' | 'readingDeleted' | 'override';
  from: MachineValue;
  to: MachineValue;
  /** The business's currency at the time. */
  currency: string;
  actorName: string;
  createdAt: Instant;
}

/** A field's value in words, for the history and for "keep mine or theirs". */
export function describeMachineValue(
  field: keyof MachineFields | 'status',
  value: MachineValue | undefined,
  currency: string,
): string {
  if (value === null || value === undefined || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'object') return formatPin(value);
  if (isAmount(field)) return formatMoney(Number(value), currency);
  if (field === 'hourMeter') return formatHours(Number(value));
  if (field === 'purchasedOn') return formatDay(String(value));
  if (field === 'category') return MACHINE_CATEGORY_LABELS[value as MachineCategory];
  return field === 'status' ? MACHINE_STATUS_LABELS[value as MachineStatus] : String(value);
}

/** "Daily rate: $150.00 → $160.00". */
export function describeMachineChange({ field, from, to, currency }: MachineChange): string {
  if (field === 'created') return 'Added to the fleet';
  if (field === 'imported') return 'Imported from a spreadsheet';
  if (field === 'readingDeleted') {
    return `Deleted the reading of ${formatHours(Number(from))} on ${formatDay(String(to))}`;
  }
  if (field === 'override') return `${String(from)}. Checked out anyway: ${String(to)}`;
  if (field === 'listed') return to ? 'Listed on the marketplace' : 'Taken off the marketplace';
  const label = field === 'status' ? 'Status' : MACHINE_FIELD_LABELS[field];
  if (field === 'description' || field === 'notes') return `${label} changed`;
  const [before, after] = [from, to].map((value) => describeMachineValue(field, value, currency));
  return `${label}: ${before} → ${after}`;
}
