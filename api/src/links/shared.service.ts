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

  open(visit: Visit, query: SharedQuery): Promise<Shared> {
    return this.read<Shared>(visit, (link) =>
      link.kind === 'invoice' ? this.invoice(link.id) : this.statement(link, query),
    );
  }

  /** One of the invoices behind a statement's link. */
  openInvoice(visit: Visit, id: string): Promise<SharedInvoice> {
    return this.read(visit, async (link) => {
      if (!(await this.isOnStatement(link, id))) throw closed();
      return this.invoice(id);
    });
  }

  /** By the invoice's own link, or by its customer's statement's. */
  admitToInvoice(visit: Visit, id: string): Promise<void> {
    return this.read(visit, async (link) => {
      if (!(link.kind === 'invoice' ? link.id === id : await this.isOnStatement(link, id)))
        throw closed();
    });
  }

  /** Null for a statement's link. */
  async invoiceIdOf(visit: Visit): Promise<string | null> {
    const { kind, id } = await this.admit(visit);
    return kind === 'invoice' ? id : null;
  }

  private async read<Result>(
    visit: Visit,
    work: (link: OpenLink) => Promise<Result>,
  ): Promise<Result> {
    const link = await this.admit(visit);
    return this.turns.reads.run([link.business.id], async () => {
      const result = await work(link);
      // A merge that ended meanwhile has revoked it, and brought in another customer's invoices.
      if (link.kind === 'customer') await this.find(visit.token);
      return result;
    });
  }

  private async isOnStatement(link: OpenLink, id: string): Promise<boolean> {
    return link.kind === 'customer' && isId(id) && (await this.shared.wasSentTo(link.id, id));
  }

  private async admit({ token, address }: Visit): Promise<OpenLink> {
    await this.visits.consume(address).catch(() => {
      throw new ApiError('too_many_requests', 'Too many links were opened. Try again in a minute.');
    });
    return this.find(token);
  }

  private async find(token: string): Promise<OpenLink> {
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
