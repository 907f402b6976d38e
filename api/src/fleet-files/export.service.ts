import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  fieldsHiddenFrom,
  IMPORT_FIELD_LABELS,
  moneyToText,
  type ImportField,
  type Machine,
  type Money,
} from '@rigyard/core';
import type { BusinessActor, BusinessContext } from '../common/access/actor';
import { csvFile, Figure, type CsvRow } from '../common/csv';
import { MachineListService } from '../machines/fleet/machine-list.service';

const ROWS_A_BATCH = 500;

const yesOrNo = (flag: boolean): string => (flag ? 'yes' : 'no');

const amount = (value: Money | null | undefined, currency: string): Figure | null =>
  value == null ? null : new Figure(moneyToText(value, currency));

// Programs may read columns by their place, so new ones go at the end.
const CELLS: Record<ImportField, (machine: Machine) => CsvRow[number]> = {
  name: ({ name }) => name,
  category: ({ category }) => category,
  make: ({ make }) => make,
  model: ({ model }) => model,
  year: ({ year }) => year,
  serial: ({ serial }) => serial,
  hourMeter: ({ hourMeter, meterReadOn }) => meterReadOn && hourMeter,
  locationText: ({ locationText }) => locationText,
  dailyRate: ({ dailyRate, currency }) => amount(dailyRate, currency),
  deposit: ({ deposit, currency }) => amount(deposit, currency),
  listed: ({ listed }) => yesOrNo(listed),
  readOn: ({ meterReadOn }) => meterReadOn,
  latitude: ({ pin }) => pin && pin.latitude,
  longitude: ({ pin }) => pin && pin.longitude,
  archived: ({ status }) => yesOrNo(status === 'archived'),
  unitNumber: ({ unitNumber }) => unitNumber,
  typeName: ({ typeName }) => typeName,
  weeklyRate: ({ weeklyRate, currency }) => amount(weeklyRate, currency),
  monthlyRate: ({ monthlyRate, currency }) => amount(monthlyRate, currency),
  description: ({ description }) => description,
  notes: ({ notes }) => notes,
  purchasedOn: ({ purchasedOn }) => purchasedOn ?? null,
  purchasePrice: ({ purchasePrice, currency }) => amount(purchasePrice, currency),
};

const FIELDS = Object.keys(CELLS) as ImportField[];
const NOT_ON_THE_FORM: ImportField[] = ['readOn', 'latitude', 'longitude', 'archived'];

const fieldsBut = (leftOut: ImportField[]): ImportField[] =>
  FIELDS.filter((field) => !leftOut.includes(field));

const headingsOf = (fields: ImportField[]): string[] =>
  fields.map((field) => IMPORT_FIELD_LABELS[field]);

@Injectable()
export class ExportService {
  constructor(private readonly list: MachineListService) {}

  fleet({ business, role }: BusinessActor): StreamableFile {
    const fields = fieldsBut(fieldsHiddenFrom(role));
    return csvFile('machines.csv', headingsOf(fields), this.batches(business, fields));
  }

  /** The form's own fields, and no example row that could be imported by mistake. */
  template(): StreamableFile {
    return csvFile('machines-template.csv', headingsOf(fieldsBut(NOT_ON_THE_FORM)), []);
  }

  // Oldest first, so that importing the file gives the same order.
  private async *batches(
    business: BusinessContext,
    fields: ImportField[],
  ): AsyncGenerator<CsvRow[]> {
    let cursor: string | undefined;
    do {
      const page = await this.list.page(business, {
        status: 'all',
        direction: 'asc',
        limit: ROWS_A_BATCH,
        cursor,
      });
      yield page.items.map((machine) => fields.map((field) => CELLS[field](machine)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
