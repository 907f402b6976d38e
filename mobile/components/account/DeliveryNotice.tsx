import { CANNOT_SEND } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useHealth } from '@/hooks/use-session';

/** Says so when a code will not arrive in the usual way. */
export function DeliveryNotice({ by }: { by: keyof typeof CANNOT_SEND }): ReactElement | null {
  const delivery = useHealth()?.[by];
  if (delivery === 'none') return <YardNotice tone="amber" message={CANNOT_SEND[by]} />;
  if (delivery !== 'console') return null;
  return (
    <YardNotice
      tone="amber"
      title="Trial mode"
      message="Nothing is sent. The code is printed in the server’s console."
    />
  );
}
