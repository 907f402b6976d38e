import {
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
  type User,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useRequestForm,
  YardForm,
  YardPasswordField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { YardText } from '@/components/ui';
import { useChangeEmail, useChangePassword, useDeleteAccount } from '@/hooks/account';
import { NewPasswordField } from './NewPasswordField';

interface Props {
  user: User;
  onSaved: () => void;
}

export function EmailForm({ user, onSaved }: Props): ReactElement {
  const change = useChangeEmail();
  const form = useRequestForm({
    model: ChangeEmailRequest,
    values: { email: user.email ?? '', password: '' },
    onSubmit: (request) => change.run(request).then(onSaved),
  });
  return (
    <YardForm form={form}>
      <YardTextField name="email" kind="email" label="Email" hint="You sign in with this." />
      {user.email ? (
        <YardPasswordField name="password" label="Your password" />
      ) : (
        <NewPasswordField />
      )}
      <YardSubmit label="Save" />
    </YardForm>
  );
}

export function PasswordForm({ onSaved }: Pick<Props, 'onSaved'>): ReactElement {
  const change = useChangePassword();
  const form = useRequestForm({
    model: ChangePasswordRequest,
    onSubmit: (request) => change.run(request).then(onSaved),
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">A new password signs out your other devices.</YardText>
      <YardPasswordField name="currentPassword" label="Current password" />
      <NewPasswordField />
      <YardSubmit label="Save" />
    </YardForm>
  );
}

export function DeleteAccountForm({ user }: Pick<Props, 'user'>): ReactElement {
  const deletion = useDeleteAccount();
  const form = useRequestForm({ model: DeleteAccountRequest, onSubmit: deletion.run });
  return (
    <YardForm form={form}>
      <YardText color="muted">
        Your name, email address and phone number are erased, and you leave every team. Invoices
        keep the name that is on them. This cannot be undone.
      </YardText>
      {!!user.email && <YardPasswordField name="password" label="Your password" />}
      <YardSubmit variant="danger" label="Delete for good" />
    </YardForm>
  );
}
