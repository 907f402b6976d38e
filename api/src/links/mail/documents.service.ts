import { Injectable } from '@nestjs/common';
import {
  checkHistory,
  entryMail,
  invoiceMail,
  receiptMail,
  statementMail,
  type CustomerMailKind,
  type EntryKind,
  type MailInvoiceRequest,
  type MailRequest,
  type MailRun,
  type PageQuery,
  type Sharing,
} from '@rigyard/core';
import { InvoiceToMail } from '../../billing/billing.events';
import { InvoiceHistoryService } from '../../billing/history/invoice-history.service';
import { ReceiptsService } from '../../billing/receipts/receipts.service';
import { invalid } from '../../common/api-error';
import { Events } from '../../common/events';
import { CustomerRecords } from '../../customers/customer-records.service';
import { Mailer } from '../../messages/mailer';
import type { LinkTarget } from '../links.repository';
import { LinksService } from '../links.service';
import { DebtsRepository, type Debtor } from './debts.repository';
import { addressOf, posterOf, PostService, type Envelope, type Poster } from './post.service';

const ENTRY_MAILS: Partial<Record<EntryKind, CustomerMailKind>> = {
  sent: 'invoice',
  payment: 'receipt',
  credit: 'creditNote',
};

const statementTo = (debtor: Debtor): Envelope => ({
  kind: 'statement',
  to: debtor.email,
  customerId: debtor.id,
  invoiceIds: [],
  opens: { kind: 'customer', id: debtor.id },
  write: (url, from) => statementMail({ ...from, ...debtor }, url),
});

/** Mails invoices, receipts, credit notes and statements. */
@Injectable()
export class DocumentMailService {
  constructor(
    private readonly post: PostService,
    private readonly debts: DebtsRepository,
    private readonly links: LinksService,
    private readonly history: InvoiceHistoryService,
    private readonly receipts: ReceiptsService,
    private readonly customers: CustomerRecords,
    private readonly mailer: Mailer,
    events: Events,
  ) {
    events.on(InvoiceToMail, ({ actor, invoiceId, request, calledAt }) =>
      this.invoice(posterOf(actor, calledAt), invoiceId, request),
    );
  }

  async invoice(
    poster: Poster,
    id: string,
    { mailTo, position = 1 }: MailInvoiceRequest,
  ): Promise<void> {
    const invoice = await this.links.sentInvoice(id);
    const { items: entries } = await this.history.page(id, { limit: invoice.entryCount });
    const entry = entries[position - 1];
    const kind = entry && ENTRY_MAILS[entry.kind];
    if (!kind) throw invalid({ position: 'Choose a payment or a credit note.' });
    // Either may be a draft, or another customer's.
    const alone = { ...invoice, replaces: null, replacedBy: null };
    const record = { invoice: alone, entries, check: checkHistory(invoice, entries) };
    await this.sendOne(poster, invoice.customerId, mailTo, {
      kind,
      invoiceIds: [id],
      opens: { kind: 'invoice', id },
      write: (url) =>
        kind === 'invoice' ? invoiceMail(record, url) : entryMail(record, entry, url),
    });
  }

  async receipt(poster: Poster, id: string, { mailTo }: MailRequest): Promise<void> {
    const receipt = await this.receipts.get(id);
    const customer = await this.customers.lock(poster.businessId, receipt.customerId);
    await this.sendOne(poster, customer.id, mailTo, {
      kind: 'receipt',
      invoiceIds: receipt.payments.map(({ invoiceId }) => invoiceId),
      opens: { kind: 'customer', id: customer.id },
      write: (url) => receiptMail(receipt, url),
    });
  }

  async statement(poster: Poster, customerId: string, { mailTo }: MailRequest): Promise<void> {
    const { id } = await this.customers.lock(poster.businessId, customerId);
    await this.sendOne(
      poster,
      id,
      mailTo,
      statementTo(await this.debts.customer(poster.businessId, id)),
    );
  }

  /** To everyone who owes something. */
  async statements(poster: Poster): Promise<MailRun> {
    return this.post.sendToEach(
      poster,
      await this.debts.debtors(poster.businessId, {}),
      statementTo,
    );
  }

  async sharing(
    businessId: string,
    asked: LinkTarget,
    query: PageQuery,
    calledAt: string,
  ): Promise<Sharing> {
    const { id } =
      asked.kind === 'customer' ? await this.customers.get(businessId, asked.id) : asked;
    return {
      ...(await this.mailer.listAbout(id, query)),
      openLinks: await this.links.count({ ...asked, id }),
      linksAreLocal: this.links.areLocal(calledAt),
    };
  }

  private async sendOne(
    poster: Poster,
    customerId: string,
    mailTo: string | undefined,
    envelope: Omit<Envelope, 'to' | 'customerId'>,
  ): Promise<void> {
    const { id, name, email } = await this.customers.get(poster.businessId, customerId);
    await this.post.send(poster, [
      { ...envelope, customerId: id, to: addressOf(name, email, mailTo) },
    ]);
  }
}
