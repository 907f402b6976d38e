import { fieldsOf, type Model } from '@rigyard/core';

const FLAGS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

function typed(text: unknown, type: string | undefined): unknown {
  if (typeof text !== 'string') return text;
  if (text === '') return undefined;
  if (type === 'array') return text.split(',');
  if (type === 'boolean') return FLAGS.get(text) ?? text;
  const isNumeric = (type === 'integer' || type === 'number') && /^-?\d+(\.\d+)?$/.test(text);
  return isNumeric ? Number(text) : text;
}

/** Query strings and settings are all text: this gives each value its field's type. */
export function fromText(model: Model, texts: object): object {
  const rules = fieldsOf(model);
  return Object.fromEntries(
    Object.entries(texts).map(([name, text]) => [name, typed(text, rules.get(name)?.schema.type)]),
  );
}
