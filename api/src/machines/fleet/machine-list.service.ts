import { Injectable } from '@nestjs/common';
import {
  nameSortKey,
  serialKey,
  type Machine,
  type MachineHints,
  type MachineHintsQuery,
  type MachineListQuery,
  type Page,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { pageOf, windowOf, type PageWindow } from '../../common/paging';
import { MachineListRepository, type ListKey, type ListRequest } from './machine-list.repository';
import { toMachine, type MachineRow } from '../machine.mapper';

type Sort = ListRequest['sort'];

const SORT_VALUES: Record<Sort, (row: MachineRow) => string | number> = {
  newest: () => 0,
  oldest: () => 0,
  name: ({ name }) => nameSortKey(name),
  hours: ({ meterTenths }) => meterTenths,
  rate: ({ dailyRate }) => dailyRate,
};

@Injectable()
export class MachineListService {
  constructor(
    private readonly list: MachineListRepository,
    private readonly clock: Clock,
  ) {}

  async page(
    business: BusinessContext,
    query: Omit<MachineListQuery, 'sort'> & { sort?: Sort },
  ): Promise<Page<Machine>> {
    const { sort = 'newest' } = query;
    const window: PageWindow<ListKey> =
      sort === 'name' ? windowOf(query, 'text', 'whole') : windowOf(query, 'whole', 'whole');
    const today = (): string => this.clock.today(business.timeZone);
    const rows = await this.list.page({
      ...query,
      ...window,
      businessId: business.id,
      sort,
      today,
    });
    return pageOf(
      rows,
      window,
      (row): ListKey => [SORT_VALUES[sort](row), row.seq],
      (row) => toMachine(row, business.currency),
    );
  }

  hints(businessId: string, { serial = '', exceptId }: MachineHintsQuery): Promise<MachineHints> {
    return this.list.hints(businessId, serialKey(serial), exceptId ?? null);
  }
}
