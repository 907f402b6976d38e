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
import { requireAsShown } from '../../common/writes/shown';
import { ContractLocks } from '../contracts/contract-locks.service';
import { ContractsRepository } from '../contracts/contracts.repository';
import { BooksRepository, type Books } from './books.repository';
import { StandingService } from './standing.service';

const NOTHING_LEFT = 'Nothing is left to bill.';

const requireTotalAsShown = (billTotal: Money, currency: string): Promise<void> =>
  requireAsShown(
    () => ({ billTotal }),
    () => `The amount to bill is now ${formatMoney(billTotal, currency)}.`,
  );

function noteOf({ origin, number, reference, site }: Books): string {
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
    private readonly books: BooksRepository,
    private readonly contracts: ContractsRepository,
    private readonly locks: ContractLocks,
    private readonly standing: StandingService,
    private readonly drafts: InvoiceDraftsService,
    private readonly invoices: InvoicesService,
    private readonly clock: Clock,
  ) {}

  async billThrough(business: BusinessContext, contractId: string, through: Day): Promise<Invoice> {
    const books = await this.lock(contractId);
    const today = this.clock.today(business.timeZone);
    if (books.rentals.some(({ state }) => state === 'requested')) {
      throw wrongState(rentalRefusal('generateInvoice', 'requested'));
    }
    if (isContractFinished(books) && !closingBill(books, today)) throw wrongState(NOTHING_LEFT);
    const problems = billingDayProblems(books, through, today);
    if (problems) throw invalid(problems);
    const bill = billThroughDay(books, through, today);
    if (!bill) throw wrongState('Nothing is left to bill through that day.');
    await requireTotalAsShown(bill.total, books.currency);
    return this.draft(books, bill);
  }

  /** Bills what is left, or else gives the newest bill. */
  async generate(
    business: BusinessContext,
    contractId: string,
    rentalId: string,
  ): Promise<Invoice> {
    const books = await this.lock(contractId);
    const drafted = await this.draftWhatIsDue(books, this.clock.today(business.timeZone));
    if (drafted) return drafted;
    const newest = billsFor(books, hireOf(books, rentalId)).at(-1) ?? liveBills(books).at(-1);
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
    const invoices: DraftedBills['invoices'] = [];
    for (const contractId of ids) {
      const draft = await this.draftWhatIsDue(await this.books.lock(contractId), today);
      if (!draft) continue;
      const { id, number, customerName, total } = draft;
      invoices.push({ id, number, customerName, total, contractId });
    }
    await requireTotalAsShown(sumOf(invoices.map(({ total }) => total)), business.currency);
    return { invoices };
  }

  /** After a return or a cancellation, with the customer locked. */
  async closeIfFinished(contractId: string, today: Day): Promise<void> {
    const books = await this.books.lock(contractId);
    const bill = closingBill(books, today);
    await requireTotalAsShown(bill?.total ?? 0, books.currency);
    await (bill ? this.draft(books, bill) : this.standing.refresh(contractId));
  }

  private async lock(contractId: string): Promise<Books> {
    await this.locks.lockCustomerOf(contractId);
    return this.books.lock(contractId);
  }

  private async draftWhatIsDue(books: Books, today: Day): Promise<Invoice | undefined> {
    const bill = billThroughDay(books, dueBillingDay(books, today), today);
    return bill && this.draft(books, bill);
  }

  private async draft(books: Books, bill: WorkedOutBill): Promise<Invoice> {
    const newest = books.bills.at(-1);
    const charged = bill.hire.find(({ amount }) => amount > 0);
    const invoice = await this.drafts.createFor(
      {
        businessId: books.businessId,
        sourceType: 'rental',
        sourceId: charged?.rentalId ?? books.rentals[0]?.id ?? books.id,
        currency: books.currency,
        taxRatePct: books.taxRatePct,
        customerId: books.customerId,
        lines: bill.lines,
        note: noteOf(books),
      },
      newest?.state === 'void' && newest.through === bill.through ? newest.invoiceId : null,
    );
    await this.books.addBill(books, invoice.id, bill, false);
    await this.standing.refresh(books.id);
    return invoice;
  }
}
