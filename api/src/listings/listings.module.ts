import { Module } from '@nestjs/common';
import { Checks } from '../common/checks';
import { RentalsModule } from '../rentals/rentals.module';
import { ListingsController } from './listings.controller';
import { ListingsRepository } from './listings.repository';
import { ListingsService } from './listings.service';
import { MARKET_CHECK } from './market.checks';
import { MarketRepository } from './market.repository';

@Module({
  imports: [RentalsModule],
  controllers: [ListingsController],
  providers: [ListingsService, ListingsRepository, MarketRepository],
})
export class ListingsModule {
  constructor(checks: Checks) {
    checks.add(MARKET_CHECK);
  }
}
