import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  earlierOf,
  FLEET_MEASURE_LABELS as LABELS,
  FLEET_REPORT_ROWS,
  fleetFiguresOf,
  MACHINE_CATEGORY_LABELS,
  moneyToText,
  wasInFleet,
  type FleetReportQuery,
  type FleetReportRow,
  type Money,
  type Page,
  type PeriodQuery,
} from '@rigyard/core';
import { checkPeriod } from '../../billing/ledger-scope';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { csvFile, Figure, type CsvRow } from '../../common/csv';
import { pageOf, windowOf } from '../../common/paging';
import { EARLIEST_DAY, FiguresRepository, type FleetRow } from './figures.repository';

const toReportRow = (row: FleetRow): FleetReportRow => ({
  machineId: row.machineId,
  name: row.name,
  unitNumber: row.unitNumber,
  kind: row.typeName || MACHINE_CATEGORY_LABELS[row.category],
  ...fleetFiguresOf([row]),
});

type Cell = (row: FleetReportRow, money: (amount: Money) => Figure) => CsvRow[number];

const CELLS: Record<string, Cell> = {
  'Unit number': (row) => row.unitNumber,
  Name: (row) => row.name,
  Type: (row) => row.kind,
  'Days in fleet': (row) => row.daysInFleet,
  [LABELS.daysRented]: (row) => row.daysRented,
  [`${LABELS.utilisationPct} %`]: (row) => row.utilisationPct,
  [LABELS.workshopDays]: (row) => row.workshopDays,
  [LABELS.hireBilled]: (row, money) => money(row.hireBilled),
  [LABELS.maintenanceCost]: (row, money) => money(row.maintenanceCost),
  'Hire billed to date': (row, money) => money(row.hireToDate),
  'Purchase price': (row, money) => row.purchasePrice && money(row.purchasePrice),
  [`${LABELS.earnedBackPct} %`]: (row) => row.earnedBackPct,
};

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

  csv(business: BusinessContext, period: PeriodQuery): StreamableFile {
    checkPeriod(period);
    return csvFile('fleet-report.csv', Object.keys(CELLS), this.batches(business, period));
  }

  private async *batches(business: BusinessContext, period: PeriodQuery): AsyncGenerator<CsvRow[]> {
    const money = (amount: Money): Figure => new Figure(moneyToText(amount, business.currency));
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await this.page(business, { ...period, cursor });
      yield items.map((row) => Object.values(CELLS).map((cell) => cell(row, money)));
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
}
