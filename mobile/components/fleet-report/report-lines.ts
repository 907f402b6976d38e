import {
  countOf,
  figuresByKind,
  FLEET_MEASURE_LABELS,
  formatMoney,
  groupThousands,
  machineTitle,
  nameSortKey,
  type FleetFigures,
  type FleetMeasure,
  type FleetReportRow,
  type ListOrder,
  type PeriodQuery,
} from '@rigyard/core';
import type { Column, Table } from '@/components/ui';
import type { Href } from '@/lib/navigation';

type Sort = FleetMeasure | 'name';

/** A machine, or all of one type. */
export interface ReportLine extends FleetFigures {
  id: string;
  title: string;
  detail: string;
  href?: Href;
}

export const machineLines = (rows: FleetReportRow[], mayOpen = false): ReportLine[] =>
  rows.map((row) => ({
    ...row,
    id: row.machineId,
    title: machineTitle(row),
    detail: row.kind,
    href: mayOpen ? `/machines/${row.machineId}` : undefined,
  }));

export const kindLines = (rows: FleetReportRow[], period: PeriodQuery = {}): ReportLine[] =>
  figuresByKind(rows).map(({ kind, count, ...figures }) => ({
    ...figures,
    id: kind,
    title: kind,
    detail: countOf(count, 'machine'),
    href: { pathname: '/machines/report', params: { ...period, kind, view: 'machines' } },
  }));

/** Lines that lack the figure come last either way. */
export function inOrder(lines: ReportLine[], { sort, direction }: ListOrder<Sort>): ReportLine[] {
  const sign = direction === 'asc' ? 1 : -1;
  return lines
    .map((line) => ({
      line,
      key: sort === 'name' ? nameSortKey(line.title) : (line[sort] ?? sign * Infinity),
    }))
    .sort((a, b) => sign * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ line }) => line);
}

export function describeMeasure(
  figures: FleetFigures,
  measure: FleetMeasure,
  currency: string,
): string {
  const value = figures[measure];
  if (value === null) return '–';
  if (measure === 'hireBilled' || measure === 'maintenanceCost')
    return formatMoney(value, currency);
  return measure.endsWith('Pct') ? `${value.toFixed(1)}%` : groupThousands(value);
}

export function reportTable(title: string, currency: string, sort: Sort): Table<ReportLine, Sort> {
  // A phone's row has room for one figure: the one that the list is sorted by.
  const figure = sort === 'name' ? 'hireBilled' : sort;
  const columnOf = (measure: FleetMeasure): Column<ReportLine, Sort> => ({
    title: FLEET_MEASURE_LABELS[measure],
    sort: measure,
    numeric: true,
    place: measure === figure ? 'figure' : undefined,
    text: (line) => describeMeasure(line, measure, currency),
  });
  return {
    label: 'Fleet report',
    hrefOf: ({ href }) => href,
    columns: [
      {
        title,
        place: 'title',
        sort: 'name',
        share: 2.4,
        text: (line) => line.title,
        under: (line) => line.detail,
      },
      ...(figure === 'daysRented' ? [columnOf(figure)] : []),
      {
        ...columnOf('utilisationPct'),
        under: (line) => `${countOf(line.daysRented, 'day')} out`,
        ...(figure !== 'utilisationPct' && {
          place: 'detail',
          inRow: (line) =>
            `Out ${countOf(line.daysRented, 'day')} (${describeMeasure(line, 'utilisationPct', currency)})`,
        }),
      },
      {
        ...columnOf('workshopDays'),
        title: 'Workshop',
        text: (line) => countOf(line.workshopDays, 'day'),
      },
      columnOf('maintenanceCost'),
      {
        ...columnOf('hireBilled'),
        ...(figure !== 'hireBilled' && {
          place: 'detail',
          inRow: (line) => `${formatMoney(line.hireBilled, currency)} billed`,
        }),
      },
      columnOf('earnedBackPct'),
    ],
  };
}
