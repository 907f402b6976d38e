import { Injectable } from '@nestjs/common';
import {
  can,
  isReopening,
  whyNotCloseThrough,
  type BookClosing,
  type BusinessDetails,
  type CloseBooksRequest,
  type Page,
  type PageQuery,
} from '@rigyard/core';
import { BusinessesService } from '../../businesses/businesses.service';
import type { BusinessActor } from '../../common/access/actor';
import { notPermitted } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { Clock } from '../../common/clock';
import { pageOf, windowOf } from '../../common/paging';
import { requireAsShown } from '../../common/writes/shown';
import { refuseIf } from '../refuse';
import { ClosingsRepository } from './closings.repository';

/** Sets the last closed day. The trigger `on_an_open_day` then refuses what would count on or before it. */
@Injectable()
export class ClosingsService {
  constructor(
    private readonly closings: ClosingsRepository,
    private readonly businesses: BusinessesService,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async closeThrough(
    actor: BusinessActor,
    { through }: CloseBooksRequest,
  ): Promise<BusinessDetails> {
    const { id } = actor.business;
    await this.businessLocks.alone(id);
    const business = await this.businesses.get(id);
    const previous = business.closedThrough;
    await requireAsShown(
      () => business,
      () => 'Someone else has just closed or reopened the books.',
    );
    if (isReopening(previous, through) && !can(actor.role, 'books.reopen')) {
      throw notPermitted('Only an owner can reopen the books.');
    }
    refuseIf(whyNotCloseThrough(through, this.clock.today(business.timeZone)));
    if (through === previous) return business;

    await this.closings.lockBooks(id);
    await this.businesses.setClosedThrough(id, through);
    await this.closings.insert(id, {
      through,
      previous,
      actorName: actor.displayName,
      createdAt: this.clock.now().toISOString(),
    });
    return { ...business, closedThrough: through };
  }

  async page(businessId: string, query: PageQuery): Promise<Page<BookClosing>> {
    const window = windowOf(query, 'whole');
    return pageOf(
      await this.closings.page(businessId, window),
      window,
      ({ seq }): [number] => [seq],
      ({ seq, ...row }) => ({
        ...row,
        kind: isReopening(row.previous, row.through) ? 'reopened' : 'closed',
      }),
    );
  }
}
