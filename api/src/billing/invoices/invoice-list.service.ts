import { Injectable } from '@nestjs/common';
import type {
  ByCurrency,
  Day,
  InvoiceListQuery,
  InvoiceSummary,
  InvoiceTotals,
  Page,
} from '@rigyard/core';
import type { Actor, BusinessActor } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { checkPeriod } from '../../common/period';
import {
  invoiceKeysOf,
  InvoiceListRepository,
  type InvoiceSearch,
} from './invoice-list.repository';
import { toInvoiceSummary } from './invoice.mapper';

/** A business's invoices for a caller in that business, and otherwise the caller's own bills. */
@Injectable()
export class InvoiceListService {
  constructor(
    private readonly invoices: InvoiceListRepository,
    private readonly clock: Clock,
  ) {}

  async page(actor: Actor | BusinessActor, query: InvoiceListQuery): Promise<Page<InvoiceSummary>> {
    const search = await this.searchOf(actor, query);
    const todayIn = (timeZone: string): Day =>
      typeof search.today === 'string'
        ? search.today
        : (search.today[timeZone] ?? this.clock.today(timeZone));
    return invoiceKeysOf(search.scope).searchedPage(
      query,
      (slice) => this.invoices.page(search, slice),
      (row) => toInvoiceSummary(row, todayIn(row.timeZone)),
    );
  }

  async totals(
    actor: Actor | BusinessActor,
    query: InvoiceListQuery,
  ): Promise<ByCurrency<InvoiceTotals>> {
    return { byCurrency: await this.invoices.totals(await this.searchOf(actor, query)) };
  }

  private async searchOf(
    actor: Actor | BusinessActor,
    query: InvoiceListQuery,
  ): Promise<InvoiceSearch> {
    checkPeriod(query);
    if ('business' in actor) {
      const { id, timeZone } = actor.business;
      return { scope: { businessId: id }, query, today: this.clock.today(timeZone) };
    }
    const zones = await this.invoices.timeZonesBilling(actor.userId);
    const today = Object.fromEntries(zones.map((zone) => [zone, this.clock.today(zone)]));
    return { scope: { customerUserId: actor.userId }, query, today };
  }
}
