import type {
  AttachPhoneRequest,
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
  UpdateProfileRequest,
  User,
} from '@rigyard/core';
import * as account from '@/api/account';
import { signOut } from './use-session';
import { useWrite, type Write } from './use-write';

export const useUpdateProfile = (): Write<UpdateProfileRequest, User> =>
  useWrite(account.updateProfile);

export const useChangePassword = (): Write<ChangePasswordRequest> =>
  useWrite(account.changePassword);

export const useChangeEmail = (): Write<ChangeEmailRequest, User> => useWrite(account.changeEmail);

export const useAttachPhone = (): Write<AttachPhoneRequest, User> => useWrite(account.attachPhone);

export const useDetachPhone = (): Write<void, User> => useWrite(account.detachPhone);

export async function deleteAccount(request: DeleteAccountRequest): Promise<void> {
  await account.deleteAccount(request);
  await signOut();
}
