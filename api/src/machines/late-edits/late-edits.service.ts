import { Injectable } from '@nestjs/common';
import {
  countOf,
  formatMoney,
  isAmount,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  restateAmounts,
  type DeleteQuery,
  type Machine,
} from '@rigyard/core';
import { invalid } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { LateEditsRepository } from './late-edits.repository';
import { refuseIfChangedSince } from './merge-edit';

/** For edits that waited on a device, while the business went on. */
@Injectable()
export class LateEditsService {
  constructor(
    private readonly repository: LateEditsRepository,
    private readonly businessLocks: BusinessLocks,
  ) {}

  /** The request with its amounts in the business's currency. Call it before locking a machine. */
  async inOwnCurrency<Request extends { currency?: string; base?: object }>(
    businessId: string,
    { currency: from, ...request }: Request,
  ): Promise<Omit<Request, 'currency'>> {
    if (!from) return request;
    const { currency: to } = await this.businessLocks.shared(businessId);
    const restated = restateAmounts(request, from, to);
    for (const [field, value] of Object.entries(restated)) {
      if (isAmount(field) && Number(value) > LIMITS.amount) {
        throw invalid({ [field]: OVER_AMOUNT_LIMIT });
      }
    }
    return request.base ? { ...restated, base: restateAmounts(request.base, from, to) } : restated;
  }

  async refuseUnseenDeletion(machine: Machine, query: DeleteQuery): Promise<void> {
    if (!query.unchangedSince) return;
    const { records, cost, orders } = await this.repository.workSince(
      machine.id,
      query.unchangedSince,
    );
    const work = [
      records &&
        `${countOf(records, 'maintenance record')} (${formatMoney(cost, machine.currency)})`,
      orders && countOf(orders, 'work order'),
    ].filter(Boolean);
    const loss = work.length > 0 ? ` New work would go with it: ${work.join(' and ')}.` : '';
    refuseIfChangedSince(machine, query, `This machine has changed since you saw it.${loss}`);
  }
}
