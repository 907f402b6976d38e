import { Injectable } from '@nestjs/common';
import {
  countOf,
  formatMoney,
  heldIn,
  sumAllocated,
  whyNotDraw,
  type ApplyHeldRequest,
  type HeldMoney,
  type Money,
  type NewHeld,
  type Payment,
  type ReturnHeldRequest,
  type SettleHeldRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid } from '../../common/api-error';
import { Events } from '../../common/events';
import { requireAsShown } from '../../common/writes/shown';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { InvoicesService } from '../invoices/invoices.service';
import { paymentsOf, SharesService, type Share } from '../receipts/shares.service';
import { refuseIf } from '../refuse';
import { HeldRecordsService, type LockedHeld } from './held-records.service';
import { noticeToHolder } from './notices';

interface Drawing extends Partial<Omit<SettleHeldRequest, 'allocations'>> {
  shares: Share[];
}

/** `held` is what the deposit, or else the credit, was shown to hold. */
export const requireHeldAsShown = (held: HeldMoney, contractId?: string): Promise<void> =>
  requireAsShown(
    () => ({ held: heldIn(held, contractId) }),
    (now) =>
      `The ${contractId ? 'deposit held' : 'credit'} is now ${formatMoney(now.held, held.currency)}.`,
  );

function describeDrawing({ shares, returned = 0 }: Drawing, currency: string): string {
  const money = (amount: Money): string => formatMoney(amount, currency);
  const paid = shares.length === 1 ? shares[0]?.invoice.number : countOf(shares.length, 'invoice');
  return [
    shares.length > 0 && `applied ${money(sumAllocated(shares))} to ${paid}`,
    returned > 0 && `handed back ${money(returned)}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Applying held money to invoices, and handing it back. */
@Injectable()
export class HeldService {
  constructor(
    private readonly records: HeldRecordsService,
    private readonly shares: SharesService,
    private readonly invoices: InvoicesService,
    private readonly history: InvoiceHistoryService,
    private readonly events: Events,
  ) {}

  async apply(
    actor: BusinessActor,
    customerId: string,
    request: ApplyHeldRequest,
  ): Promise<Payment> {
    const held = await this.records.lock(actor.business.id, customerId);
    const shares = await this.shares.lockGiven(held, [request], (_, name) => name);
    await this.invoices.requireAsShown(request.invoiceId);
    const [payment] = await this.draw(actor, held, { shares, contractId: request.contractId });
    if (!payment) throw new Error('An allocation makes a payment');
    return payment;
  }

  async handBack(
    actor: BusinessActor,
    customerId: string,
    request: ReturnHeldRequest,
  ): Promise<void> {
    const held = await this.records.lock(actor.business.id, customerId);
    await this.draw(actor, held, { ...request, shares: [], returned: request.amount });
  }

  async settle(
    actor: BusinessActor,
    customerId: string,
    request: SettleHeldRequest,
  ): Promise<void> {
    if (request.allocations.length === 0 && request.returned === 0) {
      throw invalid({ returned: 'Enter an amount to apply or to hand back.' });
    }
    const held = await this.records.lock(actor.business.id, customerId);
    const shares = await this.shares.lockGiven(held, request.allocations);
    await this.draw(actor, held, { ...request, shares });
  }

  private async draw(actor: BusinessActor, held: LockedHeld, drawing: Drawing): Promise<Payment[]> {
    const { shares, contractId, returned = 0, method, reference } = drawing;
    const contract = await this.records.requireContract(held, contractId);
    await requireHeldAsShown(held, contractId);
    await this.shares.requireAsShown(held);
    refuseIf(whyNotDraw(held, sumAllocated(shares) + returned, contractId));

    const stamp = this.history.stamp(held, actor);
    const deposit = contract && `Deposit on ${contract}`;
    const paid = paymentsOf(shares, stamp, {
      method: 'held',
      reference: deposit ?? '',
      receiptId: null,
    });
    const payments = paid.map(({ payment }) => payment);
    await this.shares.pay(paid, stamp);
    await this.records.append(held, stamp, [
      ...payments.map(({ id, invoiceId, amount }): NewHeld => ({
        kind: 'applied',
        amount,
        contractId,
        invoiceId,
        paymentId: id,
      })),
      { kind: 'returned', amount: returned, contractId, method, reference },
    ]);
    await this.events.publish(
      noticeToHolder(held, stamp, {
        title: deposit ?? 'Your credit',
        body: `${held.businessName} ${describeDrawing(drawing, held.currency)}.`,
        link: `/held/${held.customerId}`,
      }),
    );
    return payments;
  }
}
