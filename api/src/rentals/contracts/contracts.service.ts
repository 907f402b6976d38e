import { Injectable } from '@nestjs/common';
import {
  formatDay,
  formatDayRange,
  formatMoney,
  type Contract,
  type ContractQuery,
  type Day,
  type Page,
  type RentalSide,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { requireAsShown } from '../../common/writes/shown';
import { RentalListRepository } from '../rental-list.repository';
import { sidesOf } from '../rental.mapper';
import { RentalsService } from '../rentals.service';
import {
  CONTRACT_KEYS,
  ContractListRepository,
  type ContractRow,
} from './contract-list.repository';
import { toContract } from './contract.mapper';
import { ContractsRepository } from './contracts.repository';

function describeChange(contract: Contract): string {
  const { number, total, held, currency, today } = contract;
  const holding = held > 0 ? `, with ${formatMoney(held, currency)} held` : '';
  return `It is now ${formatDay(today)}, and ${number} comes to ${formatMoney(total, currency)} for ${formatDayRange(contract)}${holding}.`;
}

@Injectable()
export class ContractsService {
  constructor(
    private readonly repository: ContractsRepository,
    private readonly contracts: ContractListRepository,
    private readonly rentalLists: RentalListRepository,
    private readonly rentals: RentalsService,
    private readonly clock: Clock,
  ) {}

  async get(actor: BusinessActor, id: string): Promise<Contract> {
    const row = await this.contracts.byId(id);
    const today = this.clock.today(actor.business.timeZone);
    const [contract] = await this.whole(row ? [row] : [], sidesOf(actor), today);
    if (!contract?.rentals.length) throw notFound('contract');
    return contract;
  }

  async lockAsShown(actor: BusinessActor, id: string): Promise<Contract> {
    await this.repository.lock(id);
    const contract = await this.get(actor, id);
    await requireAsShown(() => contract, describeChange);
    return contract;
  }

  async list(actor: BusinessActor, query: ContractQuery): Promise<Page<Contract>> {
    const { id, timeZone } = actor.business;
    const today = this.clock.today(timeZone);
    const filter = await this.rentals.forSurvivor(id, query);
    const { items, nextCursor } = await CONTRACT_KEYS.searchedPage(
      query,
      (slice) => this.contracts.page(id, filter, today, slice),
      (row) => row,
    );
    return { items: await this.whole(items, sidesOf(actor), today), nextCursor };
  }

  /** Leaves out one that was deleted since its row was read. */
  private async whole(rows: ContractRow[], sides: RentalSide[], today: Day): Promise<Contract[]> {
    if (rows.length === 0) return [];
    const ids = rows.map(({ id }) => id);
    const [rentals, bills] = [
      await this.rentalLists.ofContracts(ids),
      await this.contracts.billsOf(ids),
    ];
    return rows.flatMap((row) => {
      const isIts = ({ contractId }: { contractId: string }): boolean => contractId === row.id;
      const parts = { rentals: rentals.filter(isIts), bills: bills.filter(isIts) };
      return parts.rentals.length > 0 ? [toContract(row, parts, sides, today)] : [];
    });
  }
}
