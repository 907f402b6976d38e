import type {
  AttachPhoneRequest,
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
  PhoneCodeRequest,
  PhoneProofRequest,
  ResetCodeRequest,
  ResetPasswordRequest,
  SignedIn,
  SignedInByPhone,
  SignInRequest,
  SignUpRequest,
  UpdateProfileRequest,
  User,
} from '@rigyard/core';
import { api, send } from './client';

export const signUp = (request: SignUpRequest): Promise<SignedIn> =>
  api.post('/auth/sign-up', request);

export const signIn = (request: SignInRequest): Promise<SignedIn> =>
  api.post('/auth/sign-in', request);

export const requestPhoneCode = (request: PhoneCodeRequest): Promise<void> =>
  api.post('/auth/phone/request', request);

export const verifyPhone = (request: PhoneProofRequest): Promise<SignedInByPhone> =>
  api.post('/auth/phone/verify', request);

export const requestResetCode = (request: ResetCodeRequest): Promise<void> =>
  api.post('/auth/password/request', request);

export const resetPassword = (request: ResetPasswordRequest): Promise<void> =>
  api.post('/auth/password/reset', request);

/** `token` is for a new account whose session has not started yet. */
export const updateProfile = (body: UpdateProfileRequest, token?: string): Promise<User> =>
  send({ method: 'PATCH', path: '/me', body, token });

export const changePassword = (request: ChangePasswordRequest): Promise<void> =>
  api.put('/me/password', request);

export const changeEmail = (request: ChangeEmailRequest): Promise<User> =>
  api.put('/me/email', request);

export const attachPhone = (request: AttachPhoneRequest): Promise<User> =>
  api.put('/me/phone', request);

export const detachPhone = (): Promise<User> => api.delete('/me/phone');

export const deleteAccount = (request: DeleteAccountRequest): Promise<void> =>
  api.post('/me/delete', request);
