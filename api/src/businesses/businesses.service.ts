import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  OVER_AMOUNT_LIMIT,
  restateAmount,
  whyNotCountOn,
  type BusinessDetails,
  type CreateBusinessRequest,
  type Day,
  type Me,
  type Money,
  type UpdateBusinessRequest,
  type User,
} from '@rigyard/core';
import type { Actor, BusinessActor } from '../common/access/actor';
import { ApiError, invalid, refusalAt, wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Clock } from '../common/clock';
import { Counters } from '../common/counters';
import { Slices } from '../common/turns/slices';
import { requireAsShown } from '../common/writes/shown';
import { dayToDate } from '../database/sql';
import { toBusiness, toOwnMembership } from './business.mapper';
import { BusinessesRepository } from './businesses.repository';
import { PricesRepository } from './prices.repository';

/** Each is sent whole whenever the app starts. */
const MOST_OWNED = 100;

const NUMBERING_LOCKED = 'The first number cannot change once an invoice exists.';
const CURRENCY_LOCKED = 'The currency cannot change once a rental, an invoice or a receipt exists.';

@Injectable()
export class BusinessesService {
  constructor(
    private readonly businesses: BusinessesRepository,
    private readonly prices: PricesRepository,
    private readonly counters: Counters,
    private readonly slices: Slices,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async create(
    { userId }: Actor,
    { nextInvoiceNumber, ...request }: CreateBusinessRequest,
  ): Promise<BusinessDetails> {
    if ((await this.businesses.countOwnedBy(userId)) >= MOST_OWNED) {
      throw wrongState(`An account can own ${MOST_OWNED} businesses. Close or leave one first.`);
    }
    const id = await this.businesses.createWithOwner({
      ...request,
      timeZone: request.timeZone ?? 'UTC',
      ownerUserId: userId,
      createdAt: this.clock.now(),
    });
    await this.startNumbersAt(id, nextInvoiceNumber);
    return this.get(id);
  }

  async get(id: string): Promise<BusinessDetails> {
    const business = toBusiness(await this.businesses.byId(id));
    const { next, isUsed } = await this.counters.peek(id, 'INV');
    return {
      ...business,
      currencyLocked: await this.businesses.hasTraded(id),
      nextInvoiceNumber: next,
      numberingLocked: isUsed,
    };
  }

  async update(
    actor: BusinessActor,
    { nextInvoiceNumber, ...request }: UpdateBusinessRequest,
  ): Promise<BusinessDetails> {
    const { id } = actor.business;
    const { currency: from } = await this.businessLocks.alone(id);
    await requireAsShown(
      () => this.get(id),
      () => 'Someone else has changed these details.',
    );
    const old = await this.businesses.byId(id);
    const { name = old.name, currency = from } = request;
    await this.requireCurrencyFree(id, from, currency);
    if (request.timeZone) await this.requireTodayOpenIn(request.timeZone, id);
    // First, since it takes the machines off the marketplace until the write is whole.
    if (currency !== from) await this.restatePrices(id, from, currency);
    if (currency !== from || name !== old.name) {
      await this.slices.save(
        { touched: { businesses: ['id', 'name', 'currency'] } },
        [id],
        async () => {
          // A machine may have been asked for before its turn came.
          await this.requireCurrencyFree(id, from, currency);
          await this.businesses.update(id, { name, currency });
        },
      );
      await this.relistFleet(id);
    }
    return this.slices.finish(async () => {
      await this.businesses.update(id, { ...request });
      await this.startNumbersAt(id, nextInvoiceNumber);
      return this.get(id);
    });
  }

  async startNumbersAt(id: string, first: number | undefined): Promise<void> {
    if (first === undefined || first === (await this.counters.peek(id, 'INV')).next) return;
    if (await this.counters.startAt(id, 'INV', first)) return;
    throw refusalAt('wrong_state', 'nextInvoiceNumber', NUMBERING_LOCKED);
  }

  async ofUser(user: User): Promise<Me['memberships']> {
    return (await this.businesses.ofUser(user.id)).map((row) => toOwnMembership(row, user));
  }

  /** Names another owner, if the one that it names has stepped down. */
  async passOn(id: string, fromUserId: string, toUserId: string): Promise<void> {
    await this.businesses.replaceOwner(id, fromUserId, toUserId);
  }

  async setClosedThrough(id: string, day: Day | null): Promise<void> {
    await this.businesses.update(id, { closedThrough: day && dayToDate(day) });
  }

  /** A business closes only when nobody outside it is left waiting for it. */
  async requireWoundUp(id: string): Promise<void> {
    const { machines, invoices, held } = await this.businesses.openWork(id);
    if (machines) throw new ApiError('in_use', 'Archive or delete every machine first.');
    if (invoices) {
      throw new ApiError('in_use', 'Settle or void every open invoice and deposit first.');
    }
    if (held)
      throw new ApiError('in_use', 'Hand back the credit and deposits that you hold first.');
  }

  private async requireCurrencyFree(id: string, from: string, to: string): Promise<void> {
    if (to !== from && (await this.businesses.hasTraded(id))) {
      throw refusalAt('wrong_state', 'currency', CURRENCY_LOCKED);
    }
  }

  /** The marketplace finds a machine by its business's name and currency too. */
  private async relistFleet(id: string): Promise<void> {
    await this.slices.save(
      { touched: { market_entries: ['machine_id', 'currency', 'words'] }, staysInView: true },
      await this.businesses.machineIds(id),
      (ids) => this.businesses.relist(ids),
    );
  }

  private async requireTodayOpenIn(timeZone: string, id: string): Promise<void> {
    const { closedThrough } = await this.businesses.byId(id);
    if (!whyNotCountOn(this.clock.today(timeZone), closedThrough)) return;
    throw refusalAt(
      'period_closed',
      'timeZone',
      'It is still a closed day in that time zone. Try again tomorrow.',
    );
  }

  private restatePrices(id: string, from: string, to: string): Promise<void> {
    const requireWithinLimit = (amount: Money): Money => {
      if (amount <= LIMITS.amount) return amount;
      throw invalid({ currency: `A price would be too large in ${to}. ${OVER_AMOUNT_LIMIT}` });
    };
    return this.prices.restate(id, {
      amount: (old) => requireWithinLimit(restateAmount(old, from, to)),
      requireWithinLimit,
      now: this.clock.now().toISOString(),
    });
  }
}
