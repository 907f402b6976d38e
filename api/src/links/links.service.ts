import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LINK_PAGES, type Invoice, type LinkRequest, type SharedLink } from '@rigyard/core';
import { toString as drawCode } from 'qrcode';
import { InvoicesService } from '../billing/invoices/invoices.service';
import { wrongState } from '../common/api-error';
import { Events } from '../common/events';
import { originOf } from '../common/http/called-at';
import { isLoopback } from '../common/installation';
import { idOfSecret } from '../common/secrets';
import { Settings } from '../common/settings';
import { Slices } from '../common/turns/slices';
import { CustomerRecords } from '../customers/customer-records.service';
import { CustomersMerging } from '../customers/customer.events';
import { Mailer } from '../messages/mailer';
import { LinksRepository, type LinkTarget } from './links.repository';

export type NewLink = LinkTarget & SharedLink;

const TOKEN_BYTES = 20;

/** Makes and revokes links. */
@Injectable()
export class LinksService {
  constructor(
    private readonly links: LinksRepository,
    private readonly invoices: InvoicesService,
    private readonly customers: CustomerRecords,
    private readonly mailer: Mailer,
    private readonly slices: Slices,
    private readonly settings: Settings,
    events: Events,
  ) {
    // Whoever holds either statement was never meant to see the other's invoices.
    events.on(CustomersMerging, async ({ mergedId, survivorId }) => {
      for (const id of [mergedId, survivorId]) await this.remove({ kind: 'customer', id });
    });
  }

  async share(
    businessId: string,
    asked: LinkTarget,
    { qr }: LinkRequest,
    calledAt: string,
  ): Promise<SharedLink> {
    if (asked.kind === 'invoice') await this.sentInvoice(asked.id);
    const link = this.draw(await this.current(businessId, asked), calledAt);
    await this.store(businessId, [link]);
    const { url, token } = link;
    return { url, token, qr: qr ? await drawCode(url, { type: 'svg', margin: 0 }) : undefined };
  }

  async revoke(businessId: string, asked: LinkTarget): Promise<void> {
    await this.remove(await this.current(businessId, asked));
  }

  /** Nothing else may reach a customer. */
  async sentInvoice(id: string): Promise<Invoice & { customerId: string }> {
    const { customerId, ...invoice } = await this.invoices.get(id);
    if (!invoice.issuedAt || !customerId) throw wrongState('This invoice has not been sent.');
    return { ...invoice, customerId };
  }

  /** It opens nothing until it is stored. */
  draw(target: LinkTarget, calledAt: string): NewLink {
    // Chat apps cut a link short at a final dash or underscore, so it has neither.
    const token = randomBytes(TOKEN_BYTES).toString('hex');
    return { ...target, token, url: `${originOf(this.settings, calledAt)}${LINK_PAGES}/${token}` };
  }

  store(businessId: string, links: NewLink[]): Promise<void> {
    const hashed = links.map(({ kind, id, token }) => ({
      id: idOfSecret(token),
      opens: { kind, id },
    }));
    return this.slices.save(
      { touched: { shared_links: 'id' }, staysInView: true },
      hashed,
      (slice) => this.links.add(businessId, slice),
    );
  }

  count(target: LinkTarget): Promise<number> {
    return this.links.count(target);
  }

  /** Whether links open on the server's own computer alone. */
  areLocal(calledAt: string): boolean {
    return isLoopback(URL.parse(originOf(this.settings, calledAt))?.hostname ?? '');
  }

  /** A customer's id may be a merged one's, and their lock keeps a merge from missing a new link. */
  private async current(businessId: string, { kind, id }: LinkTarget): Promise<LinkTarget> {
    return { kind, id: kind === 'customer' ? (await this.customers.lock(businessId, id)).id : id };
  }

  private async remove(target: LinkTarget): Promise<void> {
    await this.links.remove(target);
    await this.mailer.withdraw([target.id], 'Its link was revoked before it went.');
  }
}
