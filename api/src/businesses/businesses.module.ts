import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { BusinessesController } from './businesses.controller';
import { BusinessesRepository } from './businesses.repository';
import { BusinessesService } from './businesses.service';
import { LogoController } from './logo.controller';
import { LogoService } from './logo.service';
import { PricesRepository } from './prices.repository';

@Module({
  imports: [AttachmentsModule],
  controllers: [BusinessesController, LogoController],
  providers: [BusinessesService, BusinessesRepository, LogoService, PricesRepository],
  exports: [BusinessesService],
})
export class BusinessesModule {}
