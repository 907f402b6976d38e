import { Injectable } from '@nestjs/common';
import type {
  AppliedPayment,
  Day,
  HeldMoney,
  HeldRecord,
  HeldTotals,
  Money,
  SealedHeld,
} from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { insertMany } from '../../database/bulk';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { allOf, anyOf, jsonArrayFrom, lit, qb, sql, total } from '../../database/sql';
import type { LedgerScope } from '../ledger-scope';
import { creditHeld, HELD_NUMBERS } from './held.sql';

const HELD = qb
  .selectFrom('customers as c')
  .innerJoin('businesses as b', 'b.id', 'c.business_id')
  .select((eb) => [
    'b.id as businessId',
    'b.name as businessName',
    'c.id as customerId',
    'c.name as customerName',
    'b.currency',
    'b.time_zone as timeZone',
    creditHeld(eb.ref('c.id')).as('credit'),
    jsonArrayFrom(
      eb
        .selectFrom('held_balances as d')
        .innerJoin('contracts as k', 'k.id', 'd.contract_id')
        .select(['k.id as contractId', 'k.number as contractNumber', 'd.amount'])
        .whereRef('d.customer_id', '=', 'c.id')
        .where('d.amount', '>', lit(0))
        .orderBy('k.number'),
    ).as('deposits'),
    jsonArrayFrom(
      eb
        .selectFrom('held_chains as n')
        .select(['n.id', 'n.length', 'n.seal'])
        .whereRef('n.customer_id', '=', 'c.id')
        .orderBy('n.id'),
    ).as('chains'),
  ]);

const WITH_HISTORY = HELD.where('c.id', 'in', qb.selectFrom('held_chains').select('customer_id'));

const RECORDS = qb
  .selectFrom('held_records as h')
  .select([
    'h.seq',
    'h.chain_id as chainId',
    'h.position',
    'h.kind',
    'h.date',
    'h.amount',
    'h.contract_id as contractId',
    'h.receipt_id as receiptId',
    'h.invoice_id as invoiceId',
    'h.payment_id as paymentId',
    'h.method',
    'h.reference',
    'h.mistake',
    'h.reason',
    'h.actor_name as actorName',
    'h.created_at as createdAt',
    'h.seal',
    ...HELD_NUMBERS,
  ])
  .orderBy('h.seq');

export type FiledHeld = SealedHeld & Pick<HeldMoney, 'businessId' | 'customerId'>;

const toRow = (record: FiledHeld) => ({
  chain_id: record.chainId,
  position: record.position,
  business_id: record.businessId,
  customer_id: record.customerId,
  kind: record.kind,
  date: record.date,
  amount: record.amount,
  contract_id: record.contractId,
  receipt_id: record.receiptId,
  invoice_id: record.invoiceId,
  payment_id: record.paymentId,
  method: record.method,
  reference: record.reference,
  mistake: record.mistake,
  reason: record.reason,
  actor_name: record.actorName,
  created_at: record.createdAt,
  seal: record.seal,
});

const OF_CUSTOMER = compileOnce((p: Params<{ id: string }>) => HELD.where('c.id', '=', p.id));

@Injectable()
export class HeldRepository {
  constructor(private readonly db: Database) {}

  of(customerId: string): Promise<HeldMoney> {
    return this.db.one(OF_CUSTOMER({ id: customerId }));
  }

  ofEach(customerIds: string[]): Promise<HeldMoney[]> {
    return this.db.rows(HELD.where('c.id', '=', anyOf(customerIds)));
  }

  /** A business's customers with anything held, or all the histories of one account. */
  page(scope: LedgerScope, { after, take }: PageWindow<[string, string]>): Promise<HeldMoney[]> {
    const holders =
      'businessId' in scope
        ? HELD.where(
            'c.id',
            'in',
            qb
              .selectFrom('held_balances')
              .select('customer_id')
              .where('business_id', '=', scope.businessId)
              .where('amount', '>', lit(0)),
          )
        : WITH_HISTORY.where('c.user_id', '=', scope.customerUserId);
    return this.db.rows(
      holders
        .where((eb) => allOf(after && eb(eb.refTuple('c.name', 'c.id'), '>', eb.tuple(...after))))
        .orderBy('c.name')
        .orderBy('c.id')
        .limit(take),
    );
  }

  /** Walks every history of every business. */
  allAfter(customerId: string, take: number): Promise<HeldMoney[]> {
    return this.db.rows(WITH_HISTORY.where('c.id', '>', customerId).orderBy('c.id').limit(take));
  }

