import { utf8ToBytes } from '@noble/hashes/utils';
import { isEmail } from 'class-validator';
import type { Instant } from '../common/days';
import type { Role } from '../common/permissions';
import { characterCount } from '../common/text';
import { Field, IsText, isStorableText, onText, type FieldOptions } from '../models';
import type { Business } from './businesses';

export interface User {
  id: string;
  email: string | null;
  displayName: string;
  phone: string | null;
  createdAt: Instant;
}

export interface Membership {
  id: string;
  businessId: string;
  userId: string | null;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  inviteEmail: string | null;
}

export interface SignedIn {
  token: string;
  user: User;
}

export interface Me {
  user: User;
  /** The active ones. */
  memberships: (Membership & { business: Business })[];
}

export const IsEmailAddress = (options: FieldOptions = {}): PropertyDecorator =>
  Field({
    whenMissing: 'Enter an email address.',
    ...options,
    schema: { type: 'string', format: 'email' },
    clean: onText((text) => text.trim().toLowerCase()),
    problem: (value) =>
      typeof value === 'string' && isStorableText(value) && isEmail(value)
        ? undefined
        : 'Enter an email address, like name@example.com.',
  });

/** bcrypt ignores everything past 72 bytes, so a longer password is refused. */
export const IsPassword = ({ min }: { min: number }): PropertyDecorator =>
  Field({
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

export class SignInRequest {
  @IsEmailAddress()
  email!: string;

  @IsPassword({ min: 1 })
  password!: string;
}

export class SignUpRequest {
  @IsEmailAddress()
  email!: string;

  @IsPassword({ min: 8 })
  password!: string;

  @IsText({ max: 100, whenMissing: 'Enter your name.' })
  displayName!: string;
}
