import { Injectable } from '@nestjs/common';
import { BillReissued, BillReissuing, BillsMoved } from '../../billing/billing.events';
import { notFound, wrongState } from '../../common/api-error';
import { Events } from '../../common/events';
import { BilledContractsRepository, type BilledContractRow } from './billed-contracts.repository';
import { HireFiguresService } from './hire-figures.service';

/** What a change to an invoice does to its contract. */
@Injectable()
export class BillsListener {
  constructor(
    private readonly billedContracts: BilledContractsRepository,
    private readonly hireFigures: HireFiguresService,
    events: Events,
  ) {
    events.on(BillsMoved, (event) => this.follow(event));
    events.on(BillReissuing, (event) => this.requireUnclaimed(event));
    events.on(BillReissued, (event) => this.claimAgain(event));
  }

  private async follow({ bills }: BillsMoved): Promise<void> {
    for (const { id, state } of bills) {
      if (state === 'void')
        await this.billedContracts.noteVoid((await this.lock(id)).billedContract, id);
    }
    await this.hireFigures.keep(await this.billedContracts.lockOfBills(bills.map(({ id }) => id)));
  }

  private async requireUnclaimed({ voidId, replacementId }: BillReissuing): Promise<void> {
    const { billedContract, bill } = await this.lock(voidId);
    if (
      billedContract.bills.some(
        ({ invoiceId, isReissue }) => isReissue && invoiceId === replacementId,
      )
    )
      return;
    const since = billedContract.bills
      .slice(bill.voidedAfter ?? 0)
      .find(({ state }) => state !== 'void');
    if (since) {
      throw wrongState(
        `${since.number} has been made since this invoice was voided, so it cannot be reissued. Bill the contract instead.`,
      );
    }
    if (
      !bill.chargeIds.every((claimed) => billedContract.charges.some(({ id }) => id === claimed))
    ) {
      throw wrongState(
        'Its charges have changed since this invoice was voided. Bill the contract instead.',
      );
    }
  }

  private async claimAgain({ voidId, draftId }: BillReissued): Promise<void> {
    const { billedContract, bill } = await this.lock(voidId);
    await this.billedContracts.addBill(billedContract, draftId, bill, true);
    await this.hireFigures.refresh(billedContract.id);
  }

  private async lock(
    id: string,
  ): Promise<{ billedContract: BilledContractRow; bill: BilledContractRow['bills'][number] }> {
    const billedContract = await this.billedContracts.lock(
      await this.billedContracts.contractOf(id),
    );
    const bill = billedContract.bills.find(({ invoiceId }) => invoiceId === id);
    if (!bill) throw notFound('bill');
    return { billedContract, bill };
  }
}
