import { distinctName } from '@rigyard/core';
import { useEffect } from 'react';
import type { Option } from '@/components/ui';
import { useMembers } from '@/hooks/team';

/** The whole team, as choices. */
export function useAssignees(): Option[] {
  const { items, hasMore, loadMore } = useMembers({ status: 'active' });
  const loaded = items.length;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Once a page, so that a failing one is not asked for in a loop.
  useEffect(() => void (hasMore && loadMore()), [hasMore, loaded]);
  return items.flatMap((member) =>
    member.userId ? [{ value: member.userId, label: distinctName(member, items) }] : [],
  );
}
