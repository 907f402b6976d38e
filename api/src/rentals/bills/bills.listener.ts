import { Injectable } from '@nestjs/common';
import { BillReissued, BillReissuing, BillsMoved } from '../../billing/billing.events';
import { notFound, wrongState } from '../../common/api-error';
import { Events } from '../../common/events';
import { BooksRepository, type Books } from './books.repository';
import { StandingService } from './standing.service';

/** What a change to an invoice does to its contract. */
@Injectable()
export class BillsListener {
  constructor(
    private readonly books: BooksRepository,
    private readonly standing: StandingService,
    events: Events,
  ) {
    events.on(BillsMoved, (event) => this.follow(event));
    events.on(BillReissuing, (event) => this.requireUnclaimed(event));
    events.on(BillReissued, (event) => this.claimAgain(event));
  }

  private async follow({ bills }: BillsMoved): Promise<void> {
    for (const { id, state } of bills) {
      if (state === 'void') await this.books.noteVoid((await this.lock(id)).books, id);
    }
    await this.standing.keep(await this.books.lockOfBills(bills.map(({ id }) => id)));
  }

  private async requireUnclaimed({ voidId, replacementId }: BillReissuing): Promise<void> {
    const { books, bill } = await this.lock(voidId);
    if (books.bills.some(({ invoiceId, isReissue }) => isReissue && invoiceId === replacementId))
      return;
    const since = books.bills.slice(bill.voidedAfter ?? 0).find(({ state }) => state !== 'void');
    if (since) {
      throw wrongState(
        `${since.number} has been made since this invoice was voided, so it cannot be reissued. Bill the contract instead.`,
      );
    }
    if (!bill.chargeIds.every((claimed) => books.charges.some(({ id }) => id === claimed))) {
      throw wrongState(
        'Its charges have changed since this invoice was voided. Bill the contract instead.',
      );
    }
  }

  private async claimAgain({ voidId, draftId }: BillReissued): Promise<void> {
    const { books, bill } = await this.lock(voidId);
    await this.books.addBill(books, draftId, bill, true);
    await this.standing.refresh(books.id);
  }

  private async lock(id: string): Promise<{ books: Books; bill: Books['bills'][number] }> {
    const books = await this.books.lock(await this.books.contractOf(id));
    const bill = books.bills.find(({ invoiceId }) => invoiceId === id);
    if (!bill) throw notFound('bill');
    return { books, bill };
  }
}
