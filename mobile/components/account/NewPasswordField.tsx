import { MIN_PASSWORD_LENGTH } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardPasswordField } from '@/components/form';

export function NewPasswordField({ label = 'New password' }: { label?: string }): ReactElement {
  const hint = `At least ${MIN_PASSWORD_LENGTH} characters.`;
  return <YardPasswordField isNew name="password" label={label} hint={hint} />;
}
