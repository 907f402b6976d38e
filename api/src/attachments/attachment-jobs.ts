import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS } from '@rigyard/core';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs';
import { AttachmentsRepository, type StoredFile } from './attachments.repository';
import { FileStore, ifMissing } from './file-store';

const MEASURE_EVERY_MS = 60_000;
const MEASURED_A_RUN = 1000;

@Injectable()
export class AttachmentJobs implements OnModuleInit {
  constructor(
    private readonly attachments: AttachmentsRepository,
    private readonly files: FileStore,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.every('sweep-attachments', HOUR_MS, async () => {
      // A row that has been loose for less may be of an upload that is still under way.
      const anHourAgo = new Date(this.clock.now().getTime() - HOUR_MS);
      await this.erase(await this.attachments.looseBefore(anHourAgo));
    });
    this.jobs.every('measure-attachments', MEASURE_EVERY_MS, () => this.measureMigrated());
  }

  /** What a running backup holds on to is left to the sweep. */
  async erase(loose: StoredFile[]): Promise<void> {
    for (const file of loose) {
      if (await this.files.erase(file)) await this.attachments.delete(file.id);
    }
  }

  /** The migration that gave older photos their rows could not read their files. */
  private async measureMigrated(): Promise<void> {
    for (const file of await this.attachments.unmeasured(MEASURED_A_RUN)) {
      const measures = await this.files.measure(file).catch(ifMissing);
      await this.attachments.setMeasures(file.id, measures ?? { bytes: 0 });
    }
  }
}
