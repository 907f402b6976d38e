import { Module } from '@nestjs/common';
import { CustomerListRepository } from './customer-list.repository';
import { CustomerListService } from './customer-list.service';
import { CustomerRecords } from './customer-records.service';
import { CustomersController } from './customers.controller';
import { CustomersRepository } from './customers.repository';
import { CustomersService } from './customers.service';
import { RefilingRepository } from './refiling.repository';

@Module({
  controllers: [CustomersController],
  providers: [
    RefilingRepository,
    CustomerListRepository,
    CustomerListService,
    CustomerRecords,
    CustomersRepository,
    CustomersService,
  ],
  exports: [CustomerListService, CustomerRecords],
})
export class CustomersModule {}
