import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { CustomerMail, CustomerMailKind, MailRun, Owing } from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { refusalAt } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Slices } from '../../common/turns/slices';
import type { Sender } from '../../messages/mail';
import { Mailer } from '../../messages/mailer';
import type { LinkTarget } from '../links.repository';
import { LinksService } from '../links.service';
import { DebtsRepository, type Creditor, type Debtor } from './debts.repository';

/** Who mails, and where they reached the server. */
export interface Poster extends Sender {
  calledAt: string;
}

type Letterhead = Creditor & Pick<Owing, 'today'>;

export interface Envelope {
  kind: CustomerMailKind;
  to: string;
  customerId: string;
  invoiceIds: string[];
  opens: LinkTarget;
  write: (url: string, from: Letterhead) => CustomerMail;
}

export const posterOf = ({ business, userId }: BusinessActor, calledAt: string): Poster => ({
  businessId: business.id,
  userId,
  calledAt,
});

export function addressOf(name: string, email: string, typed?: string): string {
  const address = typed || email;
  if (!address) throw refusalAt('invalid', 'mailTo', `Enter an email address for ${name}.`);
  return address;
}

/** Gives each mail to a customer a link of its own, and queues it. */
@Injectable()
export class PostService {
  constructor(
    private readonly debts: DebtsRepository,
    private readonly links: LinksService,
    private readonly mailer: Mailer,
    private readonly slices: Slices,
    private readonly clock: Clock,
  ) {}

  async letterhead(sender: Sender): Promise<Letterhead> {
    const creditor = await this.debts.creditor(sender);
    return { ...creditor, today: this.clock.today(creditor.timeZone) };
  }

  async send(poster: Poster, envelopes: Envelope[]): Promise<void> {
    if (envelopes.length === 0) return;
    await this.mailer.requireQuota(poster, envelopes.length);
    const from = await this.letterhead(poster);
    await this.slices.save(
      { touched: { mails: 'id' } },
      envelopes.map((envelope) => ({ ...envelope, id: randomUUID() })),
      (slice) => this.queue(poster, from, slice),
    );
  }

  /** Leaves out those who have no address. */
  async sendToEach(
    poster: Poster,
    debtors: Debtor[],
    envelopeOf: (debtor: Debtor) => Envelope,
  ): Promise<MailRun> {
    const reached = debtors.filter(({ email }) => email);
    await this.send(poster, reached.map(envelopeOf));
    return {
      queued: reached.length,
      withoutAddress: debtors.flatMap(({ email, customerName }) => (email ? [] : customerName)),
    };
  }

  private async queue(
    { calledAt, ...sender }: Poster,
    from: Letterhead,
    envelopes: (Envelope & { id: string })[],
  ): Promise<void> {
    const { businessId } = sender;
    const replyTo = from.replyTo ? { name: from.seller.name, address: from.replyTo } : undefined;
    const linked = envelopes.map((each) => ({
      ...each,
      link: this.links.draw(each.opens, calledAt),
    }));
    await this.links.store(
      businessId,
      linked.map(({ link }) => link),
    );
    await this.mailer.queueToCustomers(
      sender,
      linked.map(({ id, kind, to, customerId, invoiceIds, opens, write, link: { url } }) => ({
        ...write(url, from),
        id,
        kind,
        to: to.toLowerCase(),
        about: [...new Set([opens.id, customerId, ...invoiceIds])],
        replyTo,
        demand: kind === 'reminder' ? { businessId, invoiceIds, url } : undefined,
      })),
    );
  }
}
