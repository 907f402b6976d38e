import { Injectable } from '@nestjs/common';
import {
  checkHandover,
  HANDOVER_DIRECTIONS,
  HANDOVER_LABELS,
  photoEntries,
  type HandoverRecord,
} from '@rigyard/core';
import { AttachmentsService } from '../attachments/attachments.service';
import type { Check, Finding } from '../common/checks';
import type { Database } from '../database/database';
import { HandoversRepository } from './handovers.repository';
import { filesOf } from './handovers.service';

const RENTALS_AT_ONCE = 200;

/** Works out every handover's seals again, and reads every photo that they cover. */
@Injectable()
export class HandoversCheck implements Check {
  constructor(
    private readonly handovers: HandoversRepository,
    private readonly attachments: AttachmentsService,
  ) {}

  async find(_db: Database, limit: number): Promise<Finding[]> {
    const findings: Finding[] = [];
    let after: string | undefined;
    do {
      const rentals = await this.handovers.rentalsAfter(after, RENTALS_AT_ONCE);
      const recordOf = await this.handovers.recordsOf(rentals.map(({ id }) => id));
      for (const { id: rentalId, businessId, machineName, startDate } of rentals) {
        for (const direction of HANDOVER_DIRECTIONS) {
          const fault = await this.faultOf(recordOf({ rentalId, direction }));
          if (!fault) continue;
          const record = `The ${HANDOVER_LABELS[direction].toLowerCase()} record of the rental from ${startDate}`;
          findings.push({ businessId, problem: `${machineName}: ${record} ${fault}.` });
        }
      }
      after = rentals.at(-1)?.id;
    } while (after && findings.length < limit);
    return findings.slice(0, limit);
  }

  private async faultOf(record: HandoverRecord): Promise<string | undefined> {
    if (checkHandover(record) !== 'intact') return 'does not match its seal';
    for (const { photoId, photoSha256 } of photoEntries(record.entries)) {
      const found = await this.attachments.hashOnDisk(filesOf(record.rentalId), photoId);
      if (found !== photoSha256) return `has a photo that ${found ? 'was changed' : 'is missing'}`;
    }
    return undefined;
  }
}
