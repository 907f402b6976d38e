import { Injectable } from '@nestjs/common';
import {
  dayIn,
  extendHistory,
  type HistoryEntry,
  type NewEntry,
  type EntryStamp,
  type Page,
  type PageQuery,
  type Payment,
  type SealedEntry,
} from '@rigyard/core';
import { Clock } from '../../common/clock';
import { Events } from '../../common/events';
import { pageOf, windowOf } from '../../common/paging';
import { BillsMoved } from '../billing.events';
import { InvoiceHistoryRepository, type Appended } from './invoice-history.repository';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { toPaymentRow } from '../payments/payments.repository';
import { noticeOfEntries } from './notices';

/** Who acts. The server's own work has no account. */
export interface Author {
  userId: string | null;
  displayName: string;
}

export interface Stamp extends EntryStamp {
  actorUserId: string | null;
}

export interface Addition {
  before: LockedInvoice;
  stamp: Stamp;
  added: NewEntry[];
  /** Stored with the entries, which saves the busiest write a round trip. */
  newPayment?: Payment;
}

type Step = Appended & Pick<Addition, 'before'>;

const toStep = ({ before, stamp, added, newPayment }: Addition): Step => ({
  ...extendHistory(before, stamp, added),
  before,
  payment: newPayment && toPaymentRow(before, newPayment, stamp.actorName),
});

/** The only way that money moves on an invoice. */
@Injectable()
export class InvoiceHistoryService {
  constructor(
    private readonly history: InvoiceHistoryRepository,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async page(invoiceId: string, query: PageQuery): Promise<Page<HistoryEntry>> {
    const window = windowOf(query, 'whole');
    const rows = await this.history.page(invoiceId, window);
    return pageOf(
      rows,
      window,
      (entry): [number] => [entry.position],
      (entry) => entry,
    );
  }

  /** Taken with the invoice locked, so that its entries are in the order of their times. */
  stamp({ timeZone }: { timeZone: string }, { userId, displayName }: Author): Stamp {
    const now = this.clock.now();
    return {
      actorUserId: userId,
      actorName: displayName,
      createdAt: now.toISOString(),
      date: dayIn(timeZone, now),
    };
  }

  /** One action on one invoice, of which the other side is told. */
  async append(
    before: LockedInvoice,
    stamp: Stamp,
    added: NewEntry[],
    newPayment?: Payment,
  ): Promise<SealedEntry[]> {
    const step = toStep({ before, stamp, added, newPayment });
    await this.store([step]);
    const notice = noticeOfEntries(step.invoice, step.entries, stamp.actorUserId);
    if (notice) await this.events.publish(notice);
    return step.entries;
  }

  /** One action over many invoices, each named once and all locked. The caller gives any notice. */
  async appendAll(additions: Addition[]): Promise<void> {
    if (additions.length > 0) await this.store(additions.map(toStep));
  }

  private async store(steps: Step[]): Promise<void> {
    await this.history.append(steps);
    const bills = steps
      .filter(
        ({ before, invoice }) =>
          invoice.state !== before.state || invoice.credited !== before.credited,
      )
      .map(({ invoice }) => invoice)
      .filter(({ sourceType }) => sourceType === 'rental');
    if (bills.length > 0) await this.events.publish(new BillsMoved(bills));
  }
}
