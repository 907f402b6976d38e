import { Injectable } from '@nestjs/common';
import {
  cashMovement,
  formatDay,
  formatMoney,
  heldIn,
  reversalDay,
  sealOfReversal,
  type AppliedPayment,
  type Day,
  type Money,
  type Receipt,
  type ReversePaymentRequest,
} from '@rigyard/core';
import type { Actor } from '../../common/access/actor';
import { ApiError, wrongState } from '../../common/api-error';
import { Events } from '../../common/events';
import { HeldRecordsService, type LockedHeld } from '../held/held-records.service';
import { HeldRepository } from '../held/held.repository';
import { noticeToHolder } from '../held/notices';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { PaymentsRepository } from '../payments/payments.repository';
import { OpenInvoicesRepository } from './open-invoices.repository';
import { ReceiptsRepository } from './receipts.repository';

/** What a receipt left that is not there to take back: now, or at the end of an earlier day. */
interface Shortfall {
  amount: Money;
  on?: Day;
}

/**
 * Names the newest payments that would put enough back. Before a mistake they are mistakes too, or
 * past days would show money applied that never came.
 */
function alreadyUsed(
  receipt: Receipt,
  { amount: shortfall, on }: Shortfall,
  applied: AppliedPayment[],
  mistake: boolean,
): ApiError {
  const money = (amount: Money): string => formatMoney(amount, receipt.currency);
  const payments: AppliedPayment[] = [];
  let missing = shortfall;
  for (const payment of applied) {
    if (missing <= 0) break;
    payments.push(payment);
    missing -= payment.amount;
  }
  const named = payments.map(({ amount, invoiceNumber }) => `${money(amount)} on ${invoiceNumber}`);
  const sentences = [
    `This receipt left ${money(receipt.held)} as ${receipt.contractId ? 'a deposit' : 'credit'}, and ${money(shortfall)} of that ${on ? `was not held on ${formatDay(on)}` : 'is no longer held'}.`,
    named.length > 0 &&
      `First reverse the ${named.length > 1 ? 'payments' : 'payment'} of ${named.join(', ')}${mistake ? ', also as entered by mistake' : ''}.`,
    missing > 0 &&
      (on
        ? 'Enter what really came by that day first, or reverse this receipt as bounced, which counts today.'
        : `${money(missing)} was handed back, and must be received again first.`),
  ];
  return new ApiError('wrong_state', sentences.filter(Boolean).join(' '), {
    details: { payments },
  });
}

@Injectable()
export class ReceiptReversalsService {
  constructor(
    private readonly receipts: ReceiptsRepository,
    private readonly invoices: OpenInvoicesRepository,
    private readonly payments: PaymentsRepository,
    private readonly held: HeldRepository,
    private readonly records: HeldRecordsService,
    private readonly history: InvoiceHistoryService,
    private readonly events: Events,
  ) {}

  async reverse(
    actor: Actor,
    id: string,
    { reason, mistake = false }: ReversePaymentRequest,
  ): Promise<Receipt> {
    const { held, receipt } = await this.lockReversible(id, mistake);
    const { payments, contractId, method, reference } = receipt;
    const invoices = await this.invoices.lockNamed(
      held,
      payments.map(({ invoiceId }) => invoiceId),
    );
    const now = this.history.stamp(held, actor);
    const stamp = { ...now, date: reversalDay(receipt.receivedOn, now.date, mistake) };
    const why = { receiptId: id, mistake, reason };

    const reversal = {
      date: stamp.date,
      mistake,
      reason,
      actorName: stamp.actorName,
      createdAt: stamp.createdAt,
    };
    await this.receipts.insertReversal(receipt, {
      ...reversal,
      seal: sealOfReversal(receipt.seal, reversal),
    });
    await this.payments.markReversed(
      payments.map((payment) => payment.id),
      stamp.createdAt,
    );
    await this.history.appendAll(
      payments.map((payment) => {
        const before = invoices.get(payment.invoiceId);
        if (!before) throw new Error('A receipt pays only its own customer’s invoices');
        return {
          before,
          stamp,
          added: [{ ...cashMovement('reversal', payment.amount), ...why, payment }],
        };
      }),
    );
    await this.records.append(held, stamp, [
      { ...why, kind: 'receipt_reversed', amount: receipt.held, contractId, method, reference },
    ]);
    await this.events.publish(
      noticeToHolder(held, stamp, {
        title: `Receipt ${receipt.number} reversed`,
        body: `Your payment of ${formatMoney(receipt.amount, receipt.currency)} was reversed: ${reason}`,
        link: `/receipts/${id}`,
      }),
    );
    return this.receipts.get(id);
  }

  /** A receipt changes only under its customer's lock, so it is read again once that is held. */
  private async lockReversible(
    id: string,
    mistake: boolean,
  ): Promise<{ held: LockedHeld; receipt: Receipt }> {
    const { businessId, customerId } = await this.receipts.get(id);
    const held = await this.records.lock(businessId, customerId);
    const receipt = await this.receipts.get(id);
    if (receipt.reversal) throw wrongState('This receipt has already been reversed.');
    const shortfall = await this.shortfallOf(held, receipt, mistake);
    if (shortfall.amount > 0) {
      const applied = await this.held.appliedFrom(
        held.customerId,
        receipt.contractId,
        shortfall.on,
      );
      throw alreadyUsed(receipt, shortfall, applied, mistake);
    }
    return { held, receipt };
  }

  /** A mistake is taken out of the receipt's own day, so every day since must be able to spare it. */
  private async shortfallOf(
    held: LockedHeld,
    receipt: Receipt,
    mistake: boolean,
  ): Promise<Shortfall> {
    const { contractId, receivedOn } = receipt;
    const amount = receipt.held - heldIn(held, contractId);
    if (amount > 0 || !mistake || receipt.held === 0) return { amount };
    const lowest = await this.held.lowestSince(held.customerId, contractId, receivedOn);
    return { amount: receipt.held - lowest.amount, on: lowest.date };
  }
}
