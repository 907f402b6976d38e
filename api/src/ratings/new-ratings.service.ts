import { Injectable } from '@nestjs/common';
import { monthStart, type RateRequest, type Rating, type RatingOffer } from '@rigyard/core';
import type { Actor } from '../common/access/actor';
import { ApiError, notFound, notPermitted, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { HiresToRateRepository, type HireToRate } from './hires.repository';
import { noticeToYard } from './notices';
import { toRating } from './rating.mapper';
import { RatingsRepository } from './ratings.repository';
import { RatingsService } from './ratings.service';
import { TalliesRepository } from './tallies.repository';

const ALREADY_RATED = 'This hire has already been rated.';

function refusalOf(hire: HireToRate, userId: string): ApiError | undefined {
  if (hire.isMember) return notPermitted('Members of a business cannot rate it.');
  const isOpenToLinks = hire.isCounter && hire.accountId === null;
  if (hire.accountId !== userId && !isOpenToLinks) {
    return notPermitted("This hire can be rated only from its customer's own account.");
  }
  if (hire.rentalId) return undefined;
  return wrongState(
    hire.isCounter
      ? 'A hire can be rated once all its machines have been returned and its invoices paid.'
      : 'A rental can be rated once it has been returned and its invoice paid.',
  );
}

/** Who may rate a hire. Every way to a new rating passes here. */
@Injectable()
export class NewRatingsService {
  constructor(
    private readonly hires: HiresToRateRepository,
    private readonly repository: RatingsRepository,
    private readonly ratings: RatingsService,
    private readonly tallies: TalliesRepository,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async rateRental(actor: Actor, rentalId: string, request: RateRequest): Promise<Rating> {
    const hire = await this.hires.ofRental(rentalId, actor.userId);
    if (!hire) throw notFound('rental');
    return this.rate(actor, hire, request);
  }

  /** For the holder of an invoice's link. */
  async rateBill(actor: Actor, invoiceId: string | null, request: RateRequest): Promise<Rating> {
    return this.rate(actor, await this.hireBilledBy(invoiceId, actor), request);
  }

  async offerOnBill(actor: Actor, invoiceId: string | null): Promise<RatingOffer> {
    const hire = await this.hireBilledBy(invoiceId, actor);
    const given = hire.rentalId ? await this.repository.givenFor(hire.rentalId) : undefined;
    const ratingId = given?.raterUserId === actor.userId && !given.withdrawnAt ? given.id : null;
    const whyNot = refusalOf(hire, actor.userId)?.message ?? (given ? ALREADY_RATED : null);
    return { businessName: hire.businessName, ratingId, whyNot };
  }

  private async hireBilledBy(invoiceId: string | null, { userId }: Actor): Promise<HireToRate> {
    const rentalId = invoiceId && (await this.hires.rentalBilledBy(invoiceId));
    const hire = rentalId && (await this.hires.ofRental(rentalId, userId));
    if (!hire) throw wrongState('Only the link to the invoice for a hire leads to a rating.');
    return hire;
  }

  private async rate({ userId }: Actor, hire: HireToRate, request: RateRequest): Promise<Rating> {
    const { rentalId, contractId, isCounter } = hire;
    const refusal = refusalOf(hire, userId);
    if (refusal || !rentalId) throw refusal ?? notFound('rental');
    const machineId = isCounter ? null : hire.machineId;
    await this.repository.lockMachine(machineId);
    await this.hires.lockContract(contractId);
    const id = await this.repository.insert({
      rental_id: rentalId,
      contract_id: isCounter ? contractId : null,
      machine_id: machineId,
      business_id: hire.businessId,
      rater_user_id: userId,
      stars: request.stars,
      comment: request.comment ?? '',
      month: monthStart(this.clock.today(hire.timeZone)),
      created_at: this.clock.now().toISOString(),
    });
    if (!id) {
      const message = isCounter ? ALREADY_RATED : 'You have already rated this rental.';
      throw new ApiError('already_rated', message);
    }
    const row = await this.ratings.row(id);
    await this.tallies.add(row, 1);
    await this.events.publish(noticeToYard(row, 'New rating'));
    return toRating(row);
  }
}
