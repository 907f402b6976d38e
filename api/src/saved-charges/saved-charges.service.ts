import { Injectable } from '@nestjs/common';
import {
  can,
  formatMoney,
  MOST_SAVED_CHARGES,
  type CreateSavedChargeRequest,
  type Page,
  type SavedCharge,
  type UpdateSavedChargeRequest,
} from '@rigyard/core';
import type { BusinessActor, BusinessContext } from '../common/access/actor';
import { notFound, wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { requireAsShown, requireCurrencyAsShown } from '../common/writes/shown';
import { SavedChargesRepository } from './saved-charges.repository';

@Injectable()
export class SavedChargesService {
  constructor(
    private readonly charges: SavedChargesRepository,
    private readonly businessLocks: BusinessLocks,
  ) {}

  /** A mechanic gets only the prices that a work order already shows: labour and parts. */
  async list({ business, role }: BusinessActor): Promise<Page<SavedCharge>> {
    const all = await this.charges.all(business.id);
    const items = can(role, 'money.manage') ? all : all.filter(({ kind }) => kind !== 'charge');
    return { items, nextCursor: null };
  }

  async create({ id }: BusinessContext, request: CreateSavedChargeRequest): Promise<SavedCharge> {
    await requireCurrencyAsShown((await this.businessLocks.alone(id)).currency);
    if ((await this.charges.all(id)).length >= MOST_SAVED_CHARGES) {
      throw wrongState(`The limit is ${MOST_SAVED_CHARGES} saved charges. Delete one first.`);
    }
    return this.charges.create(id, request);
  }

  async update(
    business: BusinessContext,
    id: string,
    request: UpdateSavedChargeRequest,
  ): Promise<SavedCharge> {
    const { currency } = await this.businessLocks.alone(business.id);
    const charge = (await this.charges.all(business.id)).find((each) => each.id === id);
    if (!charge) throw notFound('saved charge');
    await requireAsShown(
      () => charge,
      () => `It is now ${charge.description}, at ${formatMoney(charge.unitPrice, currency)}.`,
    );
    return this.charges.update({ ...charge, ...request });
  }

  delete(id: string): Promise<void> {
    return this.charges.delete(id);
  }
}
