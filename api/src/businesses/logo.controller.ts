import { Controller, Delete, Post, UploadedFile } from '@nestjs/common';
import { LIMITS, type BusinessDetails } from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { Upload } from '../common/http/uploads';
import { Committer, Staged, type Commit } from '../common/writes/staged';
import { LogoService } from './logo.service';

@Controller('businesses/:businessId/logo')
export class LogoController {
  constructor(private readonly logos: LogoService) {}

  @Post()
  @InBusiness('business.manage')
  @Upload({ noun: 'a logo', maxBytes: LIMITS.photoBytes })
  @Staged()
  set(
    @Caller() actor: BusinessActor,
    @UploadedFile() file: Express.Multer.File,
    @Committer() commit: Commit,
  ): Promise<BusinessDetails> {
    return this.logos.set(actor.business.id, file.path, commit);
  }

  @Delete()
  @InBusiness('business.manage')
  remove(@Caller() actor: BusinessActor): Promise<BusinessDetails> {
    return this.logos.remove(actor.business.id);
  }
}
