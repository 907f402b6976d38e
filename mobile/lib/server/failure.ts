import type { ErrorBody, ErrorCode, FieldProblems } from '@rigyard/core';

/** `offline`: the server could not be reached, or did not answer in time. */
export type FailureCode = ErrorCode | 'offline';

export interface FailureBody extends Omit<ErrorBody, 'code'> {
  code: FailureCode;
}

/** The one way in which a request fails. Its message is written for a person. */
export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly fields?: FieldProblems;
  readonly details?: Record<string, unknown>;

  constructor({ code, message, fields, details }: FailureBody) {
    super(code === 'not_permitted' ? 'Not permitted' : message);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export const OFFLINE = new ApiFailure({ code: 'offline', message: 'Connect to continue' });

/** No answer came, and the server has since said that it never saved the write. */
export const NOT_SAVED = new ApiFailure({ code: 'offline', message: 'Nothing was saved.' });

export const UNEXPLAINED = 'Something went wrong. Try again.';

export const toFailure = (error: unknown): ApiFailure =>
  error instanceof ApiFailure ? error : new ApiFailure({ code: 'internal', message: UNEXPLAINED });

const PASSING: readonly FailureCode[] = [
  'offline',
  'unauthenticated',
  'too_many_requests',
  'internal',
  'unavailable',
];

/** The server judged the request itself, so sending it again unchanged would not help. */
export const isRefusal = ({ code }: ApiFailure): boolean => !PASSING.includes(code);

/** A write that fails so may have been saved all the same. */
export const leavesOutcomeUnknown = ({ code }: ApiFailure): boolean =>
  code === 'offline' || code === 'internal' || code === 'unavailable';

/** The record is gone or no longer this person's to see, so a cached copy must not be shown. */
export const hidesRecord = (failure: ApiFailure | null): boolean =>
  failure?.code === 'not_permitted' || failure?.code === 'not_found';
