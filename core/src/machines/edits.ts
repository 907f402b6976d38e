/** The `details` of a 409 `edit_conflict`. */
export interface EditConflict<Shape> {
  /** The server's present values of the fields that clash. */
  theirs: Partial<Shape>;
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function isSame(a: unknown, b: unknown): boolean {
  if (!isRecord(a) || !isRecord(b)) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => a[key] === b[key]);
}

const givenFields = <Shape extends object>(values: Partial<Shape>): (keyof Shape)[] =>
  (Object.keys(values) as (keyof Shape)[]).filter((field) => values[field] !== undefined);

const valuesOf = <Shape>(source: Partial<Shape>, fields: (keyof Shape)[]): Partial<Shape> =>
  Object.fromEntries(fields.map((field) => [field, source[field]])) as Partial<Shape>;

/** The fields that an edit really changes, and what they were: the body and `base` of a PATCH. */
export function diffEdit<Shape extends object>(
  seen: NoInfer<Partial<Shape>>,
  edited: Partial<Shape>,
): { changes: Partial<Shape>; base: Partial<Shape> } {
  const fields = givenFields(edited).filter((field) => !isSame(seen[field], edited[field]));
  return { changes: valuesOf(edited, fields), base: valuesOf(seen, fields) };
}

/** A changed field clashes only when it now differs from both the new value and its base. */
export function editConflict<Shape extends object>(
  current: NoInfer<Partial<Shape>>,
  changes: Partial<Shape>,
  base: NoInfer<Partial<Shape>> = {},
): EditConflict<Shape> | undefined {
  const clashing = givenFields(changes).filter(
    (field) =>
      base[field] !== undefined &&
      !isSame(current[field], base[field]) &&
      !isSame(current[field], changes[field]),
  );
  return clashing.length > 0 ? { theirs: valuesOf(current, clashing) } : undefined;
}
