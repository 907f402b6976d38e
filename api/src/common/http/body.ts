import { promisify } from 'node:util';
import { LIMITS, megabytes } from '@rigyard/core';
import { json, type Request, type Response } from 'express';
import { ApiError } from '../api-error';

export interface SizeLimit {
  /** For "The limit for … is 25 MB." */
  noun: string;
  maxBytes: number;
}

// Whatever its declared type, so that a body is never silently ignored.
const parseJson = promisify(json({ limit: LIMITS.jsonBytes, type: () => true }));

export const tooLarge = ({ noun, maxBytes }: SizeLimit): ApiError =>
  new ApiError('too_large', `The limit for ${noun} is ${megabytes(maxBytes)}.`);

export async function readJson(request: Request, response: Response): Promise<void> {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? tooLarge({ noun: 'a request', maxBytes: LIMITS.jsonBytes })
      : new ApiError('invalid', 'The request is not valid JSON.');
  });
  request.body ??= {};
}
