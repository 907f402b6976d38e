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

function oncePerModel<Result>(work: (model: Model) => Result): (model: Model) => Result {
  const known = new WeakMap<Model, Result>();
  return (model) => {
    if (!known.has(model)) known.set(model, work(model));
    return known.get(model) as Result;
  };
}

// At each check, class-validator would look through every model to find this one's fields: about a
// twentieth of a short request. No model has groups or a schema, so the answer never varies.
const storage = getMetadataStorage();
const findConstraints = storage.getTargetValidationMetadatas.bind(storage);
const constraintsOf = oncePerModel((model) => findConstraints(model, '', false, false));
storage.getTargetValidationMetadatas = (model) => constraintsOf(model as Model);

/** The fields of a model, inherited ones included. */
export const fieldsOf = oncePerModel(
  (model): ReadonlyMap<string, FieldRule> =>
    new Map(
      constraintsOf(model).map(({ propertyName, constraints }) => [propertyName, constraints[0]]),
    ),
);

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
