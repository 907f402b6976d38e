import type { ReactElement } from 'react';
import { YardEmpty } from '@/components/ui';
import { WorkOrderCard } from '@/components/work-orders/work-order-table';
import { useBusiness } from '@/hooks/use-session';
import { useWorkOrders } from '@/hooks/work-orders';
import { openSection } from '@/lib/navigation';
import { Bills, OwnMoney, RentalsToRate } from './RenterLists';
import { ShortList } from './ShortList';

const TO_MACHINES = { label: 'See the machines', onPress: () => openSection('/machines') };

/** For a mechanic or an operator. */
export function CrewDashboard(): ReactElement {
  const seesMachines = useBusiness().can('machines.view');
  return (
    <>
      <ShortList
        title="Your work"
        list={useWorkOrders({ view: 'unfinished', limit: 20 })}
        all="/work-orders?state=unfinished"
        renderItem={(order) => <WorkOrderCard order={order} />}
        empty={
          <YardEmpty
            icon="clipboard-outline"
            title="No work waiting"
            message="Work orders show here once they are assigned to you."
            action={seesMachines ? TO_MACHINES : undefined}
          />
        }
      />
      <Bills />
      <RentalsToRate />
      <OwnMoney />
    </>
  );
}
