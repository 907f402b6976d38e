import { Injectable } from '@nestjs/common';
import {
  addDays,
  can,
  DEFAULT_DAYS_TO_PAY,
  depositOn,
  formatMoney,
  sealOfInvoice,
  voidMovement,
  whyNotIssuedOn,
  whyNotSendInvoice,
  whyNotVoid,
  type Invoice,
  type SendInvoiceRequest,
  type VoidInvoiceRequest,
} from '@rigyard/core';
import type { Actor, BusinessActor } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { Events } from '../../common/events';
import { requireAsShown } from '../../common/writes/shown';
import { BillsMoved } from '../billing.events';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { InvoiceCustomersService } from './invoice-customers.service';
import { toInvoice } from './invoice.mapper';
import { InvoicesRepository } from './invoices.repository';
import { refuseIf } from '../refuse';

function describeChange(invoice: Invoice): string {
  const figure = invoice.state === 'draft' ? 'total' : 'balance';
  const amount = formatMoney(invoice[figure], invoice.currency);
  return `${invoice.number} has changed. Its ${figure} is now ${amount}.`;
}

@Injectable()
export class InvoicesService {
  constructor(
    private readonly invoices: InvoicesRepository,
    private readonly customers: InvoiceCustomersService,
    private readonly history: InvoiceHistoryService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async get(id: string, reader?: BusinessActor): Promise<Invoice> {
    const row = await this.invoices.detail(id);
    const asCustomer = reader && !can(reader.role, 'money.view') ? reader.userId : undefined;
    return toInvoice(row, this.clock.today(row.timeZone), asCustomer);
  }

  /** For every write to an invoice, once it holds the lock. */
  requireAsShown(id: string): Promise<void> {
    return requireAsShown(() => this.get(id), describeChange);
  }

  async send(actor: Actor, id: string, { issuedOn }: SendInvoiceRequest): Promise<Invoice> {
    const customer = await this.customers.lockToSend(id);
    const draft = await this.invoices.detail(id);
    const now = this.history.stamp(draft, actor);
    const stamp = { ...now, date: issuedOn ?? now.date };
    refuseIf(whyNotIssuedOn(stamp.date, now.date) ?? whyNotSendInvoice(draft));
    await this.requireAsShown(id);
    const sent = {
      ...draft,
      issuedAt: stamp.createdAt,
      issuedOn: stamp.date,
      dueDate: draft.dueDate ?? addDays(stamp.date, customer.daysToPay ?? DEFAULT_DAYS_TO_PAY),
    };
    await this.invoices.freeze(sent);
    await this.history.append({ ...sent, seal: sealOfInvoice(sent) }, stamp, [
      { kind: 'sent', amount: sent.total, tax: sent.tax, deposit: depositOn(sent.lines) },
    ]);
    return this.get(id);
  }

  async void(actor: Actor, id: string, { reason = '' }: VoidInvoiceRequest): Promise<Invoice> {
    const invoice = await this.invoices.lock(id);
    refuseIf(whyNotVoid(invoice));
    await this.requireAsShown(id);
    const stamp = this.history.stamp(invoice, actor);
    await this.invoices.noteVoid(id, reason, stamp.createdAt);
    if (invoice.state !== 'draft') {
      await this.history.append(invoice, stamp, [{ ...voidMovement(invoice), reason }]);
    } else if (invoice.sourceType === 'rental') {
      await this.events.publish(new BillsMoved([{ id, state: 'void' }]));
    }
    return this.get(id);
  }
}
