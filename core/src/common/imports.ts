import { Field, IsFlag, IsWhole } from '../models';
import { LIMITS } from './limits';

/** By a column's place, from 0: the field that a person chose for it, or null to leave it out. */
export type ChosenColumns<Name extends string = string> = Record<number, Name | null>;

export const columnsToText = (chosen: ChosenColumns): string | undefined =>
  Object.entries(chosen)
    .map(([place, field]) => `${place}:${field ?? ''}`)
    .join(',') || undefined;

export const columnsFromText = (text = ''): ChosenColumns =>
  Object.fromEntries(
    [...text.matchAll(/(\d+):(\w*)/g)].map(([, place, field]) => [Number(place), field || null]),
  );

export class ImportQuery {
  @IsFlag({ optional: true })
  preview?: boolean;

  /** Cuts each list of the answer to this length. The counts stay whole. */
  @IsWhole({ min: 1, max: LIMITS.importRows, optional: true })
  show?: number;

  @Field({
    optional: true,
    schema: { type: 'string', example: '0:name,3:' },
    problem: (value) =>
      typeof value === 'string' && /^(\d{1,3}:\w{0,40}(,|$)){1,500}$/.test(value)
        ? undefined
        : 'Give places and fields, such as 0:name,3: to leave the fourth column out.',
  })
  columns?: string;
}

export interface ImportColumn<Name extends string = string> {
  /** From 0. */
  place: number;
  heading: string;
  /** Null when the column was left out. */
  field: Name | null;
  /** Its first filled cell. */
  example: string;
}

/** `row` is the row's number as the spreadsheet shows it. */
export interface RowNote {
  row: number;
  message: string;
}
