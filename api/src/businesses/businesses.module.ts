import { Module } from '@nestjs/common';
import { BusinessesController } from './businesses.controller';
import { BusinessesRepository } from './businesses.repository';
import { BusinessesService } from './businesses.service';
import { PricesRepository } from './prices.repository';

@Module({
  controllers: [BusinessesController],
  providers: [BusinessesService, BusinessesRepository, PricesRepository],
  exports: [BusinessesService],
})
export class BusinessesModule {}
