import { Controller, Get } from '@nestjs/common';
import type { Dashboard } from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { DashboardService } from './dashboard.service';

@Controller('businesses/:businessId/dashboard')
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Get()
  @InBusiness('money.view')
  get(@Caller() { business }: BusinessActor): Promise<Dashboard> {
    return this.dashboard.of(business);
  }
}
