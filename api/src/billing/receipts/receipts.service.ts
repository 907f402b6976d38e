import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  describeReceiptUse,
  formatMoney,
  sealOfReceipt,
  sumAllocated,
  whyNotReceive,
  whyNotReceivedOn,
  type OpenInvoices,
  type Page,
  type Receipt,
  type ReceiptContent,
  type ReceiptListQuery,
  type ReceiptRequest,
  type ReceiptSummary,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { wrongState } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { Counters } from '../../common/counters';
import { Events } from '../../common/events';
import { pageOf, windowOf } from '../../common/paging';
import { requireCurrencyAsShown } from '../../common/writes/shown';
import { CustomerRecords } from '../../customers/customer-records.service';
import { HeldRecordsService, type LockedHeld } from '../held/held-records.service';
import { requireHeldAsShown } from '../held/held.service';
import { noticeToHolder } from '../held/notices';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { refuseIf } from '../refuse';
import { ReceiptsRepository } from './receipts.repository';
import { paymentsOf, SharesService, type Share } from './shares.service';

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly receipts: ReceiptsRepository,
    private readonly businessLocks: BusinessLocks,
    private readonly customers: CustomerRecords,
    private readonly shares: SharesService,
    private readonly held: HeldRecordsService,
    private readonly history: InvoiceHistoryService,
    private readonly counters: Counters,
    private readonly events: Events,
  ) {}

  get(id: string): Promise<Receipt> {
    return this.receipts.get(id);
  }

  async page(
    businessId: string,
    customerId: string,
    query: ReceiptListQuery,
  ): Promise<Page<ReceiptSummary>> {
    const { id } = await this.customers.get(businessId, customerId);
    const window = windowOf(query, 'whole');
    return pageOf(
      await this.receipts.page(id, query.contractId, window),
      window,
      ({ seq }): [number] => [seq],
      ({ seq, ...receipt }) => receipt,
    );
  }

  async openInvoices(businessId: string, customerId: string): Promise<OpenInvoices> {
    const { id } = await this.customers.get(businessId, customerId);
    return { invoices: await this.shares.open({ businessId, customerId: id }) };
  }

  async receive(
    actor: BusinessActor,
    customerId: string,
    request: ReceiptRequest,
  ): Promise<Receipt> {
    const { currency } = await this.businessLocks.shared(actor.business.id);
    await requireCurrencyAsShown(currency);
    refuseIf(whyNotReceive(request, currency));
    const held = await this.held.lock(actor.business.id, customerId);
    const { amount, contractId, allocations = contractId ? [] : undefined } = request;
    await this.held.requireContract(held, contractId);
    if (!held.listed) throw wrongState('Approve one of their rentals before you take money.');
    await requireHeldAsShown(held, contractId);
    await this.shares.requireAsShown(held);
    const shares = allocations
      ? await this.shares.lockGiven(held, allocations)
      : await this.shares.lockEarliest(held, amount);
    return this.record(actor, held, shares, request);
  }

  private async record(
    actor: BusinessActor,
    held: LockedHeld,
    shares: Share[],
    request: ReceiptRequest,
  ): Promise<Receipt> {
    const { amount, method, reference = '', contractId = null } = request;
    const now = this.history.stamp(held, actor);
    const stamp = { ...now, date: request.receivedOn ?? now.date };
    refuseIf(whyNotReceivedOn(stamp.date, now.date));

    const receiptId = randomUUID();
    const paid = paymentsOf(shares, stamp, { method, reference, receiptId });
    // Its payments go on to lock their contracts. That cannot deadlock, as only receipts take this counter.
    const { number } = await this.counters.next(held.businessId, 'REC');
    const content: ReceiptContent = {
      id: receiptId,
      businessId: held.businessId,
      number,
      customerName: held.customerName,
      currency: held.currency,
      amount,
      held: amount - sumAllocated(shares),
      contractId,
      method,
      receivedOn: stamp.date,
      reference,
      payments: paid.map(({ payment }) => payment),
      actorName: stamp.actorName,
      createdAt: stamp.createdAt,
    };
    await this.receipts.insert(content, held.customerId, sealOfReceipt(content));
    await this.shares.pay(paid, stamp);
    await this.held.append(held, stamp, [
      { kind: 'received', amount: content.held, contractId, receiptId, method, reference },
    ]);

    const receipt = await this.receipts.get(receiptId);
    await this.events.publish(
      noticeToHolder(held, stamp, {
        title: `Receipt ${number}`,
        body: `${held.businessName} recorded your payment of ${formatMoney(amount, held.currency)}. ${describeReceiptUse(receipt)}`,
        link: `/receipts/${receiptId}`,
      }),
    );
    return receipt;
  }
}
