import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { periodClosed } from '@rigyard/core';
import type { Response } from 'express';
import { closedDayIn, isOutage, sqlStateOf } from '../../database/sql-errors';
import type { ApiRequest } from '../access/actor';
import { ApiError, notFound, wrongState } from '../api-error';
import { Idempotency } from '../writes/idempotency';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException && error.getStatus() < 500) {
    return error.getStatus() === 404
      ? notFound('address')
      : new ApiError('invalid', 'The request cannot be read.');
  }
  if (isOutage(error)) {
    return new ApiError(
      'unavailable',
      'The server cannot reach its storage just now. Try again shortly.',
    );
  }
  const closedThrough = closedDayIn(error);
  if (closedThrough) {
    const { code, message } = periodClosed(closedThrough);
    return new ApiError(code, message, { details: { closedThrough } });
  }
  // The database backs the rules that a race could break.
  const state = sqlStateOf(error);
  if (state === '23505') return new ApiError('already_exists', 'That already exists.');
  if (state === '23P01') return new ApiError('date_conflict', 'Those dates have just been booked.');
  if (state === '23503')
    return wrongState('Something that this needs has just changed. Try again.');
  if (state === '22003') return new ApiError('invalid', 'A number is too large.');
  return new ApiError('internal', 'Something went wrong on the server.');
}

const logger = new Logger('Request');

// Messages can quote what was sent, so only the kind of error and its place are logged.
export function logFailure(error: unknown, request: ApiRequest): void {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const route = (request.route as { path?: string } | undefined)?.path;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  logger.error({
    method: request.method,
    route,
    error: name,
    sqlState: sqlStateOf(error),
    frames,
  });
  logger.debug(String(error));
}

/** Gives every failure the one error shape. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly idempotency: Idempotency) {}

  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const request = host.switchToHttp().getRequest<ApiRequest>();
    const response = host.switchToHttp().getResponse<Response>();
    let refusal = toApiError(error);
    // On the way down, the database closes once no caller is left waiting.
    if (refusal.status === 503 && request.socket.destroyed) return;
    if (refusal.status >= 500) logFailure(error, request);
    if (response.headersSent) return void response.destroy();

    try {
      const first = await this.idempotency.firstAnswer(request, response, refusal);
      if (first) {
        response.status(first.status).set('Idempotent-Replayed', 'true');
        return void response.type('json').send(first.answer);
      }
    } catch (lookupError) {
      refusal = toApiError(lookupError);
    }
    response.status(refusal.status).json(refusal.body);
  }
}
