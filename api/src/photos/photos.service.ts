import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, MAX_PHOTOS, orderPhotos, photoName, type Machine } from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Jobs } from '../common/jobs';
import type { Commit } from '../common/writes/staged';
import { Database } from '../database/database';
import { MachineStateService } from '../machines/machine-state.service';
import { MachineDeleting } from '../machines/machine.events';
import { MachinesService } from '../machines/machines.service';
import { LoosePhotosRepository } from './loose-photos.repository';
import { newPhotoUrl, PhotoFolder } from './photo-folder';
import { resizePhoto } from './resize-photo';

/**
 * A file is listed as loose before it is written and again when it is given up, and the sweep
 * removes only what is listed. So a crash leaves no litter, and a server started on the wrong
 * database cannot take a whole folder of photos for unused.
 */
@Injectable()
export class PhotosService implements OnModuleInit {
  constructor(
    private readonly folder: PhotoFolder,
    private readonly loose: LoosePhotosRepository,
    private readonly machines: MachinesService,
    private readonly state: MachineStateService,
    private readonly db: Database,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.on(MachineDeleting, async ({ machineId }) =>
      this.giveUp((await this.state.lock(machineId)).photos),
    );
    this.jobs.every('sweep-photos', HOUR_MS, async () =>
      this.erase(await this.loose.olderThan(new Date(this.clock.now().getTime() - HOUR_MS))),
    );
  }

  async add(
    actor: BusinessActor,
    machineId: string,
    uploadPath: string,
    commit: Commit,
  ): Promise<Machine> {
    const resized = await resizePhoto(uploadPath);
    const url = newPhotoUrl();
    await this.loose.add([url], this.clock.now());
    await this.folder.write(url, resized);
    return commit(async () => {
      const { photos } = await this.state.lock(machineId);
      if (photos.length >= MAX_PHOTOS) {
        throw wrongState(`A machine can have ${MAX_PHOTOS} photos. Remove one first.`);
      }
      await this.loose.forget(url);
      return this.machines.setPhotos(actor, machineId, [...photos, url]);
    });
  }

  async order(actor: BusinessActor, machineId: string, wanted: string[]): Promise<Machine> {
    const { photos } = await this.state.lock(machineId);
    return this.machines.setPhotos(actor, machineId, orderPhotos(photos, wanted));
  }

  async remove(actor: BusinessActor, machineId: string, name: string): Promise<Machine> {
    const { photos } = await this.state.lock(machineId);
    await this.giveUp(photos.filter((url) => photoName(url) === name));
    return this.machines.setPhotos(
      actor,
      machineId,
      photos.filter((url) => photoName(url) !== name),
    );
  }

  private async giveUp(urls: string[]): Promise<void> {
    await this.loose.add(urls, this.clock.now());
    this.db.afterCommit(() => this.erase(urls));
  }

  private async erase(urls: string[]): Promise<void> {
    for (const url of urls) {
      await this.folder.remove(url);
      await this.loose.forget(url);
    }
  }
}
