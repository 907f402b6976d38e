import { LIMITS } from '../common/limits';
import { PageQuery } from '../common/paging';
import { IsFlag, IsId, IsWhole } from '../models';
import { MACHINE_FIELD_LABELS, type Machine } from './machine';

const {
  pin: _pin,
  unitNumber: _unit,
  typeName: _type,
  weeklyRate: _weekly,
  monthlyRate: _monthly,
  description: _description,
  notes: _notes,
  purchasedOn: _purchasedOn,
  purchasePrice: _price,
  ...FORM_LABELS
} = MACHINE_FIELD_LABELS;

/** What a column can be read as, with the heading that the export gives it. */
export const IMPORT_FIELD_LABELS = {
  ...FORM_LABELS,
  readOn: 'Meter read on',
  latitude: 'Latitude',
  longitude: 'Longitude',
  archived: 'Archived',
};
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export class ImportQuery {
  @IsFlag({ optional: true })
  preview?: boolean;

  /** Cuts each list of the answer to this length. The counts stay whole. */
  @IsWhole({ min: 1, max: LIMITS.importRows, optional: true })
  show?: number;
}

export interface ImportColumn {
  heading: string;
  /** Null when the column was ignored. */
  field: ImportField | null;
  /** Its first filled cell. */
  example: string;
}

/** `row` is the row's number as the spreadsheet shows it. */
export interface RowNote {
  row: number;
  message: string;
}

export interface ImportResult {
  saved: boolean;
  /** The new machines: those saved, or those that would be. */
  machines: Machine[];
  /** With any of these, nothing is saved. */
  problems: RowNote[];
  /** Rows left out because the fleet already has that machine. */
  skipped: RowNote[];
  /** Rows that import, with something to check. */
  warnings: RowNote[];
  columns: ImportColumn[];
  counts: Record<'machines' | 'problems' | 'skipped' | 'warnings', number>;
}

export class LabelQuery extends PageQuery {
  /** Left out, it means every machine that is not archived. */
  @IsId({ optional: true })
  machineId?: string;
}

export interface MachineLabel extends Pick<
  Machine,
  'id' | 'name' | 'make' | 'model' | 'year' | 'serial'
> {
  /** The address that the code opens. */
  url: string;
  /** An SVG image. */
  qr: string;
}
