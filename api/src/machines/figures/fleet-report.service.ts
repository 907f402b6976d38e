import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  earlierOf,
  FLEET_MEASURE_LABELS as LABELS,
  FLEET_REPORT_ROWS,
  fleetFiguresOf,
  MACHINE_CATEGORY_LABELS,
  wasInFleet,
  type FleetReportQuery,
  type FleetReportRow,
  type Page,
  type PeriodQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { figure, listAsCsv, type Columns } from '../../common/list-as-csv';
import { pageOf, windowOf } from '../../common/paging';
import { checkPeriod } from '../../common/period';
import { EARLIEST_DAY, FiguresRepository, type FleetRow } from './figures.repository';

const toReportRow = (row: FleetRow): FleetReportRow => ({
  machineId: row.machineId,
  name: row.name,
  unitNumber: row.unitNumber,
  kind: row.typeName || MACHINE_CATEGORY_LABELS[row.category],
  ...fleetFiguresOf([row]),
});

const columnsIn = (currency: string): Columns<FleetReportRow> => ({
  'Unit number': (row) => row.unitNumber,
  Name: (row) => row.name,
  Type: (row) => row.kind,
  'Days in fleet': (row) => row.daysInFleet,
  [LABELS.daysRented]: (row) => row.daysRented,
  [`${LABELS.utilisationPct} %`]: (row) => row.utilisationPct,
  [LABELS.workshopDays]: (row) => row.workshopDays,
  [LABELS.hireBilled]: (row) => figure(row.hireBilled, currency),
  [LABELS.maintenanceCost]: (row) => figure(row.maintenanceCost, currency),
  'Hire billed to date': (row) => figure(row.hireToDate, currency),
  'Purchase price': (row) => row.purchasePrice && figure(row.purchasePrice, currency),
  [`${LABELS.earnedBackPct} %`]: (row) => row.earnedBackPct,
});

/** Which machines pay. */
@Injectable()
export class FleetReportService {
  constructor(
    private readonly figures: FiguresRepository,
    private readonly clock: Clock,
  ) {}

  async page(business: BusinessContext, query: FleetReportQuery): Promise<Page<FleetReportRow>> {
    checkPeriod(query);
    const today = this.clock.today(business.timeZone);
    const { from = EARLIEST_DAY, to = today, limit = FLEET_REPORT_ROWS, cursor } = query;
    const window = windowOf({ limit, cursor }, 'whole');
    const period = { from, to: earlierOf(to, today) };
    const rows = await this.figures.fleet(business.id, period, window.after?.[0] ?? 0, window.take);
    const { items, nextCursor } = pageOf(
      rows,
      window,
      ({ seq }): [number] => [seq],
      (row) => row,
    );
    const shown = items.filter((row) => row.status !== 'archived' || wasInFleet(row));
    return { items: shown.map(toReportRow), nextCursor };
  }

  csv(business: BusinessContext, period: PeriodQuery): Promise<StreamableFile> {
    return listAsCsv('fleet-report.csv', columnsIn(business.currency), (paging) =>
      this.page(business, { ...period, ...paging }),
    );
  }
}
