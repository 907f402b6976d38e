import { Injectable } from '@nestjs/common';
import {
  creditOffersOf,
  formatMoney,
  hireOf,
  type OfferedCredit,
  type OfferedCredits,
  type Rental,
  type TakeCreditOfferRequest,
} from '@rigyard/core';
import { InvoicesService } from '../../billing/invoices/invoices.service';
import { CreditsService } from '../../billing/payments/credits.service';
import type { BusinessActor } from '../../common/access/actor';
import { wrongState } from '../../common/api-error';
import { requireAsShown } from '../../common/writes/shown';
import { ContractLocks } from '../contracts/contract-locks.service';
import { RentalsRepository } from '../rentals.repository';
import { RentalsService } from '../rentals.service';
import { BooksRepository, type Books } from './books.repository';
import { StandingService } from './standing.service';

const describeChange = ({ creditOffer, owed, currency }: Rental): string =>
  `The credit is now ${formatMoney(creditOffer, currency)} before tax, and ${formatMoney(owed, currency)} is owed.`;

/** Giving back what a rental was billed beyond its price, or deciding not to. */
@Injectable()
export class CreditOffersService {
  constructor(
    private readonly books: BooksRepository,
    private readonly repository: RentalsRepository,
    private readonly rentals: RentalsService,
    private readonly locks: ContractLocks,
    private readonly standing: StandingService,
    private readonly credits: CreditsService,
    private readonly invoices: InvoicesService,
  ) {}

  async get(actor: BusinessActor, id: string): Promise<OfferedCredits> {
    const books = await this.books.read((await this.rentals.get(actor, id)).contractId);
    const credits: OfferedCredits['credits'] = [];
    for (const { invoiceId, amount } of creditOffersOf(books).get(id) ?? [])
      credits.push({ invoice: await this.invoices.get(invoiceId), amount });
    return { credits };
  }

  async take(actor: BusinessActor, id: string, request: TakeCreditOfferRequest): Promise<Rental> {
    const { books, offer } = await this.close(actor, id);
    const { first } = hireOf(books, id);
    const reason = request.reason || `${first.machineName} was billed beyond its price.`;
    for (const { invoiceId, hire } of books.bills) {
      const amount = offer.find((credit) => credit.invoiceId === invoiceId)?.amount;
      if (!amount) continue;
      await this.books.noteCredits(
        invoiceId,
        hire.map((part) => (part.rentalId === first.id ? { ...part, credited: amount } : part)),
      );
      await this.credits.credit(actor, invoiceId, { ...request, amount, reason });
    }
    return this.rentals.get(actor, id);
  }

  async dismiss(actor: BusinessActor, id: string): Promise<Rental> {
    const { books } = await this.close(actor, id);
    await this.standing.refresh(books.id);
    return this.rentals.get(actor, id);
  }

  private async close(
    actor: BusinessActor,
    id: string,
  ): Promise<{ books: Books; offer: OfferedCredit[] }> {
    const { contractId } = await this.rentals.get(actor, id);
    await this.locks.lockCustomerOf(contractId);
    await this.books.lockInvoices(contractId);
    const books = await this.books.lock(contractId);
    const offer = creditOffersOf(books).get(id) ?? [];
    if (offer.length === 0) throw wrongState('No credit is on offer for this rental.');
    await requireAsShown(() => this.rentals.get(actor, id), describeChange);
    await this.repository.update(id, { offerClosed: true });
    return { books, offer };
  }
}
