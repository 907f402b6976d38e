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
import { Clock } from '../../common/clock';
import { requireCurrencyAsShown } from '../../common/writes/shown';
import { MachineHistoryService } from '../history/machine-history.service';
import { LateEditsRepository } from '../late-edits/late-edits.repository';
import { toMachine } from '../machine.mapper';
import { MachinesRepository } from '../machines.repository';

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
    private readonly business: LateEditsRepository,
    private readonly clock: Clock,
  ) {}

  async change(
    { business, userId }: BusinessActor,
    request: BulkChangeRequest,
  ): Promise<BulkChangeResult> {
    const currency = await this.business.holdCurrency(business.id);
    await requireCurrencyAsShown(currency);
    const rows = await this.machines.lockAll(business.id, request.machineIds);
    requireAllFound(request.machineIds, rows);
    const today = this.clock.today(business.timeZone);
    const edits = rows
      .map((row) => ({ ...toMachine(row, currency), today }))
      .map((before) => ({ before, after: withBulkChange(before, request) }))
      .filter(({ before, after }) => !isSameValue(before, after));
    const changed = edits.map(({ after }) => after);
    const problems = bulkProblems(changed);
    if (problems) throw invalid(problems);
    if (changed.length > 0) await this.machines.saveOffers(changed, this.clock.now());
    await this.history.recordAll(edits, userId);
    return { changed: changed.length };
  }
}
