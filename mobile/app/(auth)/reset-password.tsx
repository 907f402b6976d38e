import type { ReactElement } from 'react';
import { DeliveryNotice } from '@/components/account/DeliveryNotice';
import { PasswordReset } from '@/components/account/PasswordReset';
import { YardScreen } from '@/components/ui';
import { useHealth } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

export default function ResetPasswordScreen(): ReactElement {
  const { email = '' } = useParams<'/reset-password'>();
  const canMail = useHealth()?.mail !== 'none';
  return (
    <YardScreen narrow back="/sign-in" eyebrow="Rigyard" title="Reset password">
      <DeliveryNotice by="mail" />
      {canMail && <PasswordReset typedEmail={email} />}
    </YardScreen>
  );
}
