import { Injectable } from '@nestjs/common';
import {
  billingDayProblems,
  billsFor,
  billThroughDay,
  closingBill,
  dueBillingDay,
  formatMoney,
  hireOf,
  isContractFinished,
  liveBills,
  rentalRefusal,
  sumOf,
  type BillContractsRequest,
  type Day,
  type DraftedBills,
  type Invoice,
  type Money,
  type WorkedOutBill,
} from '@rigyard/core';
import { InvoiceDraftsService } from '../../billing/invoices/invoice-drafts.service';
import { InvoicesService } from '../../billing/invoices/invoices.service';
import type { BusinessContext } from '../../common/access/actor';
import { invalid, wrongState } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { readInBatches } from '../../common/turns/batches';
import { Slices } from '../../common/turns/slices';
import type { Touched } from '../../common/turns/undo.repository';
import { requireAsShown } from '../../common/writes/shown';
import { ContractLocks } from '../contracts/contract-locks.service';
import { ContractsRepository } from '../contracts/contracts.repository';
import { BilledContractsRepository, type BilledContractRow } from './billed-contracts.repository';
import { HireFiguresService } from './hire-figures.service';

const NOTHING_LEFT = 'Nothing is left to bill.';

/** Undoing a bill takes its draft, and its number, with it. */
const WRITTEN_BY_A_BILL: Touched = {
  // Not whole rows: a rating, or a warning that it is overdue, may mark a rental meanwhile.
  rentals: [
    'contract_id',
    'id',
    'state',
    'timeline',
    'to_bill',
    'over_billed',
    'credit_offer',
    'to_invoice',
    'due_to_bill_on',
  ],
  contract_bills: 'contract_id',
};

const dueBillOf = (billedContract: BilledContractRow, today: Day): WorkedOutBill | undefined =>
  billThroughDay(billedContract, dueBillingDay(billedContract, today), today);

const requireTotalAsShown = (billTotal: Money, currency: string): Promise<void> =>
  requireAsShown(
    () => ({ billTotal }),
    () => `The amount to bill is now ${formatMoney(billTotal, currency)}.`,
  );

function noteOf({ origin, number, reference, site }: BilledContractRow): string {
  const lines = [
    origin === 'counter' && `Contract ${number}`,
    reference && `Order number: ${reference}`,
    site && `Site: ${site}`,
  ];
  return lines.filter(Boolean).join('\n');
}

/** Makes a contract's drafts. */
@Injectable()
export class BillsService {
  constructor(
    private readonly billedContracts: BilledContractsRepository,
    private readonly contracts: ContractsRepository,
    private readonly locks: ContractLocks,
    private readonly hireFigures: HireFiguresService,
    private readonly drafts: InvoiceDraftsService,
    private readonly invoices: InvoicesService,
    private readonly slices: Slices,
    private readonly clock: Clock,
  ) {}

  async billThrough(business: BusinessContext, contractId: string, through: Day): Promise<Invoice> {
    const billedContract = await this.lock(contractId);
    const today = this.clock.today(business.timeZone);
    if (billedContract.rentals.some(({ state }) => state === 'requested')) {
      throw wrongState(rentalRefusal('generateInvoice', 'requested'));
    }
    if (isContractFinished(billedContract) && !closingBill(billedContract, today))
      throw wrongState(NOTHING_LEFT);
    const problems = billingDayProblems(billedContract, through, today);
    if (problems) throw invalid(problems);
    const bill = billThroughDay(billedContract, through, today);
    if (!bill) throw wrongState('Nothing is left to bill through that day.');
    await requireTotalAsShown(bill.total, billedContract.currency);
    return this.draft(billedContract, bill);
  }

  /** Bills what is left, or else gives the newest bill. */
  async generate(
    business: BusinessContext,
    contractId: string,
    rentalId: string,
  ): Promise<Invoice> {
    const billedContract = await this.lock(contractId);
    const due = dueBillOf(billedContract, this.clock.today(business.timeZone));
    if (due) return this.draft(billedContract, due);
    const newest =
      billsFor(billedContract, hireOf(billedContract, rentalId)).at(-1) ??
      liveBills(billedContract).at(-1);
    if (!newest) throw wrongState(NOTHING_LEFT);
    return this.invoices.get(newest.invoiceId);
  }

  async billMany(business: BusinessContext, request: BillContractsRequest): Promise<DraftedBills> {
    const ids = request.contracts.map(({ contractId }) => contractId);
    const known = await this.contracts.lockCustomersOf(business.id, { ids });
    const stray = ids.findIndex((id) => !known.includes(id));
    if (stray >= 0)
      throw invalid({ [`contracts.${stray}.contractId`]: 'Choose a contract of this business.' });
    const today = this.clock.today(business.timeZone);
    const due = await readInBatches([...new Set(ids)], async (batch) => {
      const contracts: BilledContractRow[] = [];
      for (const id of batch) contracts.push(await this.billedContracts.lock(id));
      return contracts.flatMap((contract) => {
        const bill = dueBillOf(contract, today);
        return bill ? { ...contract, bill } : [];
      });
    });
    await requireTotalAsShown(sumOf(due.map(({ bill }) => bill.total)), business.currency);
    const invoices: DraftedBills['invoices'] = [];
    await this.slices.save({ touched: WRITTEN_BY_A_BILL }, due, async (slice) => {
      for (const contract of slice) {
        const { id, number, customerName, total } = await this.draft(contract, contract.bill);
        invoices.push({ id, number, customerName, total, contractId: contract.id });
      }
    });
    return { invoices };
  }

  /** After a return or a cancellation, with the customer locked. */
  async closeIfFinished(contractId: string, today: Day): Promise<void> {
    const billedContract = await this.billedContracts.lock(contractId);
    const bill = closingBill(billedContract, today);
    await requireTotalAsShown(bill?.total ?? 0, billedContract.currency);
    await (bill ? this.draft(billedContract, bill) : this.hireFigures.refresh(contractId));
  }

  private async lock(contractId: string): Promise<BilledContractRow> {
    await this.locks.lockCustomerOf(contractId);
    return this.billedContracts.lock(contractId);
  }

  private async draft(billedContract: BilledContractRow, bill: WorkedOutBill): Promise<Invoice> {
    const newest = billedContract.bills.at(-1);
    const charged = bill.hire.find(({ amount }) => amount > 0);
    const invoice = await this.drafts.createFor(
      {
        businessId: billedContract.businessId,
        sourceType: 'rental',
        sourceId: charged?.rentalId ?? billedContract.rentals[0]?.id ?? billedContract.id,
        currency: billedContract.currency,
        taxRatePct: billedContract.taxRatePct,
        customerId: billedContract.customerId,
        lines: bill.lines,
        note: noteOf(billedContract),
      },
      newest?.state === 'void' && newest.through === bill.through ? newest.invoiceId : null,
    );
    await this.billedContracts.addBill(billedContract, invoice.id, bill, false);
    await this.hireFigures.refresh(billedContract.id);
    return invoice;
  }
}
