import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  countsAsInvoiced,
  invoiceLabel,
  joined,
  MOVEMENT_LABELS,
  PAYMENT_METHOD_LABELS,
  TEST_CARD_NOTE,
  type InvoiceListQuery,
  type InvoiceSummary,
  type LedgerEntry,
  type LedgerQuery,
  type Money,
} from '@rigyard/core';
import { InvoiceListService } from '../billing/invoices/invoice-list.service';
import type { BusinessActor } from '../common/access/actor';
import type { Figure } from '../common/csv';
import { figure, listAsCsv, type Columns } from '../common/list-as-csv';
import { LedgerService } from './ledger.service';

/** So that the columns add up to the list's totals. */
const ifInvoiced = (invoice: InvoiceSummary, amount: Money): Figure =>
  figure(countsAsInvoiced(invoice) ? amount : 0, invoice.currency);

const taxLeftOn = ({ tax, credited, writtenOff, creditedSubtotal }: InvoiceSummary): Money =>
  tax - (credited - writtenOff - creditedSubtotal);

const LEDGER_COLUMNS: Columns<LedgerEntry> = {
  Date: (entry) => entry.date,
  Kind: (entry) => MOVEMENT_LABELS[entry.kind],
  Amount: (entry) => figure(entry.amount, entry.currency),
  Currency: (entry) => entry.currency,
  Method: (entry) => PAYMENT_METHOD_LABELS[entry.method],
  Invoice: (entry) => entry.invoiceNumber,
  Customer: (entry) => entry.customerName,
  Reference: (entry) => entry.reference,
  Reason: (entry) => entry.reason,
  'Recorded by': (entry) => entry.actorName,
  Note: (entry) => joined(entry.testCard && TEST_CARD_NOTE, entry.mistake && 'Entered by mistake'),
  Receipt: (entry) => entry.receiptNumber,
};

const INVOICE_COLUMNS: Columns<InvoiceSummary> = {
  Number: (invoice) => invoice.number,
  State: invoiceLabel,
  Customer: (invoice) => invoice.customerName,
  'Sent on': (invoice) => invoice.issuedOn,
  'Due on': (invoice) => invoice.dueDate,
  Currency: (invoice) => invoice.currency,
  Subtotal: (invoice) => figure(invoice.subtotal, invoice.currency),
  'Tax rate (%)': (invoice) => invoice.taxRatePct,
  Tax: (invoice) => figure(invoice.tax, invoice.currency),
  Total: (invoice) => figure(invoice.total, invoice.currency),
  Credited: (invoice) => figure(invoice.credited, invoice.currency),
  Paid: (invoice) => figure(invoice.paid, invoice.currency),
  Balance: (invoice) => ifInvoiced(invoice, invoice.balance),
  'Deposit to settle': (invoice) => figure(invoice.depositToSettle, invoice.currency),
  Invoiced: (invoice) => ifInvoiced(invoice, invoice.total),
  'Tax less credits': (invoice) => ifInvoiced(invoice, taxLeftOn(invoice)),
  'Written off': (invoice) => figure(invoice.writtenOff, invoice.currency),
};

/** An export is its list, page after page, so the two cannot disagree. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly entries: LedgerService,
    private readonly invoiceList: InvoiceListService,
  ) {}

  /** Card attempts are left out, so that the Amount column adds up to what was collected. */
  ledger(businessId: string, query: LedgerQuery): Promise<StreamableFile> {
    return listAsCsv('ledger.csv', LEDGER_COLUMNS, (paging) =>
      this.entries.page({ businessId }, { ...query, ...paging, attempts: false }),
    );
  }

  invoices(actor: BusinessActor, query: InvoiceListQuery): Promise<StreamableFile> {
    return listAsCsv('invoices.csv', INVOICE_COLUMNS, (paging) =>
      this.invoiceList.page(actor, { ...query, ...paging }),
    );
  }
}
