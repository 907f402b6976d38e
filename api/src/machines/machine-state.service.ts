import { Injectable } from '@nestjs/common';
import {
  deriveStatus,
  plannedEntries,
  scheduleOf,
  toTenths,
  type Day,
  type Machine,
} from '@rigyard/core';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { MachineHistoryService } from './history/machine-history.service';
import { toMachine } from './machine.mapper';
import { MachinesRepository } from './machines.repository';
import { ScheduleRepository } from './schedule/schedule.repository';

/** A machine as it was when locked, with its business's day. */
export interface LockedMachine extends Machine {
  today: Day;
  timeZone: string;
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

  async setArchived(machine: LockedMachine, archived: boolean, actorUserId: string): Promise<void> {
    await this.settleStatus(machine, archived, actorUserId);
    await this.refreshMeterAndSchedule(machine);
  }

  /** After a reading or maintenance record has changed. */
  async refreshMeterAndSchedule({ id }: LockedMachine): Promise<void> {
    const { status, readOn, records, ...latest } = await this.schedules.facts(id);
    const tenths = latest.tenths ?? 0;
    const schedule = scheduleOf(records);
    const plans = plannedEntries({ schedule, status }).map(
      ({ type, nextDueDate, nextDueHours }) => ({
        type,
        nextDueDate,
        tenthsLeft: nextDueHours === null ? null : toTenths(nextDueHours) - tenths,
      }),
    );
    await this.schedules.save(id, { tenths, readOn, schedule, plans }, this.clock.now());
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
