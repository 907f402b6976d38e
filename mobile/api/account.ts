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
  VerifyEmailRequest,
} from '@rigyard/core';
import { send, write, type WriteRequest } from './client';

export const signUp = (request: SignUpRequest): Promise<SignedIn> =>
  send(write.post('/auth/sign-up', request));

export const signIn = (request: SignInRequest): Promise<SignedIn> =>
  send(write.post('/auth/sign-in', request));

export const requestPhoneCode = (request: PhoneCodeRequest): Promise<void> =>
  send(write.post('/auth/phone/request', request));

export const verifyPhone = (request: PhoneProofRequest): Promise<SignedInByPhone> =>
  send(write.post('/auth/phone/verify', request));

export const requestResetCode = (request: ResetCodeRequest): Promise<void> =>
  send(write.post('/auth/password/request', request));

export const resetPassword = (request: ResetPasswordRequest): Promise<void> =>
  send(write.post('/auth/password/reset', request));

export const updateProfile = (request: UpdateProfileRequest): WriteRequest<User> =>
  write.patch('/me', request);

/** For a new account, whose session has not started yet. */
export const nameAccount = (request: UpdateProfileRequest, token: string): Promise<User> =>
  send({ ...updateProfile(request), token });

export const changePassword = (request: ChangePasswordRequest): WriteRequest =>
  write.put('/me/password', request);

export const changeEmail = (request: ChangeEmailRequest): WriteRequest<User> =>
  write.put('/me/email', request);

export const requestEmailCode = (): WriteRequest<void> => write.post('/me/email/request');

export const verifyEmail = (request: VerifyEmailRequest): WriteRequest<User> =>
  write.post('/me/email/verify', request);

export const attachPhone = (request: AttachPhoneRequest): WriteRequest<User> =>
  write.put('/me/phone', request);

export const detachPhone = (): WriteRequest<User> => write.delete('/me/phone');

export const deleteAccount = (request: DeleteAccountRequest): WriteRequest =>
  write.post('/me/delete', request);
