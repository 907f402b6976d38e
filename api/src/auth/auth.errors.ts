import { ApiError } from '../common/api-error';

export function addressTaken(field: 'email' | 'phone'): ApiError {
  const noun = field === 'email' ? 'email address' : 'phone number';
  const message = `There is already an account with this ${noun}.`;
  return new ApiError('already_exists', message, { fields: { [field]: message } });
}

export const accountChanged = (): ApiError =>
  new ApiError('unauthenticated', 'The account has just changed. Sign in again.');
