import { getMetadataStorage, ValidateBy } from 'class-validator';

export type Model<Shape extends object = object> = new () => Shape;

export interface Presence {
  /** May be left out. */
  optional?: boolean;
  /** May be null, which clears it. */
  nullable?: boolean;
}

/**
 * A class-validator constraint. Its stock ones give only a check; this also gives the field its
 * tidying, its message and its OpenAPI description.
 */
export interface FieldRule extends Presence {
  schema: { type: string } & Record<string, unknown>;
  /** Shown when a required field is missing or blank. */
  whenMissing?: string;
  /** Tidies a value before it is checked. */
  clean?: (value: unknown) => unknown;
  /** What is wrong with a value that is present, in words for a person. */
  problem: (value: unknown) => string | undefined;
  /** The model of the value, or of its items when the schema's type is `array`. */
  model?: Model;
}

// class-validator looks through every model to find one's fields.
const knownFields = new WeakMap<Model, ReadonlyMap<string, FieldRule>>();

/** The fields of a model, inherited ones included. */
export function fieldsOf(model: Model): ReadonlyMap<string, FieldRule> {
  const fields =
    knownFields.get(model) ??
    new Map(
      getMetadataStorage()
        .getTargetValidationMetadatas(model, '', false, false)
        .map(({ propertyName, constraints }) => [propertyName, constraints[0] as FieldRule]),
    );
  knownFields.set(model, fields);
  return fields;
}

function problemOf(rule: FieldRule, value: unknown): string | undefined {
  if (value === undefined && rule.optional) return undefined;
  if (value === null && rule.nullable) return undefined;
  if (value === undefined || value === null) return rule.whenMissing ?? 'This is required.';
  return rule.problem(value);
}

export const Field = (rule: FieldRule): PropertyDecorator =>
  ValidateBy({
    name: 'field',
    constraints: [rule],
    validator: {
      validate: (value) => problemOf(rule, value) === undefined,
      defaultMessage: (args) => problemOf(rule, args?.value) ?? '',
    },
  });

/** The same fields, each optional, less those named: the body of a PATCH. */
export function PartialOf<Shape extends object, Left extends keyof Shape & string = never>(
  base: Model<Shape>,
  leftOut: readonly Left[] = [],
): Model<Partial<Omit<Shape, Left>>> {
  class Changes {}
  for (const [name, rule] of fieldsOf(base)) {
    if (!leftOut.includes(name as Left))
      Field({ ...rule, optional: true })(Changes.prototype, name);
  }
  return Changes;
}
