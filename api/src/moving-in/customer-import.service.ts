import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { countOf, sumOf, type CustomerImportQuery, type CustomerImportResult } from '@rigyard/core';
import { HeldRecordsService } from '../billing/held/held-records.service';
import { OpeningBalancesService } from '../billing/opening/opening-balances.service';
import { BusinessesService } from '../businesses/businesses.service';
import type { BusinessActor, BusinessContext } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Clock } from '../common/clock';
import { giveWay } from '../common/turns/batches';
import { Slices } from '../common/turns/slices';
import { requireAsShown } from '../common/writes/shown';
import type { Commit } from '../common/writes/staged';
import { byRow } from '../sheets/read-rows';
import { CustomerImportRepository } from './customer-import.repository';
import { CustomerMatcher, type Arrival } from './match-customers';
import { readCustomers, type CustomerSheet } from './read-customers';

const BULK_ROWS = 100;

@Injectable()
export class CustomerImportService {
  constructor(
    private readonly imports: CustomerImportRepository,
    private readonly slices: Slices,
    private readonly businesses: BusinessesService,
    private readonly balances: OpeningBalancesService,
    private readonly held: HeldRecordsService,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async import(
    actor: BusinessActor,
    path: string,
    query: CustomerImportQuery,
    commit: Commit,
  ): Promise<CustomerImportResult> {
    const { business } = actor;
    const file = { path, currency: business.currency, columns: query.columns };
    const sheet = await readCustomers(file, this.clock.today(business.timeZone));
    if (query.preview || sheet.problems.length > 0)
      return (await this.plan(business, sheet, query)).result;

    const outcome = await commit(async () => {
      if ((await this.businessLocks.alone(business.id)).currency !== business.currency) {
        throw wrongState('The currency has just changed. Import the file again.');
      }
      const { arrivals, result } = await this.plan(business, sheet, query);
      await requireAsShown(
        () => ({ ...result.counts, ...result.totals }),
        ({ customers }) =>
          `Your customers have changed. This file now brings ${countOf(customers, 'customer')}.`,
      );
      if (result.counts.problems > 0) return result;
      await this.imports.lock(arrivals.flatMap(({ id, isNew }) => (isNew ? [] : id)));
      await this.slices.save({ touched: { counters: 'business_id' } }, [business], () =>
        this.businesses.startNumbersAt(business.id, query.nextInvoiceNumber),
      );
      await this.addCustomers(business.id, arrivals);
      await this.bringForward(actor, arrivals);
      return { ...result, saved: true };
    });
    if (outcome.counts.customers >= BULK_ROWS) this.imports.analyzeAfterCommit();
    return outcome;
  }

  private async plan(
    { id, timeZone }: BusinessContext,
    sheet: CustomerSheet,
    { show }: CustomerImportQuery,
  ): Promise<{ arrivals: Arrival[]; result: CustomerImportResult }> {
    const business = await this.businesses.get(id);
    const matcher = new CustomerMatcher({ ...business, today: this.clock.today(timeZone) });
    for await (const customer of this.imports.known(id)) matcher.know(customer);
    for (const [index, entry] of sheet.entries.entries()) {
      if (index % BULK_ROWS === 0) await giveWay();
      matcher.match(entry);
    }
    const { arrivals, skipped } = matcher;
    const problems = [...sheet.problems, ...matcher.problems].sort(byRow);
    const warnings = [...sheet.warnings, ...matcher.warnings].sort(byRow);
    const balance = sumOf(arrivals.map((each) => each.balance));
    const result = {
      saved: false,
      customers: arrivals.slice(0, show).map(({ key, ...customer }) => customer),
      problems: problems.slice(0, show),
      skipped: skipped.slice(0, show),
      warnings: warnings.slice(0, show),
      columns: sheet.columns,
      counts: {
        customers: arrivals.length,
        problems: problems.length,
        skipped: skipped.length,
        warnings: warnings.length,
      },
      totals: { balance, credit: sumOf(arrivals.map((each) => each.credit)) },
      asksFirstNumber: balance > 0 && !business.numberingLocked,
    };
    return { arrivals, result };
  }

  private async addCustomers(businessId: string, arrivals: Arrival[]): Promise<void> {
    const now = this.clock.now().toISOString();
    await this.slices.save(
      { touched: { customers: 'id' } },
      arrivals.filter(({ isNew }) => isNew),
      (slice) => this.imports.add(businessId, slice, now),
    );
    await this.slices.save(
      { touched: { customer_aliases: 'id' } },
      arrivals.flatMap(({ id, key, isNew }) =>
        isNew ? [] : { id: randomUUID(), business_id: businessId, key, survivor_id: id },
      ),
      (slice) => this.imports.addAliases(slice),
    );
  }

  /** Undoing a slice of invoices or held records also takes it out of the sums that triggers keep. */
  private async bringForward(actor: BusinessActor, arrivals: Arrival[]): Promise<void> {
    await this.slices.save(
      { touched: { invoices: 'id' } },
      arrivals.flatMap(({ id, balance, balanceOn }) =>
        balance > 0 ? { id: randomUUID(), customerId: id, amount: balance, date: balanceOn } : [],
      ),
      (slice) => this.balances.add(actor, slice),
    );
    await this.slices.save(
      {
        touched: {
          held_chains: 'customer_id',
          held_balances: 'customer_id',
          held_records: 'customer_id',
        },
      },
      arrivals.flatMap(({ id, credit, balanceOn }) =>
        credit > 0 ? { id, customerId: id, amount: credit, date: balanceOn } : [],
      ),
      (slice) => this.held.importCredits(actor, slice),
    );
  }
}
