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
import { BillMoved } from '../billing.events';
import { InvoiceHistoryRepository } from './invoice-history.repository';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { noticeOfEntries } from './notices';

/** Who acts. The server's own work has no account. */
export interface Author {
  userId: string | null;
  displayName: string;
}

export interface Stamp extends EntryStamp {
  actorUserId: string | null;
}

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
  stamp({ timeZone }: LockedInvoice, { userId, displayName }: Author): Stamp {
    const now = this.clock.now();
    return {
      actorUserId: userId,
      actorName: displayName,
      createdAt: now.toISOString(),
      date: dayIn(timeZone, now),
    };
  }

  /** `newPayment` is stored with the entries, which saves the busiest write a round trip. */
  async append(
    before: LockedInvoice,
    stamp: Stamp,
    added: NewEntry[],
    newPayment?: Payment,
  ): Promise<SealedEntry[]> {
    const { invoice, entries } = extendHistory(before, stamp, added);
    const received = newPayment && { payment: newPayment, actorName: stamp.actorName };
    await this.history.append(invoice, entries, received);

    const hasMoved = invoice.state !== before.state || invoice.credited !== before.credited;
    if (invoice.sourceType === 'rental' && hasMoved) {
      await this.events.publish(new BillMoved(invoice.id, invoice.state));
    }
    const notice = noticeOfEntries(invoice, entries, stamp.actorUserId);
    if (notice) await this.events.publish(notice);
    return entries;
  }
}
