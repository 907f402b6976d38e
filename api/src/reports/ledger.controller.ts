import { Controller, Get, Query } from '@nestjs/common';
import {
  LedgerQuery,
  type ByCurrency,
  type LedgerEntry,
  type LedgerTotals,
  type Page,
} from '@rigyard/core';
import { InBusiness, SignedIn } from '../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../common/access/actor';
import { LedgerService } from './ledger.service';

@Controller()
export class LedgerController {
  constructor(private readonly ledger: LedgerService) {}

  @Get('businesses/:businessId/ledger')
  @InBusiness('money.view')
  list(@Caller() actor: BusinessActor, @Query() query: LedgerQuery): Promise<Page<LedgerEntry>> {
    return this.ledger.page({ businessId: actor.business.id }, query);
  }

  @Get('businesses/:businessId/ledger-totals')
  @InBusiness('money.view')
  totals(
    @Caller() actor: BusinessActor,
    @Query() query: LedgerQuery,
  ): Promise<ByCurrency<LedgerTotals>> {
    return this.ledger.totals({ businessId: actor.business.id }, query);
  }

  @Get('ledger')
  @SignedIn()
  myPayments(@Caller() actor: Actor, @Query() query: LedgerQuery): Promise<Page<LedgerEntry>> {
    return this.ledger.page({ customerUserId: actor.userId }, query);
  }

  @Get('ledger-totals')
  @SignedIn()
  myPaymentTotals(
    @Caller() actor: Actor,
    @Query() query: LedgerQuery,
  ): Promise<ByCurrency<LedgerTotals>> {
    return this.ledger.totals({ customerUserId: actor.userId }, query);
  }
}
