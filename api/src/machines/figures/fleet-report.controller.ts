import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { FleetReportQuery, PeriodQuery, type FleetReportRow, type Page } from '@rigyard/core';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { FleetReportService } from './fleet-report.service';

@Controller('businesses/:businessId')
export class FleetReportController {
  constructor(private readonly report: FleetReportService) {}

  @Get('fleet-report')
  @InBusiness('money.view')
  page(
    @Caller() actor: BusinessActor,
    @Query() query: FleetReportQuery,
  ): Promise<Page<FleetReportRow>> {
    return this.report.page(actor.business, query);
  }

  @Get('fleet-report.csv')
  @InBusiness('money.view')
  export(@Caller() actor: BusinessActor, @Query() query: PeriodQuery): Promise<StreamableFile> {
    return this.report.csv(actor.business, query);
  }
}
