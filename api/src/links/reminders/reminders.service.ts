import { Injectable } from '@nestjs/common';
import {
  reminderMail,
  sumOf,
  type CustomerMail,
  type MailRequest,
  type MailRun,
  type OverdueCustomer,
  type Page,
  type PageQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { wrongState } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { pageOf, windowOf } from '../../common/paging';
import { Courier } from '../../messages/courier';
import type { Demand } from '../../messages/mail';
import { Mailer } from '../../messages/mailer';
import { DebtsRepository, type Debtor } from '../mail/debts.repository';
import { addressOf, PostService, type Envelope, type Poster } from '../mail/post.service';
import { RemindersRepository } from './reminders.repository';

/** Credit on account and a card payment under way are money that they have already paid. */
export const hasMoreToPay = ({ invoices, credit }: Debtor): boolean =>
  sumOf(invoices.map(({ balance, pending }) => balance - pending)) > credit;

export function reminderTo(debtor: Debtor): Envelope {
  const [first, second] = debtor.invoices;
  return {
    kind: 'reminder',
    to: debtor.email,
    customerId: debtor.id,
    invoiceIds: debtor.invoices.map(({ id }) => id),
    opens:
      first && !second ? { kind: 'invoice', id: first.id } : { kind: 'customer', id: debtor.id },
    write: (url, from) => reminderMail({ ...from, ...debtor }, url),
  };
}

/** Who is overdue, and the reminders that someone asks for. */
@Injectable()
export class RemindersService {
  constructor(
    private readonly reminders: RemindersRepository,
    private readonly debts: DebtsRepository,
    private readonly post: PostService,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    courier: Courier,
  ) {
    courier.restate = (demand) => this.restate(demand);
  }

  async overdue(
    { id, timeZone }: BusinessContext,
    query: PageQuery,
  ): Promise<Page<OverdueCustomer>> {
    const window = windowOf(query, 'whole', 'id');
    const rows = await this.reminders.overdue(id, this.clock.today(timeZone), window);
    const latest = await this.mailer.latestAbout(
      'reminder',
      rows.map((row) => row.id),
    );
    return pageOf(
      rows,
      window,
      (row): [number, string] => [row.overdue, row.id],
      (row) => ({ ...row, lastReminder: latest.get(row.id) ?? null }),
    );
  }

  async remindOf(poster: Poster, invoiceId: string, { mailTo }: MailRequest): Promise<void> {
    const [debtor] = await this.debts.debtors(poster.businessId, { invoiceIds: [invoiceId] });
    if (!debtor) throw wrongState('Nothing is owed on this invoice.');
    if (!hasMoreToPay(debtor)) {
      throw wrongState(
        debtor.credit > 0
          ? 'Their credit covers this invoice. Apply it before you remind them.'
          : 'A card payment for this invoice is under way.',
      );
    }
    const email = addressOf(debtor.customerName, debtor.email, mailTo);
    await this.post.send(poster, [reminderTo({ ...debtor, email })]);
  }

  /** One mail each, for all that is overdue. Anyone who has paid meanwhile gets none. */
  async remind(poster: Poster, timeZone: string, customerIds: string[]): Promise<MailRun> {
    const filter = { customerIds, dueBefore: this.clock.today(timeZone) };
    const debtors = await this.debts.debtors(poster.businessId, filter);
    return this.post.sendToEach(poster, debtors.filter(hasMoreToPay), reminderTo);
  }

  private async restate({
    businessId,
    invoiceIds,
    url,
  }: Demand): Promise<CustomerMail | undefined> {
    const [debtor] = await this.debts.debtors(businessId, { invoiceIds });
    if (!debtor || !hasMoreToPay(debtor)) return undefined;
    return reminderMail(
      { ...(await this.post.letterhead({ businessId, userId: null })), ...debtor },
      url,
    );
  }
}
