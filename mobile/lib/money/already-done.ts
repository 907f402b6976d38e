import { ApiFailure } from '../server/failure';

/**
 * A request whose reply was lost keeps its key, so the same request from a later form gets the old
 * answer. It may be a retry or a second payment or credit, and only the person knows which.
 */
export const alreadyDone = (what: string): ApiFailure =>
  new ApiFailure({
    code: 'already_exists',
    message:
      `This ${what} went through earlier and is on the invoice, so nothing was added. ` +
      'If you mean a second one, confirm again.',
  });
