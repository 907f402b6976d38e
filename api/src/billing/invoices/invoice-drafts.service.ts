import { Injectable } from '@nestjs/common';
import {
  customerKeyOf,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  totalsOf,
  whyNotEditInvoice,
  whyNotReissue,
  type CreateInvoiceRequest,
  type Invoice,
  type InvoiceLine,
  type InvoiceLineRequest,
  type UpdateInvoiceRequest,
} from '@rigyard/core';
import { invalid, wrongState } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Counters } from '../../common/counters';
import { requireCurrencyAsShown } from '../../common/writes/shown';
import { CustomersRepository } from '../customers/customers.repository';
import { InvoicesRepository, type DraftContent, type DraftOrigin } from './invoices.repository';
import { InvoicesService } from './invoices.service';
import { refuseIf } from '../refuse';

/** A rental or work order to bill. */
export interface InvoiceSource extends Pick<Invoice, 'businessId' | 'currency' | 'taxRatePct'> {
  sourceType: 'rental' | 'work_order';
  sourceId: string;
  lines: InvoiceLine[];
  customerUserId?: string | null;
  customerName?: string;
  note?: string;
}

type DraftInput = Partial<Omit<DraftContent, 'lines'>> & Pick<DraftContent, 'lines' | 'taxRatePct'>;

function contentOf(input: DraftInput): DraftContent {
  const { customerUserId = null, customerName = '', taxRatePct, lines } = input;
  const totals = totalsOf(lines, taxRatePct);
  if (totals.total > LIMITS.amount) throw invalid({ lines: OVER_AMOUNT_LIMIT });
  return {
    ...totals,
    customerUserId,
    customerName,
    customerKey: customerKeyOf(customerUserId, customerName),
    customerDetails: input.customerDetails ?? '',
    note: input.note ?? '',
    dueDate: input.dueDate ?? null,
    taxRatePct,
    lines,
  };
}

/** A line sent back without its kind keeps the one it had, so an edit cannot unmark a deposit. */
const linesOf = (given: InvoiceLineRequest[], before: InvoiceLine[] = []): InvoiceLine[] =>
  given.map(({ kind, description, qty, unitPrice }) => ({
    kind: kind ?? before.find((line) => line.description === description)?.kind ?? 'charge',
    description,
    qty,
    unitPrice,
  }));

@Injectable()
export class InvoiceDraftsService {
  constructor(
    private readonly repository: InvoicesRepository,
    private readonly invoices: InvoicesService,
    private readonly customers: CustomersRepository,
    private readonly counters: Counters,
    private readonly clock: Clock,
  ) {}

  async create(businessId: string, request: CreateInvoiceRequest): Promise<Invoice> {
    const { currency, taxRatePct } = await this.repository.holdTerms(businessId);
    await requireCurrencyAsShown(currency);
    const linkedName = await this.linkedName(businessId, request.customerUserId);
    const draft = contentOf({
      taxRatePct,
      ...request,
      customerName: request.customerName || linkedName,
      lines: linesOf(request.lines),
    });
    return this.insert(
      { businessId, currency, sourceType: 'manual', sourceId: null, replacesId: null },
      draft,
    );
  }

  /** The source's invoice that is not void, or else a new draft that links to the last void one. */
  async generate(source: InvoiceSource): Promise<Invoice> {
    const last = await this.repository.lockSource(source.sourceId);
    if (last && last.state !== 'void') return this.invoices.get(last.id);
    const { customerUserId } = source;
    const customerName =
      source.customerName ?? (customerUserId ? await this.customers.nameOf(customerUserId) : '');
    const draft = contentOf({ ...source, customerName, lines: linesOf(source.lines) });
    return this.insert({ ...source, replacesId: last?.id ?? null }, draft);
  }

  /** A new draft with a void invoice's content. Asking again gives the same one. */
  async reissue(id: string): Promise<Invoice> {
    refuseIf(whyNotReissue(await this.repository.lock(id)));
    const old = await this.repository.detail(id);
    const last = old.sourceId
      ? await this.repository.lockSource(old.sourceId)
      : await this.lastReplacement(id);
    if (last && last.state !== 'void') return this.invoices.get(last.id);
    return this.insert(
      { ...old, replacesId: last?.id ?? id },
      contentOf({ ...old, dueDate: null }),
    );
  }

  async update(id: string, changes: UpdateInvoiceRequest): Promise<Invoice> {
    await this.repository.lock(id);
    const before = await this.repository.detail(id);
    const { customerUserId = before.customerUserId, customerName } = changes;
    const relinked = customerUserId !== before.customerUserId;
    const renamed = customerName !== undefined && customerName !== before.customerName;
    if (before.sourceType === 'rental' && (relinked || renamed)) {
      throw wrongState("A rental's invoice goes to its renter. The customer cannot be changed.");
    }
    const linkedName = relinked ? await this.linkedName(before.businessId, customerUserId) : '';
    const draft = contentOf({
      ...before,
      ...changes,
      customerName: customerName || linkedName || (customerName ?? before.customerName),
      lines: changes.lines ? linesOf(changes.lines, before.lines) : before.lines,
    });
    refuseIf(whyNotEditInvoice(before));
    await this.invoices.requireAsShown(id);
    await this.repository.updateDraft(id, draft);
    return this.invoices.get(id);
  }

  /** The end of a chain of reissues, each locked before it is read. */
  private async lastReplacement(id: string): Promise<Pick<Invoice, 'id' | 'state'>> {
    await this.repository.lock(id);
    const invoice = await this.repository.detail(id);
    return invoice.replacedBy ? this.lastReplacement(invoice.replacedBy.id) : invoice;
  }

  private async insert(origin: DraftOrigin, draft: DraftContent): Promise<Invoice> {
    const { number } = await this.counters.next(origin.businessId, 'INV');
    return this.invoices.get(await this.repository.insert(origin, number, draft, this.clock.now()));
  }

  private async linkedName(businessId: string, userId?: string | null): Promise<string> {
    if (!userId) return '';
    const renter = await this.customers.renter(businessId, userId);
    if (renter) return renter.name;
    throw invalid({ customerUserId: 'Choose someone who has rented from this business.' });
  }
}
