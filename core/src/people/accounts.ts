import type { Instant } from '../common/days';
import type { Business } from './businesses';
import { IsCode, IsDisplayName, IsEmailAddress, IsPassword, IsPhone } from './fields';
import type { Membership } from './team';

export interface User {
  id: string;
  email: string | null;
  /** Proved by a code. Until then the address gets no notices. */
  emailVerified: boolean;
  displayName: string;
  phone: string | null;
  createdAt: Instant;
}

export interface SignedIn {
  token: string;
  user: User;
}

export interface SignedInByPhone extends SignedIn {
  /** The code made the account. */
  isNew: boolean;
  /** The account has never been given a name. */
  needsName: boolean;
}

export interface OwnMembership extends Membership {
  business: Business;
  /** Such an owner can neither leave nor step down. */
  isOnlyOwner: boolean;
}

export interface Me {
  user: User;
  /** The active ones. */
  memberships: OwnMembership[];
}

/** What to do instead, on a server that has nothing to send a code through. */
export const CANNOT_SEND = {
  mail: 'This server cannot send mail. Ask whoever runs it to reset your password.',
  texts: 'This server cannot send texts. Use an email address and password.',
} as const;

export class SignInRequest {
  @IsEmailAddress()
  email!: string;

  @IsPassword()
  password!: string;
}

export class SignUpRequest {
  @IsEmailAddress()
  email!: string;

  @IsPassword({ isNew: true })
  password!: string;

  @IsDisplayName()
  displayName!: string;
}

export class PhoneCodeRequest {
  @IsPhone()
  phone!: string;
}

export class PhoneProofRequest extends PhoneCodeRequest {
  @IsCode()
  code!: string;
}

export class PhoneSignInRequest extends PhoneProofRequest {
  /** Used only if the number has no account yet. */
  @IsDisplayName({ optional: true })
  displayName?: string;
}

export class AttachPhoneRequest extends PhoneProofRequest {
  /** Needed if the account has one, except just after signing in. */
  @IsPassword({ optional: true })
  password?: string;
}

export class ResetCodeRequest {
  @IsEmailAddress()
  email!: string;
}

export class ResetPasswordRequest extends ResetCodeRequest {
  @IsCode()
  code!: string;

  @IsPassword({ isNew: true })
  password!: string;
}

export class UpdateProfileRequest {
  @IsDisplayName()
  displayName!: string;
}

export class ChangePasswordRequest {
  @IsPassword()
  currentPassword!: string;

  @IsPassword({ isNew: true })
  password!: string;
}

export class ChangeEmailRequest {
  @IsEmailAddress()
  email!: string;

  /** The account's password. If it has none, this becomes it. */
  @IsPassword({ isNew: true })
  password!: string;
}

export class VerifyEmailRequest {
  @IsCode()
  code!: string;
}

export class DeleteAccountRequest {
  /** Needed if the account has one. */
  @IsPassword({ optional: true })
  password?: string;
}
