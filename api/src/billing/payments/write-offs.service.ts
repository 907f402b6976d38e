import { Injectable } from '@nestjs/common';
import {
  undoWriteOffMovement,
  whyNotUndoWriteOff,
  whyNotWriteOff,
  writeOffMovement,
  type Invoice,
  type NewEntry,
} from '@rigyard/core';
import type { Actor } from '../../common/access/actor';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { InvoicesRepository, type LockedInvoice } from '../invoices/invoices.repository';
import { InvoicesService } from '../invoices/invoices.service';
import { refuseIf } from '../refuse';

@Injectable()
export class WriteOffsService {
  constructor(
    private readonly repository: InvoicesRepository,
    private readonly invoices: InvoicesService,
    private readonly history: InvoiceHistoryService,
  ) {}

  async writeOff(actor: Actor, id: string, reason: string): Promise<Invoice> {
    const invoice = await this.repository.lock(id);
    refuseIf(whyNotWriteOff(invoice));
    return this.record(actor, invoice, { ...writeOffMovement(invoice), reason });
  }

  async undo(actor: Actor, id: string, reason: string): Promise<Invoice> {
    const invoice = await this.repository.lock(id);
    refuseIf(whyNotUndoWriteOff(invoice));
    return this.record(actor, invoice, { ...undoWriteOffMovement(invoice), reason });
  }

  private async record(actor: Actor, invoice: LockedInvoice, entry: NewEntry): Promise<Invoice> {
    await this.invoices.requireAsShown(invoice.id);
    await this.history.append(invoice, this.history.stamp(invoice, actor), [entry]);
    return this.invoices.get(invoice.id);
  }
}
