import { Injectable } from '@nestjs/common';
import type { BusinessDetails } from '@rigyard/core';
import { publicUrlOf } from '../attachments/attachment';
import { AttachmentsService } from '../attachments/attachments.service';
import type { Commit } from '../common/writes/staged';
import { BusinessesRepository } from './businesses.repository';
import { BusinessesService } from './businesses.service';

/** An earlier logo's file is kept, since the invoices that were sent with it still show it. */
@Injectable()
export class LogoService {
  constructor(
    private readonly attachments: AttachmentsService,
    private readonly repository: BusinessesRepository,
    private readonly businesses: BusinessesService,
  ) {}

  set(id: string, uploadPath: string, commit: Commit): Promise<BusinessDetails> {
    const file = { businessId: id, owner: { kind: 'logo', id }, uploadPath } as const;
    return this.attachments.store(file, commit, async (logo) => {
      await this.repository.update(id, { logoUrl: publicUrlOf(logo), logoSha256: logo.sha256 });
      return this.businesses.get(id);
    });
  }

  async remove(id: string): Promise<BusinessDetails> {
    await this.repository.update(id, { logoUrl: null, logoSha256: null });
    return this.businesses.get(id);
  }
}
