import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MAX_PHOTOS, orderPhotos, photoName, type MaintenanceRecord } from '@rigyard/core';
import { publicUrlOf } from '../attachments/attachment';
import { AttachmentsService } from '../attachments/attachments.service';
import { wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Commit } from '../common/writes/staged';
import { MachineStateService } from '../machines/machine-state.service';
import { MachineDeleting } from '../machines/machine.events';
import { MaintenanceRepository } from './maintenance.repository';
import { MaintenanceService, workPhotosOf } from './maintenance.service';

function requireRoomOn(record: MaintenanceRecord): MaintenanceRecord {
  if (record.photos.length < MAX_PHOTOS) return record;
  throw wrongState(`A record can have ${MAX_PHOTOS} photos. Remove one first.`);
}

@Injectable()
export class RecordPhotosService implements OnModuleInit {
  constructor(
    private readonly maintenance: MaintenanceService,
    private readonly records: MaintenanceRepository,
    private readonly attachments: AttachmentsService,
    private readonly state: MachineStateService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.on(MachineDeleting, ({ machineId }) =>
      this.attachments.release(workPhotosOf(machineId)),
    );
  }

  async add(
    businessId: string,
    id: string,
    uploadPath: string,
    commit: Commit,
  ): Promise<MaintenanceRecord> {
    // Before the photo is decoded, and again under the lock.
    const owner = workPhotosOf(requireRoomOn(await this.maintenance.get(id)).machineId);
    return this.attachments.store({ businessId, owner, uploadPath }, commit, async (photo) => {
      const record = requireRoomOn((await this.maintenance.lock(id)).record);
      return this.save(record, [...record.photos, publicUrlOf(photo)]);
    });
  }

  async order(id: string, wanted: string[]): Promise<MaintenanceRecord> {
    const { record } = await this.maintenance.lock(id);
    return this.save(record, orderPhotos(record.photos, wanted));
  }

  async remove(id: string, name: string): Promise<MaintenanceRecord> {
    const { record } = await this.maintenance.lock(id);
    const url = record.photos.find((photo) => photoName(photo) === name);
    await this.attachments.release(
      workPhotosOf(record.machineId),
      (file) => publicUrlOf(file) === url,
    );
    return this.save(
      record,
      record.photos.filter((photo) => photo !== url),
    );
  }

  private async save(before: MaintenanceRecord, photos: string[]): Promise<MaintenanceRecord> {
    const record = { ...before, photos, updatedAt: this.clock.now().toISOString() };
    await this.records.save(record);
    await this.state.touch(record.machineId);
    return record;
  }
}
