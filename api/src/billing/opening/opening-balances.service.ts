import { Injectable } from '@nestjs/common';
import {
  draftFigures,
  extendHistory,
  printedDetailsOf,
  sealOfInvoice,
  totalsOf,
  type Day,
  type FrozenInvoice,
  type InvoiceLine,
  type Money,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { wrongState } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Counters, numberOf } from '../../common/counters';
import { OpeningBalancesRepository, type SentInvoice } from './opening-balances.repository';

export interface OpeningBalance {
  /** Of the invoice that it becomes. */
  id: string;
  customerId: string;
  amount: Money;
  date: Day;
}

@Injectable()
export class OpeningBalancesService {
  constructor(
    private readonly balances: OpeningBalancesRepository,
    private readonly counters: Counters,
    private readonly clock: Clock,
  ) {}

  /** Each becomes a sent invoice with no tax, dated and due on its day. The customers are new or locked. */
  async add({ business, displayName }: BusinessActor, balances: OpeningBalance[]): Promise<void> {
    const parties = await this.balances.parties(balances.map(({ customerId }) => customerId));
    const last = await this.counters.next(business.id, 'INV', balances.length);
    const createdAt = this.clock.now().toISOString();
    const sent = balances.map(({ id, customerId, amount, date }, index): SentInvoice => {
      const customer = parties.find((each) => each.id === customerId);
      if (!customer) throw wrongState('A customer has just been deleted. Import the file again.');
      const lines: InvoiceLine[] = [
        { kind: 'charge', description: 'Opening balance', qty: 1, unitPrice: amount },
      ];
      const frozen: FrozenInvoice = {
        ...totalsOf(lines, 0),
        id,
        businessId: business.id,
        number: numberOf('INV', last.value - balances.length + index + 1),
        sourceType: 'opening_balance',
        sourceId: null,
        seller: customer.seller,
        customerUserId: customer.userId,
        customerName: customer.name,
        customerDetails: printedDetailsOf(customer),
        currency: business.currency,
        lines,
        taxRatePct: 0,
        note: '',
        dueDate: date,
        issuedAt: createdAt,
        issuedOn: date,
      };
      const draft = {
        ...frozen,
        ...draftFigures(amount),
        seal: sealOfInvoice(frozen),
        entryCount: 0,
        createdAt,
      };
      const stamp = { actorName: displayName, createdAt, date };
      return {
        customer,
        ...extendHistory(draft, stamp, [{ kind: 'sent', amount, tax: 0, deposit: 0 }]),
      };
    });
    await this.balances.insert(sent);
  }
}