  totals(businessId: string): Promise<Omit<HeldTotals, 'currency'>> {
    return this.db.one(
      qb
        .selectFrom('held_balances')
        .select((eb) => [
          total(eb.ref('amount'), eb('contract_id', 'is', null)).as('credit'),
          total(eb.ref('amount'), eb('contract_id', 'is not', null)).as('deposits'),
        ])
        .where('business_id', '=', businessId)
        .where('amount', '>', lit(0)),
    );
  }

  records(
    customerId: string,
    { after, take }: PageWindow<[number]>,
  ): Promise<(HeldRecord & { seq: number })[]> {
    return this.db.rows(
      RECORDS.where('h.customer_id', '=', customerId)
        .where('h.seq', '>', after?.[0] ?? 0)
        .limit(take),
    );
  }

  recordsOfChains(chainIds: string[]): Promise<HeldRecord[]> {
    return this.db.rows(RECORDS.where('h.chain_id', '=', anyOf(chainIds)));
  }

  /** The contract whose deposit made a payment, or null for credit. */
  async sourceOf(paymentId: string): Promise<string | null> {
    const applied = await this.db.one(
      qb
        .selectFrom('held_records')
        .select('contract_id')
        .where('payment_id', '=', paymentId)
        .where('kind', '=', lit('applied')),
    );
    return applied.contract_id;
  }

  /** The least that a deposit or credit held at the end of a day on which it moved, from `since` on. */
  lowestSince(
    customerId: string,
    contractId: string | null,
    since: Day,
  ): Promise<{ date: Day; amount: Money }> {
    const days = qb
      .selectFrom('held_records')
      .select(({ ref }) => [
        'date',
        sql<Money>`sum(${total(ref('amount'))}) OVER (ORDER BY ${ref('date')})`.as('amount'),
      ])
      .where('customer_id', '=', customerId)
      .where('contract_id', 'is not distinct from', contractId)
      .groupBy('date');
    return this.db.one(
      qb
        .selectFrom(days.as('d'))
        .selectAll()
        .where('date', '>=', since)
        .orderBy('amount')
        .orderBy('date')
        .limit(1),
    );
  }

  /** The payments that stand out of a deposit or credit, newest first. */
  appliedFrom(
    customerId: string,
    contractId: string | null,
    through?: Day,
  ): Promise<AppliedPayment[]> {
    return this.db.rows(
      qb
        .selectFrom('held_records as h')
        .innerJoin('payments as p', 'p.id', 'h.payment_id')
        .innerJoin('invoices as i', 'i.id', 'p.invoice_id')
        .select(['p.id as paymentId', 'i.id as invoiceId', 'i.number as invoiceNumber', 'p.amount'])
        .where('h.customer_id', '=', customerId)
        .where('h.contract_id', 'is not distinct from', contractId)
        .where('h.kind', '=', lit('applied'))
        .where('p.reversed_at', 'is', null)
        .where((eb) => allOf(!!through && eb('h.date', '<=', through)))
        .orderBy('h.seq', 'desc'),
    );
  }

  contract(customerId: string, id: string): Promise<{ id: string; number: string } | undefined> {
    return this.db.row(
      qb
        .selectFrom('contracts')
        .select(['id', 'number'])
        .where('id', '=', id)
        .where('customer_id', '=', customerId),
    );
  }

  filingOf(invoiceId: string): Promise<{ businessId: string; customerId: string | null }> {
    return this.db.one(
      qb
        .selectFrom('invoices')
        .select(['business_id as businessId', 'customer_id as customerId'])
        .where('id', '=', invoiceId),
    );
  }

  async insert(records: FiledHeld[]): Promise<void> {
    if (records.length > 0) await this.db.run(insertMany('held_records', records.map(toRow)));
  }

  /** A merge refiles the records, and this adds their sum to the survivor's. */
  async mergeCredit(mergedId: string, survivorId: string): Promise<void> {
    const merged = await this.db.row(
      qb.deleteFrom('held_balances').where('id', '=', mergedId).returningAll(),
    );
    if (!merged) return;
    await this.db.run(
      qb
        .insertInto('held_balances')
        .values({ ...merged, id: survivorId, customer_id: survivorId })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet((eb) => ({
            amount: eb('held_balances.amount', '+', merged.amount),
            taken: eb('held_balances.taken', '+', merged.taken),
          })),
        ),
    );
  }
}
