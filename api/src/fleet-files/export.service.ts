import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  fieldsHiddenFrom,
  IMPORT_FIELD_LABELS,
  type ImportField,
  type Machine,
  type Money,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { csvFile, type CsvRow } from '../common/csv';
import { figure, listAsCsv, type Columns } from '../common/list-as-csv';
import { MachineListService } from '../machines/fleet/machine-list.service';

const yesOrNo = (flag: boolean): string => (flag ? 'yes' : 'no');

const amount = (value: Money | null | undefined, currency: string): CsvRow[number] =>
  value == null ? null : figure(value, currency);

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

@Injectable()
export class ExportService {
  constructor(private readonly list: MachineListService) {}

  fleet({ business, role }: BusinessActor): Promise<StreamableFile> {
    const columns: Columns<Machine> = Object.fromEntries(
      fieldsBut(fieldsHiddenFrom(role)).map((field) => [IMPORT_FIELD_LABELS[field], CELLS[field]]),
    );
    // Oldest first, so that importing the file gives the same order.
    return listAsCsv('machines.csv', columns, (paging) =>
      this.list.page(business, { status: 'all', direction: 'asc', ...paging }),
    );
  }

  /** The form's own fields, and no example row that could be imported by mistake. */
  template(): StreamableFile {
    const headings = fieldsBut(NOT_ON_THE_FORM).map((field) => IMPORT_FIELD_LABELS[field]);
    return csvFile('machines-template.csv', headings, []);
  }
}
