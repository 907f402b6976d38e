import {
  checkModel,
  fieldsOf,
  type Checked,
  type FieldProblems,
  type FieldRule,
  type Model,
} from '@rigyard/core';

/** What a number field holds while its text is not a number. */
export interface Unreadable {
  unreadable: string;
}

export const isUnreadable = (value: unknown): value is Unreadable =>
  typeof value === 'object' && value !== null && 'unreadable' in value;

function blankOf(rule: FieldRule, value: unknown): unknown {
  if (rule.schema.minLength === 0 && value === '') return '';
  return rule.nullable ? null : undefined;
}

function pickFields(
  model: Model,
  values: object,
  prefix: string,
  unreadable: FieldProblems,
): object {
  const request: Record<string, unknown> = {};
  for (const [name, rule] of fieldsOf(model)) {
    const value: unknown = Reflect.get(values, name);
    const path = prefix + name;
    const inner = rule.model;
    if (value === undefined) continue;
    if (isUnreadable(value)) unreadable[path] = value.unreadable;
    else if (value === null || value === '') request[name] = blankOf(rule, value);
    else if (!inner) request[name] = value;
    else if (!Array.isArray(value))
      request[name] = pickFields(inner, value, `${path}.`, unreadable);
    else
      request[name] = value.map((item, index) =>
        pickFields(inner, item, `${path}.${index}.`, unreadable),
      );
  }
  return request;
}

/** Takes the model's fields from a form's values, and checks them as the server will. */
export function toRequest<Request extends object>(
  model: Model<Request>,
  values: object,
): Checked<Request> {
  const unreadable: FieldProblems = {};
  const checked = checkModel(model, pickFields(model, values, '', unreadable));
  if (checked.ok && Object.keys(unreadable).length === 0) return checked;
  return { ok: false, fields: { ...(checked.ok ? {} : checked.fields), ...unreadable } };
}
