import { countOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WaitingCard } from '@/components/offline/WaitingCard';
import { YardList, YardNotice, YardScreen } from '@/components/ui';
import { useUnreadableCount, useWaitingList } from '@/hooks/waiting';
import { needsDecision } from '@/lib/server/outcome';

const ALL_SENT = {
  icon: 'cloud-done-outline',
  title: 'Everything is sent',
  message: 'Machine and maintenance changes made with no signal wait here.',
} as const;

export default function WaitingScreen(): ReactElement {
  const list = useWaitingList();
  const unreadable = useUnreadableCount();
  const refused = list.items.filter(({ item }) => item.refusal).length;
  const advice =
    refused > 0
      ? `${needsDecision(refused)}.`
      : 'They are safe on this device, and are sent as soon as there is a connection.';
  const note = unreadable > 0 && {
    title: `${countOf(unreadable, 'change')} cannot be read by this version`,
    message: 'Nothing has been removed from this device. Update the app, then look here again.',
  };
  return (
    <YardScreen
      narrow
      scroll={false}
      back="/machines"
      eyebrow="On this device"
      title="Unsent changes"
      subtitle={list.items.length > 0 ? advice : undefined}
    >
      <YardList
        list={list}
        keyOf={({ item }) => item.id}
        renderItem={(waiting) => <WaitingCard waiting={waiting} />}
        header={list.items.length > 0 && note && <YardNotice tone="amber" {...note} />}
        empty={note ? { icon: 'cloud-offline-outline', ...note } : ALL_SENT}
      />
    </YardScreen>
  );
}
