import { OnRecord, type AccessTarget } from '../common/access/access';
import { sql } from '../database/sql';

// An invoice names its customer only once it is sent, so a draft stays hidden even when discarded.
const INVOICE: AccessTarget = {
  noun: 'invoice',
  locate: (id) => sql`
    SELECT business_id, CASE WHEN issued_at IS NOT NULL THEN customer_user_id END AS party_user_id
    FROM invoices WHERE id = ${id}`,
};

const PAYMENT: AccessTarget = {
  noun: 'payment',
  locate: (id) => sql`
    SELECT business_id, customer_user_id AS party_user_id FROM payments WHERE id = ${id}`,
};

const ALLOWED = {
  office: { permission: 'money.manage' },
  customer: { party: true },
  both: { permission: 'money.manage', party: true },
} as const;

type Side = keyof typeof ALLOWED;

export const OnInvoice = (side: Side): MethodDecorator => OnRecord(INVOICE, ALLOWED[side]);

export const OnPayment = (side: Side): MethodDecorator => OnRecord(PAYMENT, ALLOWED[side]);
