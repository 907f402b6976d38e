import { Module } from '@nestjs/common';
import { Checks } from '../common/checks';
import { RatingListsService } from './rating-lists.service';
import { RATING_CHECKS } from './ratings.checks';
import { RatingsController } from './ratings.controller';
import { RatingsRepository } from './ratings.repository';
import { RatingsService } from './ratings.service';
import { TalliesRepository } from './tallies.repository';

@Module({
  controllers: [RatingsController],
  providers: [RatingListsService, RatingsRepository, RatingsService, TalliesRepository],
})
export class RatingsModule {
  constructor(checks: Checks) {
    checks.add(...RATING_CHECKS);
  }
}
