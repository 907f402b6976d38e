import { Module } from '@nestjs/common';
import { SavedChargesController } from './saved-charges.controller';
import { SavedChargesRepository } from './saved-charges.repository';
import { SavedChargesService } from './saved-charges.service';

@Module({
  controllers: [SavedChargesController],
  providers: [SavedChargesRepository, SavedChargesService],
})
export class SavedChargesModule {}
