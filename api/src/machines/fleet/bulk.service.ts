import { Injectable } from '@nestjs/common';
import {
  bulkProblems,
  isSameValue,
  withBulkChange,
  type BulkChangeRequest,
  type BulkChangeResult,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { Clock } from '../../common/clock';
import { readInBatches } from '../../common/turns/batches';
import { Slices } from '../../common/turns/slices';
import type { Touched } from '../../common/turns/undo.repository';
import { requireCurrencyAsShown } from '../../common/writes/shown';
import { MachineHistoryService } from '../history/machine-history.service';
import { toMachine } from '../machine.mapper';
import { MachinesRepository } from '../machines.repository';

const OFFERS: Touched = {
  machines: ['id', 'daily_rate', 'weekly_rate', 'monthly_rate', 'deposit', 'listed', 'updated_at'],
  machine_changes: 'machine_id',
};

export function requireAllFound(machineIds: string[], found: { id: string }[]): void {
  const ids = new Set(found.map(({ id }) => id));
  if (machineIds.some((id) => !ids.has(id))) {
    throw invalid({ machineIds: 'One of these machines is not in this fleet. Choose them again.' });
  }
}

/** Changes many machines: all of them, or none. */
@Injectable()
export class BulkService {
  constructor(
    private readonly machines: MachinesRepository,
    private readonly history: MachineHistoryService,
    private readonly businessLocks: BusinessLocks,
    private readonly slices: Slices,
    private readonly clock: Clock,
  ) {}

  async change(
    { business, userId }: BusinessActor,
    request: BulkChangeRequest,
  ): Promise<BulkChangeResult> {
    const { currency } = await this.businessLocks.shared(business.id);
    await requireCurrencyAsShown(currency);
    const today = this.clock.today(business.timeZone);
    const edits = await readInBatches(request.machineIds, async (ids) => {
      const rows = await this.machines.lockAll(business.id, ids);
      requireAllFound(ids, rows);
      return rows
        .map((row) => ({ ...toMachine(row, currency), today }))
        .map((before) => ({ id: before.id, before, after: withBulkChange(before, request) }))
        .filter(({ before, after }) => !isSameValue(before, after));
    });
    const problems = bulkProblems(edits.map(({ after }) => after));
    if (problems) throw invalid(problems);
    await this.slices.save({ touched: OFFERS }, edits, async (slice) => {
      await this.machines.saveOffers(
        slice.map(({ after }) => after),
        this.clock.now(),
      );
      await this.history.recordAll(slice, userId);
    });
    return { changed: edits.length };
  }
}
