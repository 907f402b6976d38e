import { Injectable } from '@nestjs/common';
import type { Claim, Earning, InvoicedBill } from '@rigyard/core';
import { insertMany } from '../../database/bulk';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  anyOf,
  arrayOf,
  json,
  jsonArrayFrom,
  oneOf,
  qb,
  type Changes,
  type RowOf,
} from '../../database/sql';
import {
  CLAIM_COLUMNS,
  CONTRACT_COLUMNS,
  LOCK_CONTRACT,
  lockContracts,
} from '../contracts/contract.sql';
import { BILLING_COLUMNS } from '../rental.sql';

const eb = aliased<{ c: 'contracts' }>();

const ITS_RENTALS = eb.selectFrom('rentals as r').whereRef('r.contract_id', '=', 'c.id');

const RENTALS = ITS_RENTALS.leftJoin('machines as m', 'm.id', 'r.machine_id')
  .select(BILLING_COLUMNS)
  .select(({ fn }) => fn.coalesce('m.name', 'r.machine_name').as('machineName'))
  .orderBy('r.seq');

const BILLS = eb
  .selectFrom('contract_bills as cb')
  .innerJoin('invoices as i', 'i.id', 'cb.invoice_id')
  .select(CLAIM_COLUMNS)
  .select(({ selectFrom }) => [
    'cb.is_reissue as isReissue',
    'cb.voided_after as voidedAfter',
    'i.number',
    'i.state',
    'i.issued_on as issuedOn',
    'i.lines',
    jsonArrayFrom(
      selectFrom('invoice_entries as e')
        .select(['e.kind', 'e.amount', 'e.tax', 'e.deposit'])
        .whereRef('e.invoice_id', '=', 'i.id')
        .where('e.kind', 'in', oneOf(['credit', 'deposit_kept']))
        .orderBy('e.position'),
    ).as('credits'),
  ])
  .whereRef('cb.contract_id', '=', 'c.id')
  .orderBy('cb.position');

const EARNINGS = ITS_RENTALS.innerJoin('hire_earnings as h', 'h.rental_id', 'r.id').select([
  'h.invoice_id as invoiceId',
  'h.rental_id as rentalId',
  'h.date',
  'h.amount',
]);

// One statement, so that it is all of one moment.
const BILLED_CONTRACTS = qb
  .selectFrom('contracts as c')
  .select(CONTRACT_COLUMNS)
  .select([
    jsonArrayFrom(RENTALS).as('rentals'),
    jsonArrayFrom(BILLS).as('bills'),
    jsonArrayFrom(EARNINGS).as('earnings'),
    arrayOf(ITS_RENTALS.select('r.id').where('r.offer_closed', 'is', true)).as('closedOffers'),
  ]);

const BY_ID = compileOnce((p: Params<{ id: string }>) => BILLED_CONTRACTS.where('c.id', '=', p.id));

const BY_IDS = compileOnce((p: Params<{ ids: string[] }>) =>
  BILLED_CONTRACTS.where('c.id', '=', anyOf(p.ids)),
);

/** A contract with all that its billing follows from, and what was last derived from that. */
export type BilledContractRow = RowOf<typeof BILLED_CONTRACTS>;

@Injectable()
export class BilledContractsRepository {
  constructor(private readonly db: Database) {}

  /** The lock is a statement of its own, so that the reading sees whatever it waited for. */
  async lock(id: string): Promise<BilledContractRow> {
    await this.db.run(LOCK_CONTRACT({ id }));
    return this.read(id);
  }

  read(id: string): Promise<BilledContractRow> {
    return this.db.one(BY_ID({ id }));
  }

  async lockOfBills(invoiceIds: string[]): Promise<BilledContractRow[]> {
    const billed = qb
      .selectFrom('contract_bills')
      .select('contract_id')
      .where('invoice_id', '=', anyOf(invoiceIds));
    const locked = await this.db.rows(lockContracts(billed));
    const [first, second] = locked;
    // For one contract, the usual case, the statement keeps its plan.
    return this.db.rows(
      first && !second ? BY_ID(first) : BY_IDS({ ids: locked.map(({ id }) => id) }),
    );
  }

  /** Walks every contract of every business. */
  async *all(): AsyncGenerator<BilledContractRow> {
    const first = BILLED_CONTRACTS.orderBy('c.id').limit(200);
    let page = await this.db.rows(first);
    for (let last = page.at(-1); last; last = page.at(-1)) {
      yield* page;
      page = await this.db.rows(first.where('c.id', '>', last.id));
    }
  }

  async contractOf(invoiceId: string): Promise<string> {
    const bill = qb
      .selectFrom('contract_bills')
      .select('contract_id')
      .where('invoice_id', '=', invoiceId);
    return (await this.db.one(bill)).contract_id;
  }

  lockInvoices(contractId: string): Promise<void> {
    const bills = qb
      .selectFrom('contract_bills')
      .select('invoice_id')
      .where('contract_id', '=', contractId);
    return this.db.run(
      qb
        .selectFrom('invoices')
        .select('id')
        .where('id', 'in', bills)
        .orderBy('seq')
        .forNoKeyUpdate(),
    );
  }

  addBill(
    billedContract: BilledContractRow,
    invoiceId: string,
    claim: Claim,
    isReissue: boolean,
  ): Promise<void> {
    return this.db.run(
      qb.insertInto('contract_bills').values({
        invoice_id: invoiceId,
        contract_id: billedContract.id,
        position: billedContract.bills.length + 1,
        through: claim.through,
        hire: json(claim.hire.map((part) => ({ ...part, credited: 0 }))),
        rental_ids: claim.hire.filter(({ amount }) => amount > 0).map(({ rentalId }) => rentalId),
        charge_ids: claim.chargeIds,
        with_deposit: claim.withDeposit,
        is_reissue: isReissue,
      }),
    );
  }

  noteVoid(billedContract: BilledContractRow, invoiceId: string): Promise<void> {
    return this.updateBill(invoiceId, { voided_after: billedContract.bills.length });
  }

  noteCredits(invoiceId: string, hire: InvoicedBill['hire']): Promise<void> {
    return this.updateBill(invoiceId, { hire: json(hire) });
  }

  async saveEarnings(
    { businessId, rentals }: BilledContractRow,
    earnings: Earning[],
  ): Promise<void> {
    const machines = new Map(rentals.map(({ id, machineId }) => [id, machineId]));
    await this.db.run(
      qb.deleteFrom('hire_earnings').where('rental_id', '=', anyOf([...machines.keys()])),
    );
    if (earnings.length === 0) return;
    const rows = earnings.map(({ rentalId, invoiceId, date, amount }) => ({
      rental_id: rentalId,
      invoice_id: invoiceId,
      business_id: businessId,
      machine_id: machines.get(rentalId) ?? null,
      date,
      amount,
    }));
    await this.db.run(insertMany('hire_earnings', rows));
  }

  private updateBill(invoiceId: string, changes: Changes<'contract_bills'>): Promise<void> {
    return this.db.run(
      qb.updateTable('contract_bills').set(changes).where('invoice_id', '=', invoiceId),
    );
  }
}
