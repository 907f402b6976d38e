import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  currencyDecimals,
  divideRounded,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  totalsOf,
} from '@rigyard/core';
import { CurrencyChanged } from '../businesses/business.events';
import { invalid } from '../common/api-error';
import { Events } from '../common/events';
import { MemberRemoved } from '../memberships/membership.events';
import { WorkOrdersRepository } from './work-orders.repository';

/** What a change elsewhere does to work orders. A deleted machine takes its orders with it. */
@Injectable()
export class WorkOrdersListener implements OnModuleInit {
  constructor(
    private readonly events: Events,
    private readonly orders: WorkOrdersRepository,
  ) {}

  onModuleInit(): void {
    this.events.on(MemberRemoved, ({ businessId, userId }) =>
      this.orders.unassign(businessId, userId),
    );
    this.events.on(CurrencyChanged, (event) => this.keepFaceValues(event));
  }

  private async keepFaceValues({ businessId, from, to }: CurrencyChanged): Promise<void> {
    const oldUnit = 10n ** BigInt(currencyDecimals(from));
    const newUnit = 10n ** BigInt(currencyDecimals(to));
    if (oldUnit === newUnit) return;
    for (const order of await this.orders.linesOf(businessId)) {
      const lines = order.lines.map((line) => ({
        ...line,
        unitPrice: Number(divideRounded(BigInt(line.unitPrice) * newUnit, oldUnit)),
      }));
      const largest = Math.max(
        totalsOf(lines, 0).subtotal,
        ...lines.map(({ unitPrice }) => unitPrice),
      );
      if (largest > LIMITS.amount) throw invalid({ currency: OVER_AMOUNT_LIMIT });
      await this.orders.update(order.id, { lines });
    }
  }
}
