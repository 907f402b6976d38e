import { Controller, Get, Post, Query, UploadedFile, type StreamableFile } from '@nestjs/common';
import {
  FleetImportQuery,
  LabelQuery,
  type ImportResult,
  type MachineLabel,
  type Page,
} from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { CalledAt } from '../common/http/called-at';
import { Committer, type Commit } from '../common/writes/staged';
import { Import } from '../imports/import.interceptor';
import { ExportService } from './export.service';
import { ImportService } from './import.service';
import { LabelsService } from './labels.service';

@Controller('businesses/:businessId')
export class FleetFilesController {
  constructor(
    private readonly imports: ImportService,
    private readonly exports: ExportService,
    private readonly labels: LabelsService,
  ) {}

  @Post('machines/import')
  @InBusiness('machines.manage')
  @Import()
  import(
    @Caller() actor: BusinessActor,
    @UploadedFile() file: Express.Multer.File,
    @Query() query: FleetImportQuery,
    @Committer() commit: Commit,
  ): Promise<ImportResult> {
    return this.imports.import(actor, file.path, query, commit);
  }

  @Get('machines.csv')
  @InBusiness('machines.view')
  export(@Caller() actor: BusinessActor): Promise<StreamableFile> {
    return this.exports.fleet(actor);
  }

  @Get('machines-template.csv')
  @InBusiness('machines.manage')
  template(): StreamableFile {
    return this.exports.template();
  }

  @Get('machine-labels')
  @InBusiness('machines.view')
  labelPage(
    @Caller() actor: BusinessActor,
    @Query() query: LabelQuery,
    @CalledAt() calledAt: string,
  ): Promise<Page<MachineLabel>> {
    return this.labels.page(actor, query, calledAt);
  }
}
