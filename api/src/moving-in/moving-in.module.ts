import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { BusinessesModule } from '../businesses/businesses.module';
import { CustomerImportController } from './customer-import.controller';
import { CustomerImportRepository } from './customer-import.repository';
import { CustomerImportService } from './customer-import.service';

@Module({
  imports: [BillingModule, BusinessesModule],
  controllers: [CustomerImportController],
  providers: [CustomerImportRepository, CustomerImportService],
})
export class MovingInModule {}
