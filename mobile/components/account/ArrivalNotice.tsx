import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useSession } from '@/hooks/use-session';
import { useStrandedItems } from '@/hooks/waiting';
import { changesWaiting, needsDecision } from '@/lib/server/outcome';
import { isHeadingToJoin, isHeadingToRate } from '@/store/return-address';

function SignedOutNotice(): ReactElement {
  const unsent = useStrandedItems();
  const refused = unsent.filter(({ refusal }) => refusal).length;
  const title = refused > 0 ? needsDecision(refused) : changesWaiting(unsent.length);
  return (
    <YardNotice
      tone="amber"
      title={unsent.length > 0 ? title : undefined}
      message="You were signed out. Sign in again to carry on."
    />
  );
}

/** Says why someone who was heading elsewhere is asked to sign in. */
export function ArrivalNotice(): ReactElement | null {
  const { expired, suspension, isDeleted } = useSession();
  if (isDeleted) return <YardNotice tone="blue" message="Your account has been deleted." />;
  if (expired && suspension) return <YardNotice tone="amber" message={suspension} />;
  if (isHeadingToJoin()) {
    return <YardNotice tone="blue" message="Sign in or sign up to accept your invitation." />;
  }
  if (isHeadingToRate()) {
    return <YardNotice tone="blue" message="Sign in or sign up to rate your hire." />;
  }
  return expired ? <SignedOutNotice /> : null;
}
