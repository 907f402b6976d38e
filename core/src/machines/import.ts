import { ImportQuery, type ImportColumn, type RowNote } from '../common/imports';
import { LIMITS } from '../common/limits';
import { PageQuery } from '../common/paging';
import { IsFlag, IsId, IsIds } from '../models';
import { MACHINE_FIELD_LABELS, type Machine } from './machine';

const { pin: _pin, ...FORM_LABELS } = MACHINE_FIELD_LABELS;

/** What a column can be read as, with the heading that the export gives it. */
export const IMPORT_FIELD_LABELS = {
  ...FORM_LABELS,
  readOn: 'Meter read on',
  latitude: 'Latitude',
  longitude: 'Longitude',
  archived: 'Archived',
};
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export class FleetImportQuery extends ImportQuery {
  /** Applies what differs to the machines that the fleet already has. */
  @IsFlag({ optional: true })
  update?: boolean;
}

export interface ImportResult {
  saved: boolean;
  /** The new machines: those saved, or those that would be. */
  machines: Machine[];
  /** With any of these, nothing is saved. */
  problems: RowNote[];
  /** Rows left out because the fleet already has that machine. */
  skipped: RowNote[];
  /** How rows differ from their machines in the fleet. Only `update` applies them. */
  differences: RowNote[];
  /** Rows that import with something to check, and rows that hold no machine. */
  warnings: RowNote[];
  columns: ImportColumn<ImportField>[];
  counts: Record<'machines' | 'problems' | 'skipped' | 'differences' | 'warnings', number>;
}

export class LabelQuery extends PageQuery {
  /** Left out, it means every machine that is not archived. */
  @IsId({ optional: true })
  machineId?: string;

  /** Several machines, with commas between. */
  @IsIds({ max: LIMITS.pageRows, noun: 'machine', optional: true })
  machineIds?: string[];
}

export interface MachineLabel extends Pick<
  Machine,
  'id' | 'name' | 'unitNumber' | 'make' | 'model' | 'year' | 'serial'
> {
  /** The address that the code opens. */
  url: string;
  /** An SVG image. */
  qr: string;
}
