import type { Day } from '../common/days';
import { divideRounded } from '../numbers/decimals';
import type { Money } from '../numbers/money';
import { toTenths } from './meter';

export interface MachineFigures {
  currency: string;
  /** Of all maintenance records. */
  costToDate: Money;
  /** From the first day's reading to the latest. */
  hoursRun: number;
  /** Run on meters that have since been replaced. */
  hoursCarried: number;
  costPerHour: Money | null;
  /** Only for those who may see what the business earns. */
  last12Months?: {
    from: Day;
    to: Day;
    daysOnHire: number;
    /** Less credits, without deposits or tax. */
    hireBilled: Money;
    maintenanceCost: Money;
  };
}

export const costPerHour = (cost: Money, hoursRun: number): Money | null =>
  hoursRun > 0
    ? Number(divideRounded(BigInt(cost) * BigInt(toTenths(1)), BigInt(toTenths(hoursRun))))
    : null;
