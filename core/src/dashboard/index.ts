import type { LedgerEntry } from '../billing';
import type { Day } from '../common/days';
import type { DueCounts, MachineStatus } from '../machines';
import type { Money } from '../numbers/money';

export interface Dashboard {
  /** The business's day, whose month the revenue covers. */
  today: Day;
  currency: string;
  machines: Record<MachineStatus, number>;
  maintenanceDue: DueCounts;
  /** Open or in progress. */
  openWorkOrders: number;
  rentalRequests: number;
  overdueInvoices: number;
  collectedThisMonth: Money;
  recentTransactions: LedgerEntry[];
}
