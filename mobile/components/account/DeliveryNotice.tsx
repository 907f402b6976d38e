import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useHealth } from '@/hooks/use-session';

const NOT_SET_UP = {
  mail: 'This server cannot send mail. Ask whoever runs it to reset your password.',
  texts: 'This server cannot send texts. Use an email address and password.',
};

/** Says so when a code will not arrive in the usual way. */
export function DeliveryNotice({ by }: { by: keyof typeof NOT_SET_UP }): ReactElement | null {
  const delivery = useHealth()?.[by];
  if (delivery === 'none') return <YardNotice tone="amber" message={NOT_SET_UP[by]} />;
  if (delivery !== 'console') return null;
  return (
    <YardNotice
      tone="amber"
      title="Trial mode"
      message="Nothing is sent. The code is printed in the server’s console."
    />
  );
}
