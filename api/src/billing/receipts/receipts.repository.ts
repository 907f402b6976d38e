import { Injectable } from '@nestjs/common';
import {
  printedDetailsOf,
  type Receipt,
  type ReceiptContent,
  type ReceiptReversal,
  type ReceiptSummary,
} from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  allOf,
  jsonArrayFrom,
  jsonBuildObject,
  lit,
  lookUp,
  qb,
  type RowOf,
} from '../../database/sql';
import { asInstant, PAYMENT_COLUMNS, SELLER_TODAY } from '../invoices/invoice.sql';

const RECEIPTS = qb
  .selectFrom('receipts as r')
  .innerJoin('businesses as b', 'b.id', 'r.business_id')
  .select(({ selectFrom }) => [
    'r.id',
    'r.business_id as businessId',
    'r.number',
    'r.customer_id as customerId',
    'r.customer_name as customerName',
    'b.currency',
    'r.amount',
    'r.held',
    'r.contract_id as contractId',
    selectFrom('contracts as k')
      .select('k.number')
      .whereRef('k.id', '=', 'r.contract_id')
      .as('contractNumber'),
    'r.method',
    'r.date as receivedOn',
    'r.reference',
    'r.actor_name as actorName',
    'r.created_at as createdAt',
    'r.seal',
    selectFrom('receipt_reversals as v')
      .select(({ ref }) =>
        jsonBuildObject({
          date: ref('v.date'),
          mistake: ref('v.mistake'),
          reason: ref('v.reason'),
          actorName: ref('v.actor_name'),
          createdAt: asInstant(ref('v.created_at')),
          seal: ref('v.seal'),
        }).as('reversal'),
      )
      .whereRef('v.receipt_id', '=', 'r.id')
      .as('reversal'),
  ]);

const DETAILS = RECEIPTS.innerJoin('customers as c', 'c.id', 'r.customer_id').select((eb) => [
  'b.time_zone as timeZone',
  SELLER_TODAY.as('seller'),
  'c.address',
  'c.tax_number as taxNumber',
  jsonArrayFrom(
    eb
      .selectFrom('payments as p')
      .crossJoinLateral(({ ref }) => lookUp('invoices', 'id', ref('p.invoice_id')).as('i'))
      .select([...PAYMENT_COLUMNS, 'i.number as invoiceNumber'])
      .select(({ selectFrom }) =>
        selectFrom('invoice_entries as e')
          .select('e.balance')
          .whereRef('e.invoice_id', '=', 'p.invoice_id')
          .whereRef('e.payment_id', '=', 'p.id')
          .where('e.kind', '=', lit('payment'))
          .$asScalar()
          .$notNull()
          .as('balance'),
      )
      .whereRef('p.receipt_id', '=', 'r.id')
      .orderBy('p.seq'),
  ).as('payments'),
]);

const DETAIL = compileOnce((p: Params<{ id: string }>) => DETAILS.where('r.id', '=', p.id));

const toReceipt = ({ address, taxNumber, ...receipt }: RowOf<typeof DETAIL>): Receipt => ({
  ...receipt,
  customerDetails: printedDetailsOf({ address, taxNumber }),
});

@Injectable()
export class ReceiptsRepository {
  constructor(private readonly db: Database) {}

  async get(id: string): Promise<Receipt> {
    return toReceipt(await this.db.one(DETAIL({ id })));
  }

  /** Walks every receipt of every business. */
  async allAfter(id: string, take: number): Promise<Receipt[]> {
    return (await this.db.rows(DETAILS.where('r.id', '>', id).orderBy('r.id').limit(take))).map(
      toReceipt,
    );
  }

  page(
    customerId: string,
    contractId: string | undefined,
    { after, take }: PageWindow<[number]>,
  ): Promise<(ReceiptSummary & { seq: number })[]> {
    return this.db.rows(
      RECEIPTS.select('r.seq')
        .where('r.customer_id', '=', customerId)
        .where((eb) =>
          allOf(
            contractId && eb('r.contract_id', '=', contractId),
            after && eb('r.seq', '<', after[0]),
          ),
        )
        .orderBy('r.seq', 'desc')
        .limit(take),
    );
  }

  insert(receipt: ReceiptContent, customerId: string, seal: string): Promise<void> {
    return this.db.run(
      qb.insertInto('receipts').values({
        id: receipt.id,
        business_id: receipt.businessId,
        customer_id: customerId,
        customer_name: receipt.customerName,
        number: receipt.number,
        date: receipt.receivedOn,
        amount: receipt.amount,
        held: receipt.held,
        contract_id: receipt.contractId,
        method: receipt.method,
        reference: receipt.reference,
        actor_name: receipt.actorName,
        created_at: receipt.createdAt,
        seal,
      }),
    );
  }

  insertReversal(
    { id, businessId }: Receipt,
    { actorName, createdAt, ...reversal }: ReceiptReversal,
  ): Promise<void> {
    return this.db.run(
      qb.insertInto('receipt_reversals').values({
        ...reversal,
        receipt_id: id,
        business_id: businessId,
        actor_name: actorName,
        created_at: createdAt,
      }),
    );
  }
}
