import { Injectable } from '@nestjs/common';
import { deriveStatus, type Day, type Machine } from '@rigyard/core';
import { notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { MachineHistoryService } from './history/machine-history.service';
import { toMachine } from './machine.mapper';
import { MachinesRepository, type LockedRow } from './machines.repository';
import { meterAndScheduleOf } from './schedule/meter-and-schedule';
import { ScheduleRepository } from './schedule/schedule.repository';

/** A machine as it was when locked, with its business's day. */
export interface LockedMachine extends Machine {
  today: Day;
  timeZone: string;
}

export function refuseArchived({ status }: Machine): void {
  if (status === 'archived') throw wrongState('This machine is archived. Restore it first.');
}

/** Keeps what is derived (status, meter and schedule) in step with the records behind it. */
@Injectable()
export class MachineStateService {
  constructor(
    private readonly machines: MachinesRepository,
    private readonly schedules: ScheduleRepository,
    private readonly history: MachineHistoryService,
    private readonly clock: Clock,
  ) {}

  async lock(machineId: string): Promise<LockedMachine> {
    const row = await this.machines.lock(machineId);
    if (!row) throw notFound('machine');
    return this.toLocked(row);
  }

  /** Those of them that the business has. */
  async lockAll(businessId: string, ids: string[]): Promise<Map<string | null, LockedMachine>> {
    const rows = await this.machines.lockAll(businessId, ids);
    return new Map(rows.map((row) => [row.id, this.toLocked(row)]));
  }

  /** After a rental or work order of the machine has changed state. */
  async refreshStatus(machineId: string, actorUserId: string): Promise<void> {
    await this.settleStatuses([await this.lock(machineId)], actorUserId);
  }

  /** The same for machines whose status is still as it was when they were locked. */
  async settleStatuses(
    machines: LockedMachine[],
    actorUserId: string,
    archived?: boolean,
  ): Promise<void> {
    const holdersOf = await this.machines.holders(machines.map(({ id }) => id));
    const edits = machines.map((before) => {
      const facts = { archived: archived ?? before.status === 'archived', ...holdersOf(before.id) };
      return { before, after: { ...before, ...deriveStatus(facts) } };
    });
    await this.machines.saveStatuses(
      edits.map(({ after }) => after),
      this.clock.now(),
    );
    await this.history.recordAll(edits, actorUserId);
  }

  /** After a change to something that deleting the machine would take with it. */
  touch(machineId: string): Promise<void> {
    return this.machines.touch(machineId, this.clock.now());
  }

  async setArchived(machine: LockedMachine, archived: boolean, actorUserId: string): Promise<void> {
    await this.settleStatuses([machine], actorUserId, archived);
    await this.refreshMeterAndSchedule(machine);
  }

  /** After a reading, maintenance record or document has changed. */
  refreshMeterAndSchedule({ id }: LockedMachine): Promise<void> {
    return this.refreshSchedules([id]);
  }

  /** The machines must be locked. */
  async refreshSchedules(machineIds: string[]): Promise<void> {
    const facts = await this.schedules.facts(machineIds);
    if (facts.length > 0)
      await this.schedules.save(facts.map(meterAndScheduleOf), this.clock.now());
  }

  private toLocked(row: LockedRow): LockedMachine {
    const { currency, timeZone } = row;
    return { ...toMachine(row, currency), timeZone, today: this.clock.today(timeZone) };
  }
}
