import { Injectable } from '@nestjs/common';
import {
  serialKey,
  type Machine,
  type MachineHints,
  type MachineHintsQuery,
  type MachineListQuery,
  type Page,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { checkPeriod } from '../../common/period';
import { toMachine } from '../machine.mapper';
import { MACHINE_KEYS, MachineListRepository } from './machine-list.repository';

@Injectable()
export class MachineListService {
  constructor(
    private readonly list: MachineListRepository,
    private readonly clock: Clock,
  ) {}

  page(business: BusinessContext, query: MachineListQuery): Promise<Page<Machine>> {
    checkPeriod({ from: query.freeFrom, to: query.freeTo }, 'freeTo');
    const today = (): string => this.clock.today(business.timeZone);
    return MACHINE_KEYS.searchedPage(
      query,
      (slice) => this.list.page({ ...query, businessId: business.id, today }, slice),
      (row) => toMachine(row, business.currency),
    );
  }

  hints(businessId: string, { serial = '', exceptId }: MachineHintsQuery): Promise<MachineHints> {
    return this.list.hints(businessId, serialKey(serial), exceptId ?? null);
  }
}
