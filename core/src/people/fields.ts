import { utf8ToBytes } from '@noble/hashes/utils';
import { isEmail } from 'class-validator';
import { characterCount } from '../common/text';
import {
  Field,
  IsText,
  isStorableText,
  onText,
  type FieldOptions,
  type FieldRule,
} from '../models';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const PHONE_PROBLEM = 'Enter the number with its country code, like +1 202 555 0123.';

const matching =
  (pattern: RegExp, problem: string) =>
  (value: unknown): string | undefined =>
    typeof value === 'string' && pattern.test(value) ? undefined : problem;

export const IsDisplayName = (options: FieldOptions = {}): PropertyDecorator =>
  IsText({ max: 100, whenMissing: 'Enter your name.', ...options });

const EMAIL_ADDRESS: FieldRule = {
  whenMissing: 'Enter an email address.',
  schema: { type: 'string', format: 'email' },
  clean: onText((text) => text.trim().toLowerCase()),
  problem: (value) =>
    typeof value === 'string' && isStorableText(value) && isEmail(value)
      ? undefined
      : 'Enter an email address, like name@example.com.',
};

export const IsEmailAddress = (): PropertyDecorator => Field(EMAIL_ADDRESS);

/** It may be blank. */
export const IsContactEmail = (): PropertyDecorator =>
  Field({
    ...EMAIL_ADDRESS,
    optional: true,
    problem: (value) => (value === '' ? undefined : EMAIL_ADDRESS.problem(value)),
  });

/** A number for people to ring, kept as it was written. It may be blank. */
export const IsContactPhone = (): PropertyDecorator => IsText({ max: 60, optional: true });

/** bcrypt ignores everything past 72 bytes, so a longer password is refused. */
export function IsPassword({
  isNew,
  optional,
}: { isNew?: boolean; optional?: boolean } = {}): PropertyDecorator {
  const min = isNew ? MIN_PASSWORD_LENGTH : 1;
  return Field({
    optional,
    whenMissing: 'Enter a password.',
    schema: { type: 'string', format: 'password', minLength: min },
    problem(value) {
      if (typeof value !== 'string' || value === '' || !isStorableText(value))
        return 'Enter a password.';
      if (characterCount(value) < min) return `Use at least ${min} characters.`;
      return utf8ToBytes(value).length > 72
        ? 'Use at most 72 bytes (72 plain letters).'
        : undefined;
    },
  });
}

/** Checks the shape of E.164. Only the server holds each country's numbering plan. */
export const IsPhone = (): PropertyDecorator =>
  Field({
    whenMissing: 'Enter a phone number.',
    schema: { type: 'string', example: '+12025550123' },
    // A number pasted from a contact card carries invisible direction marks.
    clean: onText((text) => text.replace(/[\s().\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+')),
    problem: matching(/^\+[1-9]\d{6,14}$/, PHONE_PROBLEM),
  });

export const IsCode = (): PropertyDecorator =>
  Field({
    whenMissing: 'Enter the code.',
    schema: { type: 'string', minLength: CODE_DIGITS, maxLength: CODE_DIGITS },
    clean: onText((text) => text.replace(/\s/g, '')),
    problem: matching(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter all ${CODE_DIGITS} digits.`),
  });
