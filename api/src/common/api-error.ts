import { ERROR_STATUS, type ErrorBody, type ErrorCode, type FieldProblems } from '@rigyard/core';

/** A refusal, with a message for a person. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, extra: Pick<ErrorBody, 'fields' | 'details'> = {}) {
    super(message);
    this.status = ERROR_STATUS[code];
    this.body = { code, message, ...extra };
  }
}

export function invalid(fields: FieldProblems): ApiError {
  // An input made of thousands of unknown fields must not be echoed back whole.
  const problems = Object.entries(fields).slice(0, 50);
  const message = problems.slice(0, 3).map(([path, problem]) => `${inWords(path)}: ${problem}`);
  return new ApiError('invalid', message.join(' '), { fields: Object.fromEntries(problems) });
}

/** A refusal that a form shows beside one of its fields. */
export const refusalAt = (code: ErrorCode, field: string, message: string): ApiError =>
  new ApiError(code, message, { fields: { [field]: message } });

export const notFound = (noun: string): ApiError =>
  new ApiError('not_found', `That ${noun} was not found.`);

export const notPermitted = (message = 'Not permitted.'): ApiError =>
  new ApiError('not_permitted', message);

export const wrongState = (message: string): ApiError => new ApiError('wrong_state', message);

/** `lines.0.unitPrice` becomes "Lines 1 unit price". */
function inWords(path: string): string {
  const words = path
    .replace(/\.(\d+)/g, (_, index: string) => ` ${Number(index) + 1}`)
    .replace(/\.|(?<=[a-z])(?=[A-Z])/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}
