export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  not_permitted: 403,
  suspended: 403,
  sign_ups_closed: 403,
  not_found: 404,
  date_conflict: 409,
  exceeds_balance: 409,
  wrong_state: 409,
  already_rated: 409,
  in_use: 409,
  edit_conflict: 409,
  key_reused: 409,
  meter_doubtful: 409,
  already_exists: 409,
  needs_attention: 409,
  period_closed: 409,
  too_large: 413,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** One message a field, keyed by its path: `name`, `lines.0.qty`. */
export type FieldProblems = Record<string, string>;

export interface ErrorBody {
  code: ErrorCode;
  /** Written for a person. */
  message: string;
  fields?: FieldProblems;
  /** What the app needs to offer a way forward, such as the other side of an edit conflict. */
  details?: Record<string, unknown>;
}
