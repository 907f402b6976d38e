import { ROLE_LABELS } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardChoiceSheet, YardIcon, YardPressable, YardText } from '@/components/ui';
import { chooseBusiness, useBusiness, useMe } from '@/hooks/use-session';

/** Names the business, and offers the others to someone who is in several. */
export function BusinessSwitcher({ onSwitched }: { onSwitched: () => void }): ReactElement {
  const me = useMe();
  const { business } = useBusiness();
  const [open, setOpen] = useState(false);
  const memberships = me?.memberships ?? [];
  const name = (
    <YardText color="muted" numberOfLines={2} className="shrink">
      {business?.name ?? me?.user.displayName}
    </YardText>
  );
  if (memberships.length < 2) return name;
  return (
    <>
      <YardPressable
        label={`Switch business, now ${business?.name}`}
        onPress={() => setOpen(true)}
        className="mt-2 min-h-[44px] flex-row items-center justify-between gap-2 rounded-[14px] border border-outline px-3 py-1"
      >
        {name}
        <YardIcon name="swap-vertical" size={18} color="muted" />
      </YardPressable>
      <YardChoiceSheet
        open={open}
        title="Switch business"
        options={memberships.map(({ business: { id, name }, role }) => ({
          value: id,
          label: name,
          detail: ROLE_LABELS[role],
        }))}
        value={business?.id}
        onChoose={(id) => {
          chooseBusiness(id);
          onSwitched();
        }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
