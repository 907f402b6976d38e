import { Injectable, type OnModuleInit } from '@nestjs/common';
import { currencyDecimals, LIMITS, OVER_AMOUNT_LIMIT } from '@rigyard/core';
import { CurrencyChanged } from '../businesses/business.events';
import { invalid } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { PricesRepository } from './prices.repository';

/** Keeps the face value of each price when the business changes its currency. */
@Injectable()
export class PricesService implements OnModuleInit {
  constructor(
    private readonly prices: PricesRepository,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.on(CurrencyChanged, async ({ businessId, from, to }) => {
      const digits = currencyDecimals(to) - currencyDecimals(from);
      if (
        digits !== 0 &&
        (await this.prices.shift(businessId, digits, this.clock.now())) > LIMITS.amount
      ) {
        throw invalid({ currency: `A price would be too large in ${to}. ${OVER_AMOUNT_LIMIT}` });
      }
    });
  }
}
