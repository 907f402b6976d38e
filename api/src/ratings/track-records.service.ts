import { Injectable } from '@nestjs/common';
import { averageOf, dayIn, trackRecordOf, type RenterFacts, type YardProfile } from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { TrackRecordsRepository } from './track-records.repository';

/** A suspended business's own words and picture may be what it was suspended for. */
const WHILE_SUSPENDED = { logoUrl: null, terms: '', phone: '', address: '' };

/** What each side may know of the other before a hire. */
@Injectable()
export class TrackRecordsService {
  constructor(
    private readonly records: TrackRecordsRepository,
    private readonly clock: Clock,
  ) {}

  async ofYard({ id, name, suspendedFor }: BusinessContext): Promise<YardProfile> {
    const yard = await this.records.yard(id);
    const timelines = await this.records.latestTimelines(id);
    return {
      id,
      name,
      logoUrl: yard.logoUrl,
      terms: yard.terms,
      phone: yard.phoneIsPublic ? yard.phone : '',
      address: yard.addressIsPublic ? yard.address : '',
      ...(suspendedFor !== null && WHILE_SUSPENDED),
      counterRatingAvg: averageOf(yard.starSum, yard.ratingCount),
      counterRatingCount: yard.ratingCount,
      trackRecord: trackRecordOf(timelines, this.clock.now().toISOString()),
    };
  }

  async ofRenter({ timeZone }: BusinessContext, rentalId: string): Promise<RenterFacts> {
    const renter = await this.records.requester(rentalId);
    if (!renter) throw wrongState('These facts are shown only while a request awaits its answer.');
    const { joinedAt, ...facts } = renter;
    return { joinedOn: dayIn(timeZone, joinedAt), ...facts };
  }
}
