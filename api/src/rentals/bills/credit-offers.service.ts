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
import { BilledContractsRepository, type BilledContractRow } from './billed-contracts.repository';
import { HireFiguresService } from './hire-figures.service';

const describeChange = ({ creditOffer, owed, currency }: Rental): string =>
  `The credit is now ${formatMoney(creditOffer, currency)} before tax, and ${formatMoney(owed, currency)} is owed.`;

/** Giving back what a rental was billed beyond its price, or deciding not to. */
@Injectable()
export class CreditOffersService {
  constructor(
    private readonly billedContracts: BilledContractsRepository,
    private readonly repository: RentalsRepository,
    private readonly rentals: RentalsService,
    private readonly locks: ContractLocks,
    private readonly hireFigures: HireFiguresService,
    private readonly credits: CreditsService,
    private readonly invoices: InvoicesService,
  ) {}

  async get(actor: BusinessActor, id: string): Promise<OfferedCredits> {
    const billedContract = await this.billedContracts.read(
      (await this.rentals.get(actor, id)).contractId,
    );
    const credits: OfferedCredits['credits'] = [];
    for (const { invoiceId, amount } of creditOffersOf(billedContract).get(id) ?? [])
      credits.push({ invoice: await this.invoices.get(invoiceId), amount });
    return { credits };
  }

  async take(actor: BusinessActor, id: string, request: TakeCreditOfferRequest): Promise<Rental> {
    const { billedContract, offer } = await this.close(actor, id);
    const { first } = hireOf(billedContract, id);
    const reason = request.reason || `${first.machineName} was billed beyond its price.`;
    for (const { invoiceId, hire } of billedContract.bills) {
      const amount = offer.find((credit) => credit.invoiceId === invoiceId)?.amount;
      if (!amount) continue;
      await this.billedContracts.noteCredits(
        invoiceId,
        hire.map((part) => (part.rentalId === first.id ? { ...part, credited: amount } : part)),
      );
      await this.credits.credit(actor, invoiceId, { ...request, amount, reason });
    }
    return this.rentals.get(actor, id);
  }

  async dismiss(actor: BusinessActor, id: string): Promise<Rental> {
    const { billedContract } = await this.close(actor, id);
    await this.hireFigures.refresh(billedContract.id);
    return this.rentals.get(actor, id);
  }

  private async close(
    actor: BusinessActor,
    id: string,
  ): Promise<{ billedContract: BilledContractRow; offer: OfferedCredit[] }> {
    const { contractId } = await this.rentals.get(actor, id);
    await this.locks.lockCustomerOf(contractId);
    await this.billedContracts.lockInvoices(contractId);
    const billedContract = await this.billedContracts.lock(contractId);
    const offer = creditOffersOf(billedContract).get(id) ?? [];
    if (offer.length === 0) throw wrongState('No credit is on offer for this rental.');
    await requireAsShown(() => this.rentals.get(actor, id), describeChange);
    await this.repository.update(id, { offerClosed: true });
    return { billedContract, offer };
  }
}
