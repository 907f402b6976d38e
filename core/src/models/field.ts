export type Model<Shape extends object = object> = new () => Shape;

export interface Presence {
  /** May be left out. */
  optional?: boolean;
  /** May be null, which clears it. */
  nullable?: boolean;
}

/**
 * One declaration gives a field its tidying, its check, its message and its OpenAPI description.
 * class-validator's decorators give only the check, and search every model's rules on each call.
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

const rulesByModel = new WeakMap<object, Map<string, FieldRule>>();

/** The fields of a model, inherited ones included. */
export function fieldsOf(model: object): ReadonlyMap<string, FieldRule> {
  const parent: unknown = Object.getPrototypeOf(model);
  return rulesByModel.get(model) ?? (typeof parent === 'function' ? fieldsOf(parent) : new Map());
}

export function problemOf(rule: FieldRule, value: unknown): string | undefined {
  if (value === undefined && rule.optional) return undefined;
  if (value === null && rule.nullable) return undefined;
  if (value === undefined || value === null) return rule.whenMissing ?? 'This is required.';
  return rule.problem(value);
}

export const Field =
  (rule: FieldRule): PropertyDecorator =>
  (prototype, property) => {
    const model = prototype.constructor;
    rulesByModel.set(model, new Map(fieldsOf(model)).set(String(property), rule));
  };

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
