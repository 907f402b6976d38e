import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MAX_PHOTOS, orderPhotos, photoName, type Machine } from '@rigyard/core';
import { publicUrlOf, type Owner } from '../attachments/attachment';
import { AttachmentsService } from '../attachments/attachments.service';
import type { BusinessActor } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { Events } from '../common/events';
import type { Commit } from '../common/writes/staged';
import { MachineStateService } from '../machines/machine-state.service';
import { MachineDeleting } from '../machines/machine.events';
import { MachinesService } from '../machines/machines.service';

const photosOf = (id: string): Owner => ({ kind: 'machine_photo', id });

function requireRoomOn({ photos }: Machine): void {
  if (photos.length >= MAX_PHOTOS) {
    throw wrongState(`A machine can have ${MAX_PHOTOS} photos. Remove one first.`);
  }
}

/** A machine keeps its photos' addresses in their order, so that a list is one read. */
@Injectable()
export class PhotosService implements OnModuleInit {
  constructor(
    private readonly attachments: AttachmentsService,
    private readonly machines: MachinesService,
    private readonly state: MachineStateService,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.events.on(MachineDeleting, ({ machineId }) =>
      this.attachments.release(photosOf(machineId)),
    );
  }

  async add(
    actor: BusinessActor,
    machineId: string,
    uploadPath: string,
    commit: Commit,
  ): Promise<Machine> {
    // Before the photo is decoded, and again under the lock.
    requireRoomOn(await this.machines.get(actor, machineId));
    const file = { businessId: actor.business.id, owner: photosOf(machineId), uploadPath };
    return this.attachments.store(file, commit, async (photo) => {
      const machine = await this.state.lock(machineId);
      requireRoomOn(machine);
      return this.machines.setPhotos(actor, machineId, [...machine.photos, publicUrlOf(photo)]);
    });
  }

  async order(actor: BusinessActor, machineId: string, wanted: string[]): Promise<Machine> {
    const { photos } = await this.state.lock(machineId);
    return this.machines.setPhotos(actor, machineId, orderPhotos(photos, wanted));
  }

  async remove(actor: BusinessActor, machineId: string, name: string): Promise<Machine> {
    const { photos } = await this.state.lock(machineId);
    await this.attachments.release(photosOf(machineId), ({ path }) => photoName(path) === name);
    return this.machines.setPhotos(
      actor,
      machineId,
      photos.filter((url) => photoName(url) !== name),
    );
  }
}
