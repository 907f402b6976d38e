import type {
  ResetPasswordRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
  UpdateProfileRequest,
} from '@rigyard/core';
import { nameAccount, resetPassword, signIn, signUp } from '@/api/account';
import { startSession } from './use-session';

export { requestPhoneCode, requestResetCode, verifyPhone } from '@/api/account';

export async function signInWithPassword(request: SignInRequest): Promise<void> {
  await startSession(await signIn(request));
}

export async function createAccount(request: SignUpRequest): Promise<void> {
  await startSession(await signUp(request), { isNew: true });
}

export async function startNamedSession(
  signedIn: SignedIn,
  profile: UpdateProfileRequest,
): Promise<void> {
  await nameAccount(profile, signedIn.token);
  await startSession(signedIn, { isNew: true });
}

export async function resetAndSignIn(request: ResetPasswordRequest): Promise<void> {
  await resetPassword(request);
  await signInWithPassword({ email: request.email, password: request.password });
}
