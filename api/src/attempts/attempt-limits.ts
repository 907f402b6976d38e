interface AttemptLimit {
  max: number;
  minutes: number;
  /** Finishes "The limit is 10 …". */
  of: string;
}

const DAY = 24 * 60;

export const ATTEMPT_LIMITS = {
  signUps: { max: 60, minutes: 1, of: 'sign-ups a minute from one address' },
  wrongPasswords: { max: 10, minutes: 15, of: 'wrong passwords in 15 minutes' },
  codesAnHour: { max: 5, minutes: 60, of: 'codes an hour' },
  codesADay: { max: 10, minutes: DAY, of: 'codes a day' },
  verificationCodes: { max: 10, minutes: DAY, of: 'verification codes a day' },
  texts: { max: 60, minutes: 60, of: 'texts an hour from one address' },
  invitationMails: { max: 100, minutes: DAY, of: 'mailed invitations a day' },
} as const satisfies Record<string, AttemptLimit>;

export interface AttemptKey {
  limit: keyof typeof ATTEMPT_LIMITS;
  /** Whom the attempts concern: an email address, a phone number or an account. */
  subject?: string;
  /** The network address that they come from. */
  source?: string;
}
