import { Module } from '@nestjs/common';
import { RatingListsService } from './rating-lists.service';
import { RatingsController } from './ratings.controller';
import { RatingsRepository } from './ratings.repository';
import { RatingsService } from './ratings.service';
import { TalliesRepository } from './tallies.repository';

@Module({
  controllers: [RatingsController],
  providers: [RatingListsService, RatingsRepository, RatingsService, TalliesRepository],
})
export class RatingsModule {}
