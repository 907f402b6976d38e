import { Injectable } from '@nestjs/common';
import {
  machineTitle,
  type LabelQuery,
  type Machine,
  type MachineLabel,
  type Page,
} from '@rigyard/core';
import { toString as drawCode } from 'qrcode';
import type { BusinessActor } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { originOf } from '../common/http/called-at';
import { Settings } from '../common/settings';
import { giveWay } from '../common/turns/batches';
import { MachineListService } from '../machines/fleet/machine-list.service';
import { MachinesService } from '../machines/machines.service';

@Injectable()
export class LabelsService {
  constructor(
    private readonly list: MachineListService,
    private readonly machines: MachinesService,
    private readonly settings: Settings,
  ) {}

  /** `calledAt` is the origin that the caller reached, used while there is no public one. */
  async page(
    actor: BusinessActor,
    { machineId, machineIds = machineId ? [machineId] : undefined, ...paging }: LabelQuery,
    calledAt: string,
  ): Promise<Page<MachineLabel>> {
    const origin = originOf(this.settings, calledAt);
    const { items, nextCursor } = machineIds
      ? { items: await this.chosen(actor, machineIds), nextCursor: null }
      : await this.list.page(actor.business, { ...paging, sort: 'name' });

    const labels: MachineLabel[] = [];
    for (const { id, businessId, name, unitNumber, make, model, year, serial } of items) {
      if (businessId !== actor.business.id) throw notFound('machine');
      const url = `${origin}/machines/${id}`;
      // Level Q still scans with a quarter of the label under mud.
      const qr = await drawCode(url, { type: 'svg', errorCorrectionLevel: 'Q', margin: 0 });
      labels.push({ id, name, unitNumber, make, model, year, serial, url, qr });
      await giveWay();
    }
    return { items: labels, nextCursor };
  }

  private async chosen(actor: BusinessActor, ids: string[]): Promise<Machine[]> {
    const machines = [];
    for (const id of ids) machines.push(await this.machines.get(actor, id));
    return machines.sort((a, b) =>
      machineTitle(a).localeCompare(machineTitle(b), 'en', { numeric: true }),
    );
  }
}
