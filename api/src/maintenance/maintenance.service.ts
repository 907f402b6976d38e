import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  formatMoney,
  MAINTENANCE_DEFAULTS,
  MAINTENANCE_FIELD_LABELS,
  type CreateMaintenanceRequest,
  type Day,
  type DeleteQuery,
  type MaintenanceFields,
  type MaintenanceRecord,
  type MeterAnswer,
  type Page,
  type PageQuery,
  type UpdateMaintenanceRequest,
} from '@rigyard/core';
import { publicUrlOf, type Owner } from '../attachments/attachment';
import { AttachmentsService } from '../attachments/attachments.service';
import type { BusinessActor } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { pageOf, windowOf } from '../common/paging';
import { LateEditsService } from '../machines/late-edits/late-edits.service';
import { refuseIfChangedSince, refuseIfEditedMeanwhile } from '../machines/late-edits/merge-edit';
import { MachineStateService, type LockedMachine } from '../machines/machine-state.service';
import { MeterService, refuseFutureDay } from '../machines/meter/meter.service';
import { PlansService } from '../machines/plans/plans.service';
import { MaintenanceRepository } from './maintenance.repository';

export interface WorkDone extends Partial<Omit<CreateMaintenanceRequest, 'id' | 'date'>> {
  description: string;
  /** The day of the meter reading, which then dates the record too. */
  readOn?: Day;
}

/** Filed under the machine, so that all of them can go with it. */
export const workPhotosOf = (machineId: string): Owner => ({
  kind: 'maintenance_photo',
  id: machineId,
});

interface OrderLink {
  id: string;
  number: string;
}

@Injectable()
export class MaintenanceService {
  constructor(
    private readonly records: MaintenanceRepository,
    private readonly state: MachineStateService,
    private readonly meter: MeterService,
    private readonly lateEdits: LateEditsService,
    private readonly plans: PlansService,
    private readonly attachments: AttachmentsService,
    private readonly clock: Clock,
  ) {}

  async get(id: string): Promise<MaintenanceRecord> {
    const record = await this.records.byId(id);
    if (!record) throw notFound('maintenance record');
    return record;
  }

  async page(machineId: string, query: PageQuery): Promise<Page<MaintenanceRecord>> {
    const window = windowOf(query, 'day', 'whole');
    const rows = await this.records.page(machineId, window.after, window.take);
    return pageOf(
      rows,
      window,
      ({ date, seq }): [Day, number] => [date, seq],
      ({ seq: _seq, ...record }) => record,
    );
  }

  async create(
    { business }: BusinessActor,
    machineId: string,
    sent: CreateMaintenanceRequest,
  ): Promise<MaintenanceRecord> {
    const request = await this.lateEdits.inOwnCurrency(business.id, sent);
    const machine = await this.state.lock(machineId);
    refuseFutureDay('date', request.date, machine.today);
    return this.add(machine, request);
  }

  recordWorkOrder(
    machine: LockedMachine,
    order: OrderLink,
    work: WorkDone,
  ): Promise<MaintenanceRecord> {
    const { type = 'repair', readOn = machine.today } = work;
    refuseFutureDay('readOn', readOn, machine.today);
    return this.add(machine, { ...work, type, date: readOn }, order);
  }

  async update(
    { business }: BusinessActor,
    id: string,
    request: UpdateMaintenanceRequest,
  ): Promise<MaintenanceRecord> {
    const { base, confirmMeter, meterReplaced, ...changes } = await this.lateEdits.inOwnCurrency(
      business.id,
      request,
    );
    const { machine, record: before } = await this.lock(id);
    refuseFutureDay('date', changes.date, machine.today);
    refuseIfEditedMeanwhile<MaintenanceFields>(MAINTENANCE_FIELD_LABELS, before, changes, base);
    await this.plans.refuseForeign(business.id, changes.planIds);

    const after = { ...before, ...changes, updatedAt: this.clock.now().toISOString() };
    await this.records.save(after);
    if (after.hourMeter === before.hourMeter && after.date === before.date) {
      await this.state.refreshMeterAndSchedule(machine);
    } else {
      await this.carryToMachine(machine, after, { confirmMeter, meterReplaced });
    }
    return after;
  }

  async delete(id: string, query: DeleteQuery): Promise<void> {
    const { machine, record } = await this.lock(id);
    const now = `${record.description} (${formatMoney(record.cost, machine.currency)})`;
    refuseIfChangedSince(record, query, `This record has changed since you saw it, to: ${now}`);
    await this.records.delete(id);
    await this.attachments.release(workPhotosOf(machine.id), (file) =>
      record.photos.includes(publicUrlOf(file)),
    );
    await this.meter.dropReadingOf(machine, record.id);
  }

  /** The machine's lock covers its records, so the record is read again once that is held. */
  async lock(id: string): Promise<{ machine: LockedMachine; record: MaintenanceRecord }> {
    const machine = await this.state.lock((await this.get(id)).machineId);
    return { machine, record: await this.get(id) };
  }

  private async add(
    machine: LockedMachine,
    request: CreateMaintenanceRequest,
    order?: OrderLink,
  ): Promise<MaintenanceRecord> {
    await this.plans.refuseForeign(machine.businessId, request.planIds);
    const record: MaintenanceRecord = {
      id: request.id ?? randomUUID(),
      machineId: machine.id,
      date: request.date,
      type: request.type,
      description: request.description,
      cost: request.cost ?? MAINTENANCE_DEFAULTS.cost,
      hourMeter: request.hourMeter ?? null,
      nextDueDate: request.nextDueDate ?? null,
      nextDueHours: request.nextDueHours ?? null,
      planIds: request.planIds ?? [],
      settlesReminder: request.settlesReminder ?? null,
      photos: [],
      workOrderId: order?.id ?? null,
      workOrderNumber: order?.number ?? null,
      updatedAt: this.clock.now().toISOString(),
    };
    await this.records.insert(machine.businessId, record);
    await this.carryToMachine(machine, record, request);
    return record;
  }

  private carryToMachine(
    machine: LockedMachine,
    { id, date, hourMeter }: MaintenanceRecord,
    { confirmMeter, meterReplaced }: MeterAnswer,
  ): Promise<void> {
    return hourMeter === null
      ? this.meter.dropReadingOf(machine, id)
      : this.meter.record(machine, {
          source: 'maintenance',
          sourceId: id,
          hourMeter,
          readOn: date,
          confirmMeter,
          meterReplaced,
        });
  }
}
