import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  futureDayProblem,
  inSequence,
  isNewMeter,
  meterDoubt,
  meterOf,
  neighboursOf,
  type Day,
  type Meter,
  type MeterAnswer,
  type MeterReading,
  type Page,
  type PageQuery,
  type ReadingSource,
} from '@rigyard/core';
import { ApiError, invalid, notFound, wrongState } from '../../common/api-error';
import { pageOf, windowOf } from '../../common/paging';
import { MachineHistoryService } from '../history/machine-history.service';
import { MachineStateService, type LockedMachine } from '../machine-state.service';
import { judgeEach, type Named } from '../naming-machine';
import { MeterRepository } from './meter.repository';

export interface NewReading extends MeterAnswer {
  source: ReadingSource;
  sourceId: string | null;
  hourMeter: number;
  /** Today, unless given. */
  readOn?: Day;
}

interface Taken extends Named {
  machine: LockedMachine;
  given: NewReading;
}

export function refuseFutureDay(field: string, day: Day | undefined, today: Day): void {
  const problem = day && futureDayProblem(day, today);
  if (problem) throw invalid({ [field]: problem });
}

function judge({ machine, given }: Taken, known: MeterReading[]): MeterReading {
  const { source, sourceId, hourMeter, confirmMeter, readOn = machine.today } = given;
  refuseFutureDay('readOn', readOn, machine.today);
  const all = known.filter(({ machineId }) => machineId === machine.id);
  const own = all.find((old) => sourceId && old.sourceId === sourceId && old.source === source);
  const others = all.filter((other) => other !== own);
  const neighbours = neighboursOf({ readOn, hourMeter }, others, own && all.indexOf(own));
  const said = { ...given, meterReplaced: given.meterReplaced ?? own?.meterReplaced };
  const reading = { readOn, hourMeter, meterReplaced: isNewMeter(said, neighbours) };
  const doubt = !confirmMeter && meterDoubt(reading, neighbours);
  if (doubt) throw new ApiError(doubt.code, doubt.message, doubt);
  return { ...reading, id: own?.id ?? randomUUID(), machineId: machine.id, source, sourceId };
}

@Injectable()
export class MeterService {
  constructor(
    private readonly readings: MeterRepository,
    private readonly state: MachineStateService,
    private readonly history: MachineHistoryService,
  ) {}

  async of(machineId: string): Promise<Meter> {
    return meterOf(await this.readings.inOrderEntered(machineId));
  }

  /** Adds a reading, or corrects the one that its source gave before. */
  record(machine: LockedMachine, given: NewReading): Promise<void> {
    return this.recordAll([{ machine, given }]);
  }

  /** At most one for each machine. */
  async recordAll(taken: Taken[]): Promise<void> {
    if (taken.length === 0) return;
    const machineIds = taken.map(({ machine }) => machine.id);
    const known = await this.readings.inOrderEntered(...machineIds);
    await this.readings.save(await judgeEach(taken, (each) => judge(each, known)));
    await this.state.refreshSchedules(machineIds);
  }

  async dropReadingOf(machine: LockedMachine, maintenanceId: string): Promise<void> {
    await this.drop(machine, ({ sourceId }) => sourceId === maintenanceId);
  }

  async delete(id: string, actorUserId: string): Promise<void> {
    const reading = await this.readings.byId(id);
    if (!reading) throw notFound('reading');
    if (reading.source === 'maintenance') {
      throw wrongState('This reading belongs to a maintenance record. Edit that record instead.');
    }
    const before = await this.state.lock(reading.machineId);
    if (!(await this.drop(before, (other) => other.id === reading.id))) throw notFound('reading');
    await this.history.recordDeletion(before, reading, await this.of(before.id), actorUserId);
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

  /** A new meter stays new without its first reading: the next one takes that over. */
  private async drop(
    machine: LockedMachine,
    isWanted: (reading: MeterReading) => boolean,
  ): Promise<boolean> {
    const all = inSequence(await this.readings.inOrderEntered(machine.id));
    const at = all.findIndex(isWanted);
    const [reading, next] = [all[at], all[at + 1]];
    if (reading) await this.readings.delete(reading.id);
    if (reading?.meterReplaced && next)
      await this.readings.save([{ ...next, meterReplaced: true }]);
    await this.state.refreshMeterAndSchedule(machine);
    return reading !== undefined;
  }
}
