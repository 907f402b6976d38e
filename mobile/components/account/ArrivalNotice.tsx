import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useSession } from '@/hooks/use-session';
import { isHeadingToJoin } from '@/store/return-address';

/** Says why someone who was heading elsewhere is asked to sign in. */
export function ArrivalNotice(): ReactElement | null {
  const { expired } = useSession();
  if (isHeadingToJoin()) {
    return <YardNotice tone="blue" message="Sign in or sign up to accept your invitation." />;
  }
  return expired ? (
    <YardNotice tone="amber" message="You were signed out. Sign in again to carry on." />
  ) : null;
}
