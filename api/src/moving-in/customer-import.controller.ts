import { Controller, Get, Post, Query, UploadedFile, type StreamableFile } from '@nestjs/common';
import {
  CUSTOMER_COLUMN_LABELS,
  CustomerImportQuery,
  type CustomerImportResult,
} from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { csvFile } from '../common/csv';
import { Committer, type Commit } from '../common/writes/staged';
import { Import } from '../imports/import.interceptor';
import { CustomerImportService } from './customer-import.service';

@Controller('businesses/:businessId')
export class CustomerImportController {
  constructor(private readonly imports: CustomerImportService) {}

  @Post('customers/import')
  @InBusiness('customers.manage')
  @Import()
  import(
    @Caller() actor: BusinessActor,
    @UploadedFile() file: Express.Multer.File,
    @Query() query: CustomerImportQuery,
    @Committer() commit: Commit,
  ): Promise<CustomerImportResult> {
    return this.imports.import(actor, file.path, query, commit);
  }

  @Get('customers-template.csv')
  @InBusiness('customers.manage')
  template(): StreamableFile {
    const headings = Object.values(CUSTOMER_COLUMN_LABELS);
    return csvFile(
      'customers-template.csv',
      headings.slice(0, headings.indexOf(CUSTOMER_COLUMN_LABELS.firstName)),
      [],
    );
  }
}
