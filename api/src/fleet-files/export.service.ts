import { Injectable, type StreamableFile } from '@nestjs/common';
import { IMPORT_FIELD_LABELS, moneyToText, type ImportField, type Machine } from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { csvFile, Figure, type CsvRow } from '../common/csv';
import { MachineListService } from '../machines/fleet/machine-list.service';

const ROWS_A_BATCH = 500;

const yesOrNo = (flag: boolean): string => (flag ? 'yes' : 'no');

const CELLS: Record<ImportField, (machine: Machine) => CsvRow[number]> = {
  name: ({ name }) => name,
  category: ({ category }) => category,
  make: ({ make }) => make,
  model: ({ model }) => model,
  year: ({ year }) => year,
  serial: ({ serial }) => serial,
  hourMeter: ({ hourMeter, meterReadOn }) => meterReadOn && hourMeter,
  locationText: ({ locationText }) => locationText,
  dailyRate: ({ dailyRate, currency }) => new Figure(moneyToText(dailyRate, currency)),
  deposit: ({ deposit, currency }) => new Figure(moneyToText(deposit, currency)),
  listed: ({ listed }) => yesOrNo(listed),
  readOn: ({ meterReadOn }) => meterReadOn,
  latitude: ({ pin }) => pin && pin.latitude,
  longitude: ({ pin }) => pin && pin.longitude,
  archived: ({ status }) => yesOrNo(status === 'archived'),
};

const FIELDS = Object.keys(CELLS) as ImportField[];
const HEADINGS = FIELDS.map((field) => IMPORT_FIELD_LABELS[field]);

@Injectable()
export class ExportService {
  constructor(private readonly list: MachineListService) {}

  fleet(business: BusinessContext): StreamableFile {
    return csvFile('machines.csv', HEADINGS, this.batches(business));
  }

  /** The form's own fields, and no example row that could be imported by mistake. */
  template(): StreamableFile {
    return csvFile('machines-template.csv', HEADINGS.slice(0, FIELDS.indexOf('readOn')), []);
  }

  // Oldest first, so that importing the file gives the same order.
  private async *batches(business: BusinessContext): AsyncGenerator<CsvRow[]> {
    let cursor: string | undefined;
    do {
      const page = await this.list.page(business, {
        status: 'all',
        direction: 'asc',
        limit: ROWS_A_BATCH,
        cursor,
      });
      yield page.items.map((machine) => FIELDS.map((field) => CELLS[field](machine)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
