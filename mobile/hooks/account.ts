import type {
  AttachPhoneRequest,
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
  UpdateProfileRequest,
  User,
  VerifyEmailRequest,
} from '@rigyard/core';
import * as account from '@/api/account';
import { noteAccountDeleted } from '@/store/session';
import { useWrite, type Write } from './use-write';

export const useUpdateProfile = (): Write<UpdateProfileRequest, User> =>
  useWrite({
    what: 'Changing your name',
    request: account.updateProfile,
    shown: null,
    touches: ['me', 'team'],
  });

export const useChangePassword = (): Write<ChangePasswordRequest> =>
  useWrite({
    what: 'Changing your password',
    request: account.changePassword,
    shown: null,
    touches: [],
  });

export const useChangeEmail = (): Write<ChangeEmailRequest, User> =>
  useWrite({
    what: 'Changing your email',
    request: account.changeEmail,
    shown: null,
    touches: ['me', 'team'],
  });

export const useRequestEmailCode = (): Write =>
  useWrite({ what: null, request: account.requestEmailCode, shown: null, touches: [] });

export const useVerifyEmail = (): Write<VerifyEmailRequest, User> =>
  useWrite({
    what: 'Verifying your email',
    request: account.verifyEmail,
    shown: null,
    touches: ['me'],
  });

export const useAttachPhone = (): Write<AttachPhoneRequest, User> =>
  useWrite({
    what: 'Adding your phone number',
    request: account.attachPhone,
    shown: null,
    touches: ['me', 'team'],
  });

export const useDetachPhone = (): Write<void, User> =>
  useWrite({
    what: 'Removing your phone number',
    request: account.detachPhone,
    shown: null,
    touches: ['me', 'team'],
  });

export const useDeleteAccount = (): Write<DeleteAccountRequest> =>
  useWrite({
    what: 'Deleting your account',
    request: account.deleteAccount,
    shown: null,
    touches: [],
    onSaved: noteAccountDeleted,
  });
