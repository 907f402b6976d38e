import {
  balanceOf,
  formatMoney,
  sumOf,
  TEST_CARD_NOTE,
  type Money,
  type Payment,
  type SealedEntry,
} from '@rigyard/core';
import { Notice, type NoticeContent } from '../../common/notice';
import type { LockedInvoice } from '../invoices/invoices.repository';

type Words = Pick<NoticeContent, 'title' | 'body'>;

const marked = (text: string, testCard: boolean): string =>
  testCard ? `${text} ${TEST_CARD_NOTE}.` : text;

const about = (
  invoice: LockedInvoice,
  content: Omit<NoticeContent, 'businessId' | 'link'>,
): Notice =>
  new Notice({ ...content, businessId: invoice.businessId, link: `/invoices/${invoice.id}` });

function wordsFor(
  invoice: LockedInvoice,
  first: SealedEntry,
  refunds: SealedEntry[],
): Words | undefined {
  const { number, businessName, currency } = invoice;
  const money = (amount: Money): string => formatMoney(amount, currency);
  const amount = money(first.amount);
  const balance = `The balance is ${money(balanceOf(invoice))}.`;
  const refunded = money(sumOf(refunds.map((entry) => entry.amount)));
  const refund = refunds.every(({ method }) => method === 'held')
    ? `left ${refunded} on your account`
    : `refunded ${refunded}`;
  switch (first.kind) {
    case 'sent':
      return {
        title: `Invoice ${number}`,
        body: `${businessName} sent you an invoice for ${amount}.`,
      };
    case 'payment':
      return {
        title: `Payment on ${number}`,
        body:
          first.method === 'card'
            ? `${invoice.customerName} paid ${amount} by card. ${balance}`
            : `${businessName} ${first.method === 'held' ? `applied ${amount} of your money on account` : `recorded your payment of ${amount}`}. ${balance}`,
      };
    case 'reversal':
      return { title: `Payment reversed on ${number}`, body: `${amount} was reversed. ${balance}` };
    case 'credit':
    case 'refund':
      return {
        title: `${first.deposit > 0 ? 'Deposit settled' : 'Credit note'} on ${number}`,
        body: `${businessName} credited ${amount}${refunds.length > 0 ? ` and ${refund}` : ''}. ${balance}`,
      };
    case 'deposit_kept':
      return {
        title: `Deposit kept on ${number}`,
        body: `${businessName} kept the deposit: ${first.reason}`,
      };
    // Nobody tells a debtor that they are no longer chased.
    case 'write_off':
      return undefined;
    case 'write_off_undone':
      return { title: `Invoice ${number} is open again`, body: balance };
    case 'void':
      return {
        title: `Invoice ${number} is void`,
        body: `${businessName} voided it. Nothing is owed on it.`,
      };
  }
}

/** Tells the other side what one action added to the history. */
export function noticeOfEntries(
  invoice: LockedInvoice,
  entries: SealedEntry[],
  actorUserId: string | null,
): Notice | undefined {
  const [first, ...refunds] = entries;
  const { accountUserId } = invoice;
  if (!first || !accountUserId) return undefined;
  const words = wordsFor(invoice, first, refunds);
  if (!words) return undefined;
  const { title, body } = words;
  return about(invoice, {
    kind: first.kind === 'sent' || first.kind === 'void' ? 'invoice' : 'payment',
    to:
      first.kind === 'payment' && first.method === 'card'
        ? { office: true }
        : { customer: accountUserId },
    byUserId: actorUserId ?? undefined,
    title,
    body: marked(
      body,
      entries.some(({ testCard }) => testCard),
    ),
  });
}

/** For a customer who may have left while the payment was pending. */
export function noticeOfLateCard(invoice: LockedInvoice, userId: string, payment: Payment): Notice {
  const result = payment.status === 'failed' ? 'failed' : 'succeeded';
  const amount = formatMoney(payment.amount, payment.currency);
  return about(invoice, {
    kind: 'payment',
    to: { customer: userId },
    title: `Card payment ${result}`,
    body: marked(`Your payment of ${amount} on ${invoice.number} ${result}.`, payment.testCard),
  });
}

export const noticeOfRefusedRefund = (invoice: LockedInvoice, amount: Money): Notice =>
  about(invoice, {
    kind: 'payment',
    to: { office: true },
    title: `Card refund failed on ${invoice.number}`,
    body: `Pay ${formatMoney(amount, invoice.currency)} back to ${invoice.customerName} another way.`,
  });
