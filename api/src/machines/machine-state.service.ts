import { Injectable } from '@nestjs/common';
import { deriveStatus, type Day, type Machine } from '@rigyard/core';
import { notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { MachineHistoryService } from './history/machine-history.service';
import { toMachine } from './machine.mapper';
import { MachinesRepository } from './machines.repository';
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
    const { currency, timeZone } = row;
    return { ...toMachine(row, currency), timeZone, today: this.clock.today(timeZone) };
  }

  /** After a rental or work order of the machine has changed state. */
  async refreshStatus(machineId: string, actorUserId: string): Promise<void> {
    const machine = await this.lock(machineId);
    await this.settleStatus(machine, machine.status === 'archived', actorUserId);
  }

  /** After a change to something that deleting the machine would take with it. */
  touch(machineId: string): Promise<void> {
    return this.machines.touch(machineId, this.clock.now());
  }

  async setArchived(machine: LockedMachine, archived: boolean, actorUserId: string): Promise<void> {
    await this.settleStatus(machine, archived, actorUserId);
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

  private async settleStatus(
    machine: LockedMachine,
    archived: boolean,
    actorUserId: string,
  ): Promise<void> {
    const derived = deriveStatus({ archived, ...(await this.machines.holders(machine.id)) });
    await this.machines.saveStatus(machine.id, derived, this.clock.now());
    await this.history.record(machine, { ...machine, ...derived }, actorUserId);
  }
}
