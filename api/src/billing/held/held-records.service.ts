import { Injectable } from '@nestjs/common';
import {
  extendHeld,
  type Day,
  type EntryStamp,
  type HeldMoney,
  type Money,
  type NewHeld,
  type SealedEntry,
} from '@rigyard/core';
import { invalid } from '../../common/api-error';
import { Events } from '../../common/events';
import { CustomerRecords } from '../../customers/customer-records.service';
import { CustomersMerging } from '../../customers/customer.events';
import { InvoiceHistoryService, type Author } from '../history/invoice-history.service';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { HeldRepository, type FiledHeld } from './held.repository';

/** Read under the customer's lock, which every change to their held money takes. */
export interface LockedHeld extends HeldMoney {
  userId: string | null;
  listed: boolean;
}

export interface ImportedCredit {
  customerId: string;
  amount: Money;
  date: Day;
}

const sealed = (held: HeldMoney, stamp: EntryStamp, added: NewHeld[]): FiledHeld[] =>
  extendHeld(held, stamp, added).map((record) => ({
    ...record,
    businessId: held.businessId,
    customerId: held.customerId,
  }));

/** The only way that held money moves. */
@Injectable()
export class HeldRecordsService {
  constructor(
    private readonly held: HeldRepository,
    private readonly customers: CustomerRecords,
    private readonly history: InvoiceHistoryService,
    events: Events,
  ) {
    events.on(CustomersMerging, ({ mergedId, survivorId }) =>
      held.mergeCredit(mergedId, survivorId),
    );
  }

  async lock(businessId: string, customerId: string): Promise<LockedHeld> {
    const { id, userId, listed } = await this.customers.lock(businessId, customerId);
    return { ...(await this.held.of(id)), userId, listed };
  }

  /** For an action on an invoice that may end in `takeFrom`: a customer is locked before an invoice. */
  async lockCustomerOf(invoiceId: string): Promise<void> {
    const { businessId, customerId } = await this.held.filingOf(invoiceId);
    if (customerId) await this.customers.lockIfAny(businessId, customerId);
  }

  /** The number of the contract that a request names, if it names one. */
  async requireContract(
    { customerId }: LockedHeld,
    contractId?: string,
  ): Promise<string | undefined> {
    if (!contractId) return undefined;
    const contract = await this.held.contract(customerId, contractId);
    if (!contract) throw invalid({ contractId: 'Choose a contract of this customer.' });
    return contract.number;
  }

  /** Once for each `lock`, which read where the chain ends. */
  append(held: LockedHeld, stamp: EntryStamp, added: NewHeld[]): Promise<void> {
    return this.held.insert(
      sealed(
        held,
        stamp,
        added.filter(({ amount }) => amount > 0),
      ),
    );
  }

  /** Holds what these new reversals and refunds took off an invoice by the method `held`. */
  async takeFrom(invoice: LockedInvoice, stamp: EntryStamp, entries: SealedEntry[]): Promise<void> {
    const added: NewHeld[] = [];
    for (const { kind, method, amount, paymentId, mistake, reason } of entries) {
      if (method !== 'held' || !paymentId) continue;
      const record = { amount, invoiceId: invoice.id, paymentId, mistake, reason };
      added.push(
        kind === 'refund'
          ? { ...record, kind: 'refunded' }
          : {
              ...record,
              kind: 'payment_reversed',
              contractId: await this.held.sourceOf(paymentId),
            },
      );
    }
    if (added.length === 0 || !invoice.customerId) return;
    await this.append(await this.lock(invoice.businessId, invoice.customerId), stamp, added);
  }

  /** At most one for each customer, who is new or locked. */
  async importCredits(author: Author, credits: ImportedCredit[]): Promise<void> {
    const byCustomer = new Map(credits.map((credit) => [credit.customerId, credit]));
    const holders = await this.held.ofEach([...byCustomer.keys()]);
    await this.held.insert(
      holders.flatMap((held) => {
        const credit = byCustomer.get(held.customerId);
        if (!credit) return [];
        const stamp = { ...this.history.stamp(held, author), date: credit.date };
        return sealed(held, stamp, [{ kind: 'imported', amount: credit.amount }]);
      }),
    );
  }
}
