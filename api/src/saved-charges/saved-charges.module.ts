import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module';
import { SavedChargesController } from './saved-charges.controller';
import { SavedChargesRepository } from './saved-charges.repository';
import { SavedChargesService } from './saved-charges.service';

@Module({
  imports: [BusinessesModule],
  controllers: [SavedChargesController],
  providers: [SavedChargesRepository, SavedChargesService],
})
export class SavedChargesModule {}
