import { Injectable } from '@nestjs/common';
import {
  futureDayProblem,
  meterDoubt,
  type Day,
  type MeterReading,
  type Page,
  type PageQuery,
  type ReadingSource,
} from '@rigyard/core';
import { invalid, notFound, refusalAt, wrongState } from '../../common/api-error';
import { pageOf, windowOf } from '../../common/paging';
import { MachineStateService, type LockedMachine } from '../machine-state.service';
import { MeterRepository } from './meter.repository';

export interface NewReading {
  source: ReadingSource;
  sourceId: string | null;
  hourMeter: number;
  /** Today, unless given. */
  readOn?: Day;
  confirmMeter?: boolean;
}

export function refuseFutureDay(field: string, day: Day | undefined, today: Day): void {
  const problem = day && futureDayProblem(day, today);
  if (problem) throw invalid({ [field]: problem });
}

@Injectable()
export class MeterService {
  constructor(
    private readonly readings: MeterRepository,
    private readonly state: MachineStateService,
  ) {}

  async record(machine: LockedMachine, reading: NewReading): Promise<void> {
    const { source, sourceId, hourMeter, readOn = machine.today } = reading;
    refuseFutureDay('readOn', readOn, machine.today);
    if (!reading.confirmMeter) {
      const doubt = meterDoubt(
        { readOn, hourMeter },
        await this.readings.around(machine.id, readOn),
      );
      if (doubt) throw refusalAt('meter_doubtful', 'hourMeter', doubt);
    }
    await this.readings.insert({ machineId: machine.id, readOn, hourMeter, source, sourceId });
    await this.state.refreshMeterAndSchedule(machine);
  }

  /** The caller refreshes the machine, once it has put any new reading in this one's place. */
  dropReadingOf(maintenanceId: string): Promise<void> {
    return this.readings.delete({ source: 'maintenance', sourceId: maintenanceId });
  }

  async delete(id: string): Promise<void> {
    const reading = await this.readings.byId(id);
    if (!reading) throw notFound('reading');
    if (reading.source === 'maintenance') {
      throw wrongState('This reading belongs to a maintenance record. Edit that record instead.');
    }
    const machine = await this.state.lock(reading.machineId);
    await this.readings.delete({ id });
    await this.state.refreshMeterAndSchedule(machine);
  }

  async page(machineId: string, query: PageQuery): Promise<Page<MeterReading>> {
    const window = windowOf(query, 'day', 'whole');
    const rows = await this.readings.page(machineId, window.after, window.take);
    return pageOf(
      rows,
      window,
      ({ readOn, seq }): [Day, number] => [readOn, seq],
      ({ seq: _seq, ...reading }) => reading,
    );
  }
}
