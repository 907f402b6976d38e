import { Injectable } from '@nestjs/common';
import {
  dueThrough,
  MACHINE_FIELD_LABELS,
  machineSeenBy,
  unitKey,
  type CreateMachineRequest,
  type Day,
  type DeleteQuery,
  type DueItem,
  type Page,
  type Machine,
  type MachineFields,
  type UpdateMachineRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, invalid, notFound, refusalAt, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { MachineHistoryService } from './history/machine-history.service';
import { LateEditsService } from './late-edits/late-edits.service';
import { refuseIfEditedMeanwhile } from './late-edits/merge-edit';
import { MachineStateService } from './machine-state.service';
import { MachineArchiving, MachineDeleting, MachineToBeArchived } from './machine.events';
import { toMachine } from './machine.mapper';
import { MachinesRepository } from './machines.repository';
import { MeterService } from './meter/meter.service';
import { machineProblems, newMachine } from './new-machine';

@Injectable()
export class MachinesService {
  constructor(
    private readonly machines: MachinesRepository,
    private readonly state: MachineStateService,
    private readonly meter: MeterService,
    private readonly history: MachineHistoryService,
    private readonly lateEdits: LateEditsService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async get({ business, role }: BusinessActor, id: string): Promise<Machine> {
    const row = await this.machines.byId(id);
    if (!row) throw notFound('machine');
    return machineSeenBy(role, toMachine(row, business.currency));
  }

  async dueThrough(actor: BusinessActor, id: string, lastDay: Day): Promise<Page<DueItem>> {
    const today = this.clock.today(actor.business.timeZone);
    return { items: dueThrough(await this.get(actor, id), lastDay, today), nextCursor: null };
  }

  async create({ business, userId }: BusinessActor, sent: CreateMachineRequest): Promise<Machine> {
    const request = await this.lateEdits.inOwnCurrency(business.id, sent);
    const today = this.clock.today(business.timeZone);
    const problems = machineProblems(request, today);
    if (problems) throw invalid(problems);
    const machine = newMachine(request, { business, today, now: this.clock.now() });
    await this.refuseUnitInUse(machine);
    await this.machines.insert([machine], userId, 'created', today);
    return machine;
  }

  /** For machines from `newMachine`, already checked. */
  addImported(machines: Machine[], { userId, business }: BusinessActor): Promise<void> {
    return this.machines.insert(machines, userId, 'imported', this.clock.today(business.timeZone));
  }

  async update(actor: BusinessActor, id: string, request: UpdateMachineRequest): Promise<Machine> {
    const { base, readOn, confirmMeter, meterReplaced, ...changes } =
      await this.lateEdits.inOwnCurrency(actor.business.id, request);
    const before = await this.state.lock(id);
    const edited = { ...before, ...changes, updatedAt: this.clock.now().toISOString() };
    const problems = machineProblems({ ...edited, readOn }, before.today);
    if (problems) throw invalid(problems);
    refuseIfEditedMeanwhile<MachineFields>(MACHINE_FIELD_LABELS, before, changes, base);

    if (edited.unitNumber !== before.unitNumber) await this.refuseUnitInUse(edited);
    await this.machines.saveForm(edited);
    const { hourMeter } = changes;
    // A form that sends the meter back untouched has not read it again.
    if (hourMeter !== undefined && (readOn || hourMeter !== before.hourMeter)) {
      await this.meter.record(before, {
        source: 'machine',
        sourceId: null,
        hourMeter,
        readOn,
        confirmMeter,
        meterReplaced,
      });
    }
    const after = await this.get(actor, id);
    await this.history.record(before, after, actor.userId);
    return after;
  }

  /** The machine must be locked. */
  async setPhotos(actor: BusinessActor, id: string, photos: string[]): Promise<Machine> {
    await this.machines.savePhotos(id, photos, this.clock.now());
    return this.get(actor, id);
  }

  async archive(actor: BusinessActor, id: string, cancelApproved = false): Promise<Machine> {
    await this.events.publish(new MachineToBeArchived(actor.business.id, id));
    const machine = await this.state.lock(id);
    if (machine.status === 'archived') throw wrongState('This machine is already archived.');
    await this.events.publish(new MachineArchiving(id, actor.userId, cancelApproved));
    await this.state.setArchived(machine, true, actor.userId);
    return this.get(actor, id);
  }

  async restore(actor: BusinessActor, id: string): Promise<Machine> {
    const machine = await this.state.lock(id);
    if (machine.status !== 'archived') throw wrongState('This machine is not archived.');
    await this.state.setArchived(machine, false, actor.userId);
    return this.get(actor, id);
  }

  async delete({ userId }: BusinessActor, id: string, query: DeleteQuery): Promise<void> {
    const machine = await this.state.lock(id);
    const invoice = await this.machines.invoiceReferringTo(id);
    if (invoice) {
      throw new ApiError(
        'in_use',
        `Invoice ${invoice.number} refers to this machine. Archive it instead.`,
      );
    }
    await this.events.publish(new MachineDeleting(id, userId));
    await this.lateEdits.refuseUnseenDeletion(machine, query);
    await this.machines.delete(id);
  }

  private async refuseUnitInUse({ id, businessId, unitNumber }: Machine): Promise<void> {
    const holder = unitNumber && (await this.machines.withUnitKey(businessId, unitKey(unitNumber)));
    if (!holder || holder.id === id) return;
    const name = holder.status === 'archived' ? `${holder.name} (archived)` : holder.name;
    throw refusalAt('already_exists', 'unitNumber', `${name} already has this unit number.`);
  }
}
