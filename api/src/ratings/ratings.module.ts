import { Module } from '@nestjs/common';
import { Checks } from '../common/checks';
import { HiresToRateRepository } from './hires.repository';
import { ModerationService } from './moderation.service';
import { NewRatingsService } from './new-ratings.service';
import { RatingListsService } from './rating-lists.service';
import { RATING_CHECKS } from './ratings.checks';
import { RatingsController } from './ratings.controller';
import { RatingsRepository } from './ratings.repository';
import { RatingsService } from './ratings.service';
import { RatingReportsRepository } from './reports.repository';
import { TalliesRepository } from './tallies.repository';
import { TrackRecordsController } from './track-records.controller';
import { TrackRecordsRepository } from './track-records.repository';
import { TrackRecordsService } from './track-records.service';

@Module({
  controllers: [RatingsController, TrackRecordsController],
  providers: [
    HiresToRateRepository,
    ModerationService,
    NewRatingsService,
    RatingListsService,
    RatingReportsRepository,
    RatingsRepository,
    RatingsService,
    TalliesRepository,
    TrackRecordsRepository,
    TrackRecordsService,
  ],
  exports: [NewRatingsService],
})
export class RatingsModule {
  constructor(checks: Checks) {
    checks.add(...RATING_CHECKS);
  }
}
