import { ROLE_LABELS } from '@rigyard/core';
import { useLayoutEffect } from 'react';
import { toast } from '@/components/ui';
import {
  membershipIn,
  membershipOf,
  userIdOf,
  useSessionStore,
  type SessionState,
} from '@/store/session';

function announce(now: SessionState, before: SessionState): void {
  if (!before.me || userIdOf(now) !== userIdOf(before)) return;
  const news = before.me.memberships.flatMap(({ business, role }) => {
    const held = membershipIn(now, business.id);
    if (!held) return `You are no longer on the team of ${business.name}.`;
    return held.role === role
      ? []
      : `Your role at ${business.name} is now ${ROLE_LABELS[held.role]}.`;
  });
  const [open, wasOpen] = [membershipOf(now), membershipOf(before)];
  if (open && wasOpen && open.businessId !== wasOpen.businessId) {
    news.push(`Switched to ${open.business.name}.`);
  }
  if (news.length > 0) toast(news.join(' '));
}

/** Says so whenever the open business changes, or one's place in any, whatever the cause. */
export function useBusinessNews(): void {
  // Ahead of the screens' own effects, since the first screen may switch at once.
  useLayoutEffect(() => useSessionStore.subscribe(announce), []);
}
