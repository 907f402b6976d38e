import { ApiError, refusalAt } from '../common/api-error';

export function addressTaken(field: 'email' | 'phone'): ApiError {
  const noun = field === 'email' ? 'email address' : 'phone number';
  return refusalAt('already_exists', field, `There is already an account with this ${noun}.`);
}

export const accountChanged = (): ApiError =>
  new ApiError('unauthenticated', 'The account has just changed. Sign in again.');
