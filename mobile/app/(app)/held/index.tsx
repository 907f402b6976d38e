import type { ReactElement } from 'react';
import { HolderCard } from '@/components/held/HeldSummaries';
import { withPermission } from '@/components/navigation/withPermission';
import { YardList, YardScreen } from '@/components/ui';
import { useHeldList } from '@/hooks/held';
import { useBusiness } from '@/hooks/use-session';

const EMPTY = {
  title: 'Nothing is held',
  message: 'Deposits that you take, and what customers overpay, show here.',
};

function HeldListScreen(): ReactElement {
  const { business } = useBusiness();
  return (
    <YardScreen narrow back="/" eyebrow={business?.name} title="Money held" scroll={false}>
      <YardList
        list={useHeldList(business?.id ?? null)}
        keyOf={({ customerId }) => customerId}
        empty={EMPTY}
        renderItem={(held) => <HolderCard name={held.customerName} held={held} />}
      />
    </YardScreen>
  );
}

export default withPermission('money.view', HeldListScreen);
