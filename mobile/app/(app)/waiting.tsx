import { countOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WaitingCard } from '@/components/offline/WaitingCard';
import { YardList, YardScreen } from '@/components/ui';
import { useWaitingList } from '@/hooks/waiting';

export default function WaitingScreen(): ReactElement {
  const list = useWaitingList();
  const refused = list.items.filter(({ item }) => item.refusal).length;
  const advice =
    refused > 0
      ? `${countOf(refused, 'change needs', 'changes need')} your decision.`
      : 'They are safe on this device, and are sent as soon as there is a connection.';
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
        empty={{
          icon: 'cloud-done-outline',
          title: 'Everything is sent',
          message: 'Machine and maintenance changes made with no signal wait here.',
        }}
      />
    </YardScreen>
  );
}
