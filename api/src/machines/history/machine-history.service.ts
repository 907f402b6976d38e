import { Injectable } from '@nestjs/common';
import {
  diffEdit,
  fieldsHiddenFrom,
  MACHINE_FIELD_LABELS,
  type DatedHours,
  type Machine,
  type MachineChange,
  type MachineFields,
  type Meter,
  type Page,
  type PageQuery,
  type Role,
} from '@rigyard/core';
import { Clock } from '../../common/clock';
import { pageOf, windowOf } from '../../common/paging';
import {
  MachineHistoryRepository,
  type Change,
  type Changed,
  type MachineToday,
} from './machine-history.repository';

const TRACKED = [
  ...(Object.keys(MACHINE_FIELD_LABELS) as (keyof MachineFields)[]),
  'status',
] as const;

function changesBetween(before: Machine, after: Machine): Change[] {
  const { changes } = diffEdit<Machine>(before, after);
  return TRACKED.filter((field) => field in changes).map((field) => ({
    field,
    from: before[field] ?? null,
    to: after[field] ?? null,
  }));
}

/** Who changed what on a machine, and when. */
@Injectable()
export class MachineHistoryService {
  constructor(
    private readonly history: MachineHistoryRepository,
    private readonly clock: Clock,
  ) {}

  record(before: MachineToday, after: Machine, actorUserId: string): Promise<void> {
    return this.recordAll([{ before, after }], actorUserId);
  }

  recordAll(edits: { before: MachineToday; after: Machine }[], actorUserId: string): Promise<void> {
    const changed = edits.map(({ before, after }) => ({
      machine: before,
      changes: changesBetween(before, after),
    }));
    return this.add(changed, actorUserId);
  }

  add(changed: Changed[], actorUserId: string): Promise<void> {
    return this.history.add(changed, actorUserId, this.clock.now());
  }

  recordDeletion(
    before: MachineToday,
    deleted: DatedHours,
    left: Meter,
    actorUserId: string,
  ): Promise<void> {
    const to = left.meterReadOn && left.hourMeter;
    const lines: Change[] = [
      { field: 'readingDeleted', from: deleted.hourMeter, to: deleted.readOn },
    ];
    if (to !== before.hourMeter) lines.push({ field: 'hourMeter', from: before.hourMeter, to });
    return this.add([{ machine: before, changes: lines }], actorUserId);
  }

  async page(machineId: string, role: Role | null, query: PageQuery): Promise<Page<MachineChange>> {
    const window = windowOf(query, 'whole');
    const rows = await this.history.page(
      machineId,
      fieldsHiddenFrom(role),
      window.after?.[0],
      window.take,
    );
    return pageOf(
      rows,
      window,
      ({ seq }): [number] => [seq],
      ({ seq: _seq, ...change }) => change,
    );
  }
}
