import { Injectable } from '@nestjs/common';
import {
  totalsOf,
  whyNotEditInvoice,
  whyNotLines,
  whyNotReissue,
  type CreateInvoiceRequest,
  type Invoice,
  type InvoiceLine,
  type InvoiceLineRequest,
  type Totals,
  type UpdateInvoiceRequest,
} from '@rigyard/core';
import { invalid } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { Clock } from '../../common/clock';
import { Counters } from '../../common/counters';
import { Events } from '../../common/events';
import { requireCurrencyAsShown } from '../../common/writes/shown';
import { BillReissued, BillReissuing } from '../billing.events';
import { InvoiceCustomersService, NOBODY } from './invoice-customers.service';
import { InvoicesRepository, type DraftContent, type DraftOrigin } from './invoices.repository';
import { InvoicesService } from './invoices.service';
import { refuseIf } from '../refuse';

/** A rental or work order to bill. */
export interface InvoiceSource extends Pick<Invoice, 'businessId' | 'currency' | 'taxRatePct'> {
  sourceType: 'rental' | 'work_order';
  sourceId: string;
  lines: InvoiceLine[];
  /** Locked by the caller. Its name and details are applied, but the tax rate is the source's. */
  customerId?: string | null;
  note?: string;
}

function contentOf(input: Omit<DraftContent, keyof Totals>): DraftContent {
  refuseIf(whyNotLines(input.lines, input.taxRatePct));
  return { ...input, ...totalsOf(input.lines, input.taxRatePct) };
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
    private readonly customers: InvoiceCustomersService,
    private readonly counters: Counters,
    private readonly events: Events,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async create(businessId: string, request: CreateInvoiceRequest): Promise<Invoice> {
    const { currency, taxRatePct } = await this.businessLocks.shared(businessId);
    await requireCurrencyAsShown(currency);
    const choice = await this.customers.lockChoice(businessId, request, NOBODY);
    const business = { id: businessId, taxRatePct };
    const draft = contentOf({
      ...(await this.customers.termsAfter(business, { ...NOBODY, taxRatePct }, request, choice)),
      note: request.note ?? '',
      dueDate: request.dueDate ?? null,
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
    return this.createFor(source, last?.id ?? null);
  }

  /** The caller sees to it that nothing is billed twice. */
  async createFor(source: InvoiceSource, replacesId: string | null): Promise<Invoice> {
    const draft = contentOf({
      ...(await this.customers.addressee(source.businessId, source.customerId)),
      taxRatePct: source.taxRatePct,
      note: source.note ?? '',
      dueDate: null,
      lines: linesOf(source.lines),
    });
    return this.insert({ ...source, replacesId }, draft);
  }

  /** A new draft with a void invoice's content. Asking again gives the same one. */
  async reissue(id: string): Promise<Invoice> {
    const filing = await this.customers.lockToReissue(await this.repository.detail(id));
    refuseIf(whyNotReissue(await this.repository.lock(id)));
    const old = await this.repository.detail(id);
    const isBill = old.sourceType === 'rental';
    const last =
      old.sourceId && !isBill
        ? await this.repository.lockSource(old.sourceId)
        : await this.lastReplacement(id);
    const standing = last?.state === 'void' ? undefined : last;
    if (isBill) await this.events.publish(new BillReissuing(id, standing?.id));
    if (standing) return this.invoices.get(standing.id);
    // A debt that was brought forward is no younger for being corrected.
    const dueDate = old.sourceType === 'opening_balance' ? old.dueDate : null;
    const draft = await this.insert(
      { ...old, replacesId: last?.id ?? id },
      contentOf({ ...old, ...filing, dueDate }),
    );
    if (isBill) await this.events.publish(new BillReissued(id, draft.id));
    return draft;
  }

  async update(id: string, changes: UpdateInvoiceRequest): Promise<Invoice> {
    const seen = await this.repository.detail(id);
    const business = { id: seen.businessId, ...(await this.businessLocks.shared(seen.businessId)) };
    const choice = await this.customers.lockChoice(business.id, changes, seen);
    await this.repository.lock(id);
    const before = await this.repository.detail(id);
    const draft = contentOf({
      ...before,
      ...changes,
      ...(await this.customers.termsAfter(business, before, changes, choice)),
      lines: changes.lines ? linesOf(changes.lines, before.lines) : before.lines,
    });
    refuseIf(whyNotEditInvoice(before));
    if (before.sourceType === 'opening_balance' && draft.taxRatePct > 0) {
      throw invalid({ taxRatePct: 'An opening balance is no sale, so its tax rate must be 0.' });
    }
    this.customers.requireAllowed(before, draft, choice);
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
}
