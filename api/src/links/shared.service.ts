import { Injectable } from '@nestjs/common';
import {
  isId,
  LINK_CLOSED,
  type InvoiceLink,
  type Shared,
  type SharedInvoice,
  type SharedQuery,
  type SharedStatement,
} from '@rigyard/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { InvoiceHistoryService } from '../billing/history/invoice-history.service';
import { InvoicesService } from '../billing/invoices/invoices.service';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { idOfSecret } from '../common/secrets';
import { Turns } from '../common/turns/turns';
import { StatementsService } from '../reports/statements.service';
import { LinksRepository, type OpenLink } from './links.repository';
import { SharedRepository } from './shared.repository';

export interface Visit {
  token: string;
  /** The visitor's network address. */
  address: string;
}

const VISITS_PER_MINUTE = 120;
// Keeps a statement's page light enough for a poor signal.
const STATEMENT_ROWS = 200;

const closed = (): ApiError => new ApiError('not_found', LINK_CLOSED);

/** What the holder of a link sees. */
@Injectable()
export class SharedService {
  private readonly visits = new RateLimiterMemory({ points: VISITS_PER_MINUTE, duration: 60 });

  constructor(
    private readonly links: LinksRepository,
    private readonly shared: SharedRepository,
    private readonly invoices: InvoicesService,
    private readonly history: InvoiceHistoryService,
    private readonly statements: StatementsService,
    private readonly turns: Turns,
    private readonly clock: Clock,
  ) {}

  async open(visit: Visit, query: SharedQuery): Promise<Shared> {
    const link = await this.admit(visit);
    return this.turns.reads.run<Shared>([link.business.id], () =>
      link.kind === 'invoice' ? this.invoice(link.id) : this.statement(link, query),
    );
  }

  /** One of the invoices behind a statement's link. */
  async openInvoice(visit: Visit, id: string): Promise<SharedInvoice> {
    const link = await this.admit(visit);
    if (!(await this.isOnStatement(link, id))) throw closed();
    return this.turns.reads.run([link.business.id], () => this.invoice(id));
  }

  /** By the invoice's own link, or by its customer's statement's. */
  async admitToInvoice(visit: Visit, id: string): Promise<void> {
    const link = await this.admit(visit);
    if (!(link.kind === 'invoice' ? link.id === id : await this.isOnStatement(link, id)))
      throw closed();
  }

  /** Null for a statement's link. */
  async invoiceIdOf(visit: Visit): Promise<string | null> {
    const { kind, id } = await this.admit(visit);
    return kind === 'invoice' ? id : null;
  }

  private async isOnStatement(link: OpenLink, id: string): Promise<boolean> {
    return link.kind === 'customer' && isId(id) && (await this.shared.wasSentTo(link.id, id));
  }

  private async admit({ token, address }: Visit): Promise<OpenLink> {
    await this.visits.consume(address).catch(() => {
      throw new ApiError('too_many_requests', 'Too many links were opened. Try again in a minute.');
    });
    const link = await this.links.find(idOfSecret(token));
    if (!link) throw closed();
    return link;
  }

  private async invoice(id: string): Promise<SharedInvoice> {
    const invoice = await this.invoices.get(id);
    const ifTheirs = async (other: InvoiceLink | null): Promise<InvoiceLink | null> =>
      other && (await this.shared.wasSentTo(invoice.customerId, other.id)) ? other : null;
    return {
      invoice: {
        ...invoice,
        replaces: await ifTheirs(invoice.replaces),
        replacedBy: await ifTheirs(invoice.replacedBy),
      },
      // No further than the invoice just read, so that both are of one moment.
      history: (await this.history.page(id, { limit: invoice.entryCount })).items,
      hire: await this.shared.hireBilledBy(id),
    };
  }

  private async statement(
    { id, business }: OpenLink,
    { to = this.clock.today(business.timeZone) }: SharedQuery,
  ): Promise<SharedStatement> {
    const from = await this.shared.dayBefore(id, STATEMENT_ROWS, to);
    return {
      statement: await this.statements.statement(business, { customer: id, from, to }),
      unpaid: await this.shared.unpaid(business.id, id, STATEMENT_ROWS),
    };
  }
}
