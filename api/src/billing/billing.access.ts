import { OnRecord, type AccessTarget } from '../common/access/access';
import { CUSTOMER } from '../customers/customer.access';
import { qb } from '../database/sql';
import { SENT_TO } from './invoices/invoice.sql';

const INVOICE: AccessTarget = {
  noun: 'invoice',
  locate: (id) =>
    qb
      .selectFrom('invoices as i')
      .select(['i.business_id', SENT_TO.as('party_user_id')])
      .where('i.id', '=', id),
};

const PAYMENT: AccessTarget = {
  noun: 'payment',
  locate: (id) =>
    qb
      .selectFrom('payments')
      .select(['business_id', 'customer_user_id as party_user_id'])
      .where('id', '=', id),
};

const RECEIPT: AccessTarget = {
  noun: 'receipt',
  locate: (id) =>
    qb
      .selectFrom('receipts as r')
      .innerJoin('customers as c', 'c.id', 'r.customer_id')
      .select(['r.business_id', 'c.user_id as party_user_id'])
      .where('r.id', '=', id),
};

const ALLOWED = {
  office: { permission: 'money.manage' },
  readers: { permission: 'money.view' },
  customer: { party: true },
  /** For reads alone, since it lets a bookkeeper in. */
  both: { permission: 'money.view', party: true },
} as const;

type Side = keyof typeof ALLOWED;

export const OnInvoice = (side: Side): MethodDecorator => OnRecord(INVOICE, ALLOWED[side]);

export const OnPayment = (side: Side): MethodDecorator => OnRecord(PAYMENT, ALLOWED[side]);

export const OnReceipt = (side: Side): MethodDecorator => OnRecord(RECEIPT, ALLOWED[side]);

export const OnCustomersMoney = (side: Side): MethodDecorator => OnRecord(CUSTOMER, ALLOWED[side]);
