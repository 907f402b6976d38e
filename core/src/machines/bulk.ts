import type { FieldProblems } from '../common/errors';
import { LIMITS } from '../common/limits';
import { IsDecimal, IsFlag, IsIds, IsMoney, OVER_AMOUNT_LIMIT } from '../models';
import { divideRounded, toScaled } from '../numbers/decimals';
import type { Money } from '../numbers/money';
import { listingProblems, type Machine } from './machine';
import { machineTitle } from './units';

export const MAX_BULK_MACHINES = 2000;
export const MOST_OFF_PCT = 90;

/** What is left out stays as each machine has it. */
export class BulkChangeRequest {
  @IsIds({ max: MAX_BULK_MACHINES, noun: 'machine' })
  machineIds!: string[];

  /** Raises, or below zero lowers, each rate that is not given outright. */
  @IsDecimal({ min: -MOST_OFF_PCT, max: 500, decimals: 2, optional: true })
  ratesByPct?: number;

  @IsMoney({ optional: true })
  dailyRate?: Money;

  @IsMoney({ optional: true, nullable: true })
  weeklyRate?: Money | null;

  @IsMoney({ optional: true, nullable: true })
  monthlyRate?: Money | null;

  @IsMoney({ optional: true })
  deposit?: Money;

  @IsFlag({ optional: true })
  listed?: boolean;
}

export interface BulkChangeResult {
  /** How many machines are now different. */
  changed: number;
}

const RATES = ['dailyRate', 'weeklyRate', 'monthlyRate'] as const;

export function withBulkChange(
  machine: Machine,
  { machineIds: _ids, ratesByPct = 0, ...given }: Partial<BulkChangeRequest>,
): Machine {
  const changed = { ...machine };
  const factor = BigInt(10_000 + toScaled(ratesByPct, 2));
  for (const rate of RATES) {
    const old = machine[rate];
    if (old) changed[rate] = Math.max(1, Number(divideRounded(BigInt(old) * factor, 10_000n)));
  }
  return { ...changed, ...given };
}

/** Names the first machine that cannot be as the change would leave it. */
export function bulkProblems(changed: readonly Machine[]): FieldProblems | undefined {
  for (const machine of changed) {
    const title = machineTitle(machine);
    if (RATES.some((rate) => (machine[rate] ?? 0) > LIMITS.amount)) {
      return { ratesByPct: `${title}: ${OVER_AMOUNT_LIMIT}` };
    }
    const problems = listingProblems(machine);
    if (problems) return { dailyRate: `${title}: ${problems.dailyRate}` };
  }
  return undefined;
}
