import type { Instant } from '../common/days';
import { Field } from '../models';
import { restateAmount } from '../numbers/money';

/** The `details` of a 409 `edit_conflict`. */
export interface EditConflict<Shape> {
  /** The server's present values of the fields that clash. */
  theirs: Partial<Shape>;
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export function isSameValue(a: unknown, b: unknown): boolean {
  if (!isRecord(a) || !isRecord(b)) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => isSameValue(a[key], b[key]));
}

const givenFields = <Shape extends object>(values: Partial<Shape>): (keyof Shape)[] =>
  (Object.keys(values) as (keyof Shape)[]).filter((field) => values[field] !== undefined);

const valuesOf = <Shape>(source: Partial<Shape>, fields: (keyof Shape)[]): Partial<Shape> =>
  Object.fromEntries(fields.map((field) => [field, source[field]])) as Partial<Shape>;

/** A location's words and its pin are changed, and clash, as one. */
const LOCATION = ['locationText', 'pin'];

/** The fields that are one choice with this one, itself included. */
export const chosenWith = (field: string): string[] =>
  LOCATION.includes(field) ? LOCATION : [field];

const givenWith = <Shape extends object>(
  field: keyof Shape,
  values: Partial<Shape>,
): (keyof Shape)[] =>
  givenFields(values).filter((other) => chosenWith(String(field)).includes(String(other)));

/** The fields that an edit really changes, and what they were: the body and `base` of a PATCH. */
export function diffEdit<Shape extends object>(
  seen: NoInfer<Partial<Shape>>,
  edited: Partial<Shape>,
): { changes: Partial<Shape>; base: Partial<Shape> } {
  const fields = givenFields(edited).filter((field) =>
    givenWith(field, edited).some((each) => !isSameValue(seen[each], edited[each])),
  );
  return { changes: valuesOf(edited, fields), base: valuesOf(seen, fields) };
}

/** A changed field clashes only when it now differs from both the new value and its base. */
export function editConflict<Shape extends object>(
  current: NoInfer<Partial<Shape>>,
  changes: Partial<Shape>,
  base: NoInfer<Partial<Shape>> = {},
): EditConflict<Shape> | undefined {
  const differs = (field: keyof Shape, from: Partial<Shape>): boolean =>
    givenWith(field, changes).some(
      (each) => from[each] !== undefined && !isSameValue(current[each], from[each]),
    );
  const clashing = givenFields(changes).filter(
    (field) => differs(field, base) && differs(field, changes),
  );
  return clashing.length > 0 ? { theirs: valuesOf(current, clashing) } : undefined;
}

const AMOUNTS = ['dailyRate', 'weeklyRate', 'monthlyRate', 'deposit', 'purchasePrice', 'cost'];

/** Whether a field of a machine or a maintenance record holds money. */
export const isAmount = (field: string): boolean => AMOUNTS.includes(field);

export const restateAmounts = <Values extends object>(
  values: Values,
  from: string,
  to: string,
): Values =>
  Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      isAmount(field) && typeof value === 'number' ? restateAmount(value, from, to) : value,
    ]),
  ) as Values;

export class DeleteQuery {
  /** The `updatedAt` that the client saw. What has changed since is not deleted. */
  @Field({
    optional: true,
    schema: { type: 'string', format: 'date-time' },
    problem: (value) =>
      typeof value === 'string' && /^[2-9]/.test(value) && new Date(value).toJSON() === value
        ? undefined
        : 'Give a time such as 2027-03-10T12:00:00.000Z.',
  })
  unchangedSince?: Instant;
}
