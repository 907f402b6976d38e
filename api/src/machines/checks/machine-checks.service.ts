import { Injectable } from '@nestjs/common';
import { deriveStatus, toTenths } from '@rigyard/core';
import { stringify } from 'safe-stable-stringify';
import { Checks, type Check, type Finding } from '../../common/checks';
import { Clock } from '../../common/clock';
import type { Database } from '../../database/database';
import { MachinesRepository } from '../machines.repository';
import { meterAndScheduleOf } from '../schedule/meter-and-schedule';
import { ScheduleRepository } from '../schedule/schedule.repository';
import { MachineChecksRepository, type CheckedMachine } from './machine-checks.repository';

const inAnyOrder = (items: object[]): string[] => items.map((item) => stringify(item)).sort();

function wrongPartsOf(machine: CheckedMachine): string[] {
  const { status, statusReason } = machine;
  const { machine: derived, due } = meterAndScheduleOf(machine);
  const storedAndExpected = {
    status: [
      { status, statusReason },
      deriveStatus({ ...machine, archived: status === 'archived' }),
    ],
    'hour meter': [
      [machine.meterTenths, machine.meterReadOn],
      [toTenths(derived.hourMeter), derived.meterReadOn],
    ],
    // A machine from before estimates has none until it next changes.
    'recent use': [machine.hoursPerDay ?? derived.hoursPerDay, derived.hoursPerDay],
    'maintenance schedule': [
      [machine.schedule, machine.plans, machine.expiries, inAnyOrder(machine.due)],
      [derived.schedule, derived.plans, derived.expiries, inAnyOrder(due)],
    ],
  };
  return Object.entries(storedAndExpected)
    .filter(([, [stored, expected]]) => stringify(stored) !== stringify(expected))
    .map(([part]) => part);
}

/** Holds each machine's status, meter and schedule to the rules that set them. */
@Injectable()
export class MachineChecksService implements Check {
  constructor(
    private readonly fleet: MachineChecksRepository,
    private readonly machines: MachinesRepository,
    private readonly schedules: ScheduleRepository,
    private readonly clock: Clock,
    checks: Checks,
  ) {
    checks.add(this);
  }

  async find(_db: Database, limit: number): Promise<Finding[]> {
    const findings: Finding[] = [];
    for await (const machine of this.fleet.all()) {
      for (const part of wrongPartsOf(machine)) {
        const problem = `${machine.name}: Its ${part} does not follow from its records.`;
        if (findings.push({ businessId: machine.businessId, problem }) === limit) return findings;
      }
    }
    return findings;
  }

  async rebuild(db: Database): Promise<void> {
    for await (const machine of this.fleet.all()) {
      if (wrongPartsOf(machine).length > 0)
        await db.transaction(() => this.deriveAgain(machine.id));
    }
  }

  /** Nobody made this change, so it adds nothing to the machine's history. */
  private async deriveAgain(id: string): Promise<void> {
    const machine = await this.machines.lock(id);
    if (!machine) return;
    const now = this.clock.now();
    const holdersOf = await this.machines.holders([id]);
    const derived = deriveStatus({ archived: machine.status === 'archived', ...holdersOf(id) });
    await this.machines.saveStatuses([{ id, ...derived }], now);
    await this.schedules.save((await this.schedules.facts([id])).map(meterAndScheduleOf), now);
  }
}
