import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeliveryNotice } from '@/components/account/DeliveryNotice';
import { PasswordReset } from '@/components/account/PasswordReset';
import { YardScreen } from '@/components/ui';
import { useHealth } from '@/hooks/use-session';

export default function ResetPasswordScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const canMail = useHealth()?.mail !== 'none';
  return (
    <YardScreen narrow back="/sign-in" eyebrow="Rigyard" title="Reset password">
      <DeliveryNotice by="mail" />
      {canMail && <PasswordReset typedEmail={email} />}
    </YardScreen>
  );
}
