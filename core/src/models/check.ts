import { isObject, validateSync } from 'class-validator';
import type { FieldProblems } from '../common/errors';
import { fieldsOf, type FieldRule, type Model } from './field';

export type Checked<Shape> = { ok: true; value: Shape } | { ok: false; fields: FieldProblems };

type Problems = Map<string, string>;

function buildNested(rule: FieldRule, value: unknown, path: string, problems: Problems): unknown {
  const { model } = rule;
  if (!model || value === null || value === undefined) return value;
  if (!Array.isArray(value)) return build(model, value, `${path}.`, problems);
  return value.map((item, index) => build(model, item, `${path}.${index}.`, problems));
}

function build(model: Model, input: unknown, prefix: string, problems: Problems): object {
  const instance = new model() as Record<string, unknown>;
  if (!isObject(input)) {
    problems.set(prefix.slice(0, -1) || 'body', 'Send an object.');
    return instance;
  }
  const rules = fieldsOf(model);
  for (const [name, value] of Object.entries(input)) {
    if (value === undefined) continue;
    const rule = rules.get(name);
    if (rule) instance[name] = rule.clean ? rule.clean(value) : value;
    else problems.set(prefix + name, 'This field is not known.');
  }
  for (const { property, constraints } of validateSync(instance, { forbidUnknownValues: false })) {
    problems.set(prefix + property, constraints?.field ?? 'This is not valid.');
  }
  for (const [name, rule] of rules) {
    if (name in instance && !problems.has(prefix + name)) {
      instance[name] = buildNested(rule, instance[name], prefix + name, problems);
    }
  }
  return instance;
}

/** Checks a request against its model. The server and the forms both call this. */
export function checkModel<Shape extends object>(
  model: Model<Shape>,
  input: unknown,
): Checked<Shape> {
  const problems: Problems = new Map();
  const value = build(model, input, '', problems) as Shape;
  return problems.size === 0
    ? { ok: true, value }
    : { ok: false, fields: Object.fromEntries(problems) };
}
