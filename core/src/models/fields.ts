import { isObject, isUUID } from 'class-validator';
import { isDay } from '../common/days';
import { LIMITS } from '../common/limits';
import { characterCount, countOf } from '../common/text';
import { isCurrency } from '../numbers/currencies';
import { fromScaled, groupThousands, QUANTITY_DECIMALS, toScaled } from '../numbers/decimals';
import { Field, type FieldRule, type Model, type Presence } from './field';

export type FieldOptions = Presence & Pick<FieldRule, 'whenMissing'>;

interface Bounds {
  min: number;
  max: number;
}

export const onText =
  (tidy: (text: string) => string) =>
  (value: unknown): unknown =>
    typeof value === 'string' ? tidy(value) : value;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
export const isStorableText = (text: string): boolean =>
  !text.includes('\u0000') && !/\p{Surrogate}/u.test(text);

/** Trimmed. It may be blank only where `optional`, unless `blank` says otherwise. */
export function IsText(
  options: FieldOptions & { max: number; blank?: boolean },
): PropertyDecorator {
  const { max, blank = options.optional ?? false } = options;
  return Field({
    ...options,
    schema: { type: 'string', minLength: blank ? 0 : 1, maxLength: max },
    clean: onText((text) => text.trim()),
    problem(value) {
      if (typeof value !== 'string') return 'Enter text.';
      if (value === '' && !blank) return options.whenMissing ?? 'This is required.';
      if (characterCount(value) > max) return `Use at most ${max} characters.`;
      return isStorableText(value) ? undefined : 'This holds a character that cannot be saved.';
    },
  });
}

function outOfBounds(value: number, { min, max }: Bounds): string | undefined {
  const inWords = (bound: number): string => (bound < 10_000 ? `${bound}` : groupThousands(bound));
  if (value < min) return `Enter ${inWords(min)} or more.`;
  return value > max ? `Enter at most ${inWords(max)}.` : undefined;
}

const isWhole = (value: unknown): value is number => Number.isInteger(value);

export const IsWhole = (options: FieldOptions & Bounds): PropertyDecorator =>
  Field({
    ...options,
    schema: { type: 'integer', minimum: options.min, maximum: options.max },
    problem: (value) => (isWhole(value) ? outOfBounds(value, options) : 'Enter a whole number.'),
  });

export const IsDecimal = (
  options: FieldOptions & Bounds & { decimals: number },
): PropertyDecorator =>
  Field({
    ...options,
    schema: { type: 'number', minimum: options.min, maximum: options.max },
    problem(value) {
      const { decimals } = options;
      if (typeof value !== 'number' || Number.isNaN(value)) return 'Enter a number.';
      const fits = fromScaled(toScaled(value, decimals), decimals) === value;
      return (
        outOfBounds(value, options) ??
        (fits ? undefined : `Use at most ${countOf(decimals, 'decimal')}.`)
      );
    },
  });

export const IsQuantity = (options: FieldOptions = {}): PropertyDecorator =>
  IsDecimal({ ...options, min: 0.001, max: 1_000_000, decimals: QUANTITY_DECIMALS });

export const IsTaxRate = (options: FieldOptions = {}): PropertyDecorator =>
  IsDecimal({ ...options, min: 0, max: 30, decimals: QUANTITY_DECIMALS });

export const OVER_AMOUNT_LIMIT = `The limit for an amount or total is ${groupThousands(LIMITS.amount)} minor units (such as cents).`;

export function IsMoney(
  options: FieldOptions & { positive?: boolean; signed?: boolean } = {},
): PropertyDecorator {
  const { positive = false, signed } = options;
  const minimum = signed ? -LIMITS.amount : Number(positive);
  return Field({
    ...options,
    schema: { type: 'integer', minimum, maximum: LIMITS.amount },
    problem(value) {
      if (!isWhole(value)) return 'Enter an amount in whole minor units (such as cents).';
      if (positive && value <= 0) return 'Enter an amount above zero.';
      if (value < 0 && !signed) return 'Enter zero or more.';
      return Math.abs(value) > LIMITS.amount ? OVER_AMOUNT_LIMIT : undefined;
    },
  });
}

export const IsCurrency = (options: FieldOptions = {}): PropertyDecorator =>
  Field({
    ...options,
    schema: { type: 'string', example: 'USD' },
    clean: onText((text) => text.trim().toUpperCase()),
    problem: (value) =>
      typeof value === 'string' && isCurrency(value) ? undefined : 'Choose a currency.',
  });

export const IsDay = (options: FieldOptions = {}): PropertyDecorator =>
  Field({
    whenMissing: 'Choose a date.',
    ...options,
    schema: { type: 'string', format: 'date' },
    problem: (value) => (isDay(value) ? undefined : 'Give a real date, as YYYY-MM-DD.'),
  });

export const isId = (value: unknown): value is string => isUUID(value, 'loose');

const isIdList = (value: unknown): value is string[] => Array.isArray(value) && value.every(isId);

const tooMany = (
  list: unknown[],
  { max, noun }: { max: number; noun: string },
): string | undefined => (list.length > max ? `The limit is ${countOf(max, noun)}.` : undefined);

export const IsId = (options: FieldOptions = {}): PropertyDecorator =>
  Field({
    ...options,
    schema: { type: 'string', format: 'uuid' },
    clean: onText((text) => text.toLowerCase()),
    problem: (value) => (isId(value) ? undefined : 'This is not a valid id.'),
  });

/** A set: it is sorted and each id kept once, so that two lists of the same ids are equal. */
export const IsIds = (options: FieldOptions & { max: number; noun: string }): PropertyDecorator =>
  Field({
    ...options,
    schema: { type: 'array', items: { type: 'string', format: 'uuid' }, maxItems: options.max },
    clean: (value) =>
      isIdList(value) ? [...new Set(value.map((id) => id.toLowerCase()))].sort() : value,
    problem: (value) => (isIdList(value) ? tooMany(value, options) : 'Send a list of ids.'),
  });

export const IsFlag = (options: FieldOptions = {}): PropertyDecorator =>
  Field({
    ...options,
    schema: { type: 'boolean' },
    problem: (value) => (typeof value === 'boolean' ? undefined : 'Give true or false.'),
  });

export const IsOneOf = (
  choices: readonly string[],
  options: FieldOptions = {},
): PropertyDecorator =>
  Field({
    whenMissing: 'Choose one.',
    ...options,
    schema: { type: 'string', enum: choices },
    problem: (value) =>
      choices.includes(value as string) ? undefined : `Choose one of: ${choices.join(', ')}.`,
  });

export const IsNested = (model: Model, options: FieldOptions = {}): PropertyDecorator =>
  Field({
    ...options,
    model,
    schema: { type: 'object' },
    problem: (value) => (isObject(value) ? undefined : 'Send an object.'),
  });

/** `noun` names the items in the message for too many. */
export const IsListOf = (
  model: Model,
  options: FieldOptions & { max: number; noun: string },
): PropertyDecorator =>
  Field({
    ...options,
    model,
    schema: { type: 'array', maxItems: options.max },
    problem: (value) => (Array.isArray(value) ? tooMany(value, options) : 'Send a list.'),
  });
